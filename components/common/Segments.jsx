import { CORNER, SIZE, SPACE } from '../../constants/theme';
import { useLook } from '../../hooks/common';
import { Inline } from './Stack';
import { Tappable } from './Tappable';
import { Text } from './Text';

export function Segments({ label, options, value, onChange }) {
  const { colors } = useLook();
  const track = { padding: 2, borderRadius: CORNER.tile + 2, backgroundColor: colors.line };
  return (
    <Inline role="radiogroup" aria-label={label} gap={null} align="stretch" wrap style={track}>
      {options.map((option) => (
        <Tappable
          key={option.value}
          role="radio"
          aria-checked={option.value === value}
          onPress={() => onChange(option.value)}
          style={{
            flexGrow: 1,
            minHeight: SIZE.touch,
            justifyContent: 'center',
            paddingHorizontal: SPACE.sm,
            borderRadius: CORNER.tile,
            backgroundColor: option.value === value ? colors.panel : undefined,
          }}
        >
          <Text type="label" align="center" color={option.value === value ? 'text' : 'secondary'}>
            {option.label}
          </Text>
        </Tappable>
      ))}
    </Inline>
  );
}
