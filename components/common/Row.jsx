import { SIZE, SPACE } from '../../constants/theme';
import { Icon, IconTile } from './Icon';
import { Monogram } from './Monogram';
import { Pills } from './Pill';
import { Inline, Stack } from './Stack';
import { Tappable } from './Tappable';
import { Text } from './Text';

/** Leads with an `icon` or a `person`'s initials, and ends with a `value` or any `trailing` part. */
export function Row({ icon, tone, person, title, detail, pills, value, trailing, ...press }) {
  const content = (
    <Inline
      gap="md"
      style={{ minHeight: SIZE.row, paddingHorizontal: SPACE.lg, paddingVertical: SPACE.md }}
    >
      {icon && <IconTile name={icon} tone={tone} />}
      {person && <Monogram name={person} />}
      <Stack grow gap="xs">
        <Stack>
          <Text type="label">{title}</Text>
          {Boolean(detail) && (
            <Text type="detail" color="muted">
              {detail}
            </Text>
          )}
        </Stack>
        <Pills pills={pills} />
      </Stack>
      {value != null && (
        <Text type="label" align="right" style={{ maxWidth: '50%' }}>
          {value}
        </Text>
      )}
      {trailing}
      {press.onPress && !trailing && <Icon name="chevron-forward" size={16} color="muted" />}
    </Inline>
  );
  return press.onPress ? <Tappable {...press}>{content}</Tappable> : content;
}

export function CheckRow({ checked, role = 'checkbox', ...row }) {
  const [on, off] = role === 'radio' ? ['checkmark-circle', 'ellipse'] : ['checkbox', 'square'];
  const mark = (
    <Icon
      name={checked ? on : off}
      filled={checked}
      size={24}
      color={checked ? 'accent' : 'muted'}
    />
  );
  return <Row role={role} aria-checked={checked} trailing={mark} {...row} />;
}
