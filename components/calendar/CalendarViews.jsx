import { mondayOf, WEEKDAYS, weekOf } from '@tallydoor/functions/domain/calendar';
import { SHIFT_TYPES } from '@tallydoor/functions/domain/shifts';
import { uniq } from 'es-toolkit';
import { SPACE } from '../../constants/theme';
import { useWords } from '../../hooks/common';
import { planLook } from '../../utils/statusLooks';
import { Inline, Panel, Pills, RowPanel, Stack, Text } from '../common';
import { DayBlocks } from './DayBlocks';
import { DayLabel } from './DayLabel';

export function WeekList({ dates, ...blocks }) {
  return (
    <RowPanel>
      {dates.map((date) => (
        <Inline
          key={date}
          gap="md"
          style={{ paddingHorizontal: SPACE.md, paddingVertical: SPACE.sm }}
        >
          <Stack style={{ minWidth: 40 }}>
            <DayLabel withWeekday date={date} />
          </Stack>
          <Stack grow gap="xs">
            <DayBlocks size="wide" date={date} {...blocks} />
          </Stack>
        </Inline>
      ))}
    </RowPanel>
  );
}

export function MonthGrid({ dates, ...blocks }) {
  const { t, format } = useWords();
  const weeks = uniq(dates.map(mondayOf)).map(weekOf);
  const legend = [
    ...SHIFT_TYPES.map((type) => [type, `shifts.types.${type}`]),
    ['leave', 'screens.Leave'],
  ];
  return (
    <>
      <Panel pad="sm" gap="sm">
        <Inline gap={null}>
          {WEEKDAYS.map((weekday) => (
            <Text
              key={weekday}
              type="tiny"
              color="muted"
              align="center"
              maxFontSizeMultiplier={1.4}
              style={{ flex: 1 }}
            >
              {format.weekday(weekday)}
            </Text>
          ))}
        </Inline>
        {weeks.map((week) => (
          <Inline key={week[0]} align="flex-start" style={{ gap: 2, minHeight: 76 }}>
            {week.map((date) => (
              <Stack key={date} grow style={{ gap: 2 }}>
                {dates.includes(date) && <DayLabel date={date} />}
                {dates.includes(date) && <DayBlocks size="tiny" date={date} {...blocks} />}
              </Stack>
            ))}
          </Inline>
        ))}
      </Panel>
      <Pills
        justify="center"
        pills={legend.map(([type, key]) => ({ ...planLook(type), label: t(key) }))}
      />
    </>
  );
}
