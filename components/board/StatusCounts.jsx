import { useWindowDimensions } from 'react-native';
import { CORNER, SPACE } from '../../constants/theme';
import { useLook, useWords } from '../../hooks/common';
import { BOARD_STATUSES, statusPill } from '../../utils/statusLooks';
import { Inline, Tappable, Text, useTint } from '../common';

function StatusCount({ status, count, isChosen, onPress }) {
  const { t, format } = useWords();
  const { tones } = useLook();
  const { label, tone } = statusPill(t, status);
  const tile = {
    flexGrow: 1,
    flexBasis: 56 * useWindowDimensions().fontScale,
    alignItems: 'center',
    paddingVertical: SPACE.sm,
    borderRadius: CORNER.tile,
  };
  return (
    <Tappable
      role="checkbox"
      aria-checked={isChosen}
      onPress={onPress}
      style={[
        useTint(tone),
        tile,
        isChosen && { borderColor: tones[tone].ink, boxShadow: `0 0 0 1px ${tones[tone].ink}` },
      ]}
    >
      <Text type="heading" color={tone}>
        {format.number(count)}
      </Text>
      <Text type="tiny" color={tone} align="center">
        {label}
      </Text>
    </Tappable>
  );
}

/** How many have each status. Tapping one shows only them. */
export function StatusCounts({ counts, value, onChange }) {
  return (
    <Inline wrap align="stretch" gap="xs">
      {BOARD_STATUSES.map((status) => (
        <StatusCount
          key={status}
          status={status}
          count={counts[status] ?? 0}
          isChosen={status === value}
          onPress={() => onChange(status === value ? null : status)}
        />
      ))}
    </Inline>
  );
}
