import { summarise } from '@tallydoor/functions/domain/hours/summary';
import { MonthPager } from '../../components/common';
import { Screen } from '../../components/layout';
import { HoursChart } from '../../components/stats/HoursChart';
import { SummaryFigures } from '../../components/stats/SummaryFigures';
import { useNow } from '../../hooks/common';
import { useMonthSheet } from '../../hooks/staff/useMonthSheet';

export function Stats() {
  const { live, pager, subject } = useMonthSheet();
  const now = useNow();
  return (
    <Screen live={live} subtitle={subject.otherName} controls={<MonthPager {...pager} />}>
      {({ days }) => (
        <>
          <SummaryFigures summary={summarise(days, now)} />
          <HoursChart month={pager.month} days={days} />
        </>
      )}
    </Screen>
  );
}
