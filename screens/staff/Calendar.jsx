import { isWhollyCovered } from '@tallydoor/functions/domain/hours/leaveCover';
import { ScrollView } from 'react-native';
import { MonthGrid, WeekList } from '../../components/calendar/CalendarViews';
import { Callout, MonthPager, Segments, Sheet, WeekPager } from '../../components/common';
import { Screen } from '../../components/layout';
import { planRows } from '../../components/shifts/PlanRows';
import { SPACE } from '../../constants/theme';
import { useIsCramped, useWords } from '../../hooks/common';
import { useCalendar } from '../../hooks/staff/useCalendar';
import { planOn } from '../../utils/planWords';

function Plan({ timesheet, calendar: { dates, unit, openDate, setOpenDate } }) {
  const { t, format } = useWords();
  const Days = useIsCramped() || unit.value === 'week' ? WeekList : MonthGrid;
  const { shifts, leave } = timesheet;
  const toWork = { leave, shifts: shifts.filter((shift) => !isWhollyCovered(shift, leave)) };
  return (
    <>
      {!shifts.some(({ date }) => dates.includes(date)) && (
        <Callout tone="neutral" icon="calendar" {...t('shifts.none', { returnObjects: true })} />
      )}
      <Days dates={dates} timesheet={toWork} onOpen={({ date }) => setOpenDate(date)} />
      {openDate && (
        <Sheet title={format.date(openDate, 'long')} onClose={() => setOpenDate(null)}>
          <ScrollView contentContainerStyle={{ paddingBottom: SPACE.lg }}>
            {planRows(planOn(timesheet, openDate))}
          </ScrollView>
        </Sheet>
      )}
    </>
  );
}

export function Calendar() {
  const { t, options } = useWords();
  const calendar = useCalendar();
  const { live, subject, unit, weekPager, monthPager } = calendar;
  const controls = (
    <>
      <Segments label={t('common.show')} options={options('shifts.views')} {...unit} />
      {unit.value === 'week' ? <WeekPager {...weekPager} /> : <MonthPager {...monthPager} />}
    </>
  );
  return (
    <Screen live={live} subtitle={subject.otherName} controls={controls}>
      {(timesheet) => <Plan timesheet={timesheet} calendar={calendar} />}
    </Screen>
  );
}
