import { CORNER, SPACE } from '../../constants/theme';
import { useLook, useToday, useWords } from '../../hooks/common';
import { Stack, Text } from '../common';

export function DayLabel({ date, withWeekday }) {
  const { format } = useWords();
  const { tones } = useLook();
  const isToday = date === useToday();
  const disc = { minWidth: 28, paddingVertical: SPACE.xs, borderRadius: CORNER.round };
  return (
    <Stack align="center">
      {withWeekday && (
        <Text type="tiny" color={isToday ? 'accent' : 'muted'} maxFontSizeMultiplier={1.4}>
          {format.date(date, 'weekday')}
        </Text>
      )}
      <Stack style={[disc, isToday && { backgroundColor: tones.accent.ink }]}>
        <Text
          type="label"
          align="center"
          color={isToday ? 'panel' : 'text'}
          maxFontSizeMultiplier={1.4}
        >
          {Number(date.slice(-2))}
        </Text>
      </Stack>
    </Stack>
  );
}
