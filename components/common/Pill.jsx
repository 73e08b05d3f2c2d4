import { CORNER, SPACE } from '../../constants/theme';
import { useLook } from '../../hooks/common';
import { Icon } from './Icon';
import { Inline } from './Stack';
import { Text } from './Text';

export function useTint(tone) {
  const { fill, border } = useLook().tones[tone];
  return { backgroundColor: fill, borderColor: border, borderWidth: 1 };
}

export function Pill({ label, tone = 'neutral', icon }) {
  const shape = { borderRadius: CORNER.round, paddingHorizontal: SPACE.sm, paddingVertical: 2 };
  return (
    <Inline gap="xs" style={[useTint(tone), shape, { maxWidth: '100%' }]}>
      {icon && <Icon name={icon} size={13} color={tone} />}
      <Text type="small" color={tone} style={{ flexShrink: 1 }}>
        {label}
      </Text>
    </Inline>
  );
}

/** Falsy entries are left out, so a list can be written as `[isLate && { … }]`. */
export function Pills({ pills = [], justify }) {
  const shown = pills.filter(Boolean);
  if (shown.length === 0) return null;
  return (
    <Inline gap="xs" wrap justify={justify}>
      {shown.map((pill) => (
        <Pill key={pill.label} {...pill} />
      ))}
    </Inline>
  );
}
