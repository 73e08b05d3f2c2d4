import { groupBy } from 'es-toolkit';
import { MessagePanel, MonthPager, RowPanel, Section, Text } from '../../components/common';
import { ScanRows } from '../../components/history/ScanRows';
import { Screen } from '../../components/layout';
import { useWords } from '../../hooks/common';
import { useMonthSheet } from '../../hooks/staff/useMonthSheet';

function Days({ sessions, days }) {
  const { t, format } = useWords();
  if (sessions.length === 0)
    return <MessagePanel icon="time" {...t('history.empty', { returnObjects: true })} />;
  return Object.entries(groupBy(sessions, (session) => session.date))
    .reverse()
    .map(([date, ofDate]) => (
      <Section
        key={date}
        title={format.date(date)}
        aside={<Text type="label">{format.duration(days[date].worked)}</Text>}
      >
        <RowPanel>
          {ofDate.map((session) => (
            <ScanRows key={session.id} session={session} />
          ))}
        </RowPanel>
      </Section>
    ));
}

export function History() {
  const { live, pager } = useMonthSheet();
  return (
    <Screen live={live} controls={<MonthPager {...pager} />}>
      {(sheet) => <Days {...sheet} />}
    </Screen>
  );
}
