import { SIZE, SPACE } from '../../constants/theme';
import { useIsCramped } from '../../hooks/common';
import { Icon, IconTile } from './Icon';
import { Monogram } from './Monogram';
import { Pill, Pills } from './Pill';
import { Inline, Stack } from './Stack';
import { Tappable } from './Tappable';
import { Text } from './Text';

/** Leads with an `icon` or a `person`'s initials. Ends with a `value`, `status` or `trailing` part. */
export function Row({
  icon,
  tone,
  person,
  title,
  detail,
  pills = [],
  value,
  status,
  trailing,
  ...press
}) {
  const isCramped = useIsCramped();
  const amount = value != null && (
    <Text type="label" style={!isCramped && { maxWidth: '50%', textAlign: 'right' }}>
      {value}
    </Text>
  );
  const content = (
    <Inline
      gap="md"
      style={{ minHeight: SIZE.row, paddingHorizontal: SPACE.lg, paddingVertical: SPACE.md }}
    >
      {icon && !isCramped && <IconTile name={icon} tone={tone} />}
      {person && !isCramped && <Monogram name={person} />}
      <Stack grow gap="xs">
        <Stack>
          <Text type="label">{title}</Text>
          {Boolean(detail) && (
            <Text type="detail" color="muted">
              {detail}
            </Text>
          )}
        </Stack>
        {isCramped && amount}
        <Pills pills={[isCramped && status, ...pills]} />
      </Stack>
      {!isCramped && amount}
      {!isCramped && status && <Pill {...status} />}
      {trailing}
      {press.onPress && !trailing && !status && (
        <Icon name="chevron-forward" size={16} color="muted" />
      )}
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
