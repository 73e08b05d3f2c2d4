import { useIsCramped } from '../../hooks/common';
import { Inline, Stack } from './Stack';
import { Text } from './Text';

export function Figures({ figures, columns = 3 }) {
  const flexBasis = useIsCramped() ? '100%' : `${84 / columns}%`;
  return (
    <Inline wrap gap="md" align="flex-start">
      {figures.filter(Boolean).map(({ label, value, color }) => (
        <Stack key={label} accessible style={{ flexGrow: 1, flexBasis }}>
          <Text type="small" color="muted">
            {label}
          </Text>
          <Text type="heading" color={color}>
            {value}
          </Text>
        </Stack>
      ))}
    </Inline>
  );
}
