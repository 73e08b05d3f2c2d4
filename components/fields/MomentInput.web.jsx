import { TYPE } from '../../constants/theme';
import { useLook } from '../../hooks/common';
import { useFieldBox } from './Field';

export function MomentInput({ mode, label, value, onChange, error }) {
  const { colors, dark } = useLook();
  const { paddingHorizontal, ...box } = useFieldBox({ error });
  return (
    <input
      type={mode}
      aria-label={label}
      aria-invalid={Boolean(error)}
      value={value ?? ''}
      onChange={(event) => onChange(event.target.value)}
      style={{
        ...box,
        width: '100%',
        boxSizing: 'border-box',
        paddingInline: paddingHorizontal,
        borderStyle: 'solid',
        font: `${TYPE.body.fontSize}px -apple-system, "Segoe UI", Roboto, Helvetica, Arial, sans-serif`,
        color: colors.text,
        colorScheme: dark ? 'dark' : 'light',
      }}
    />
  );
}
