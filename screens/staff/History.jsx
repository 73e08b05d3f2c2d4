import { isAbsent } from '@tallydoor/functions/domain/hours/days';
import { isOpen } from '@tallydoor/functions/domain/spans';
import { groupBy } from 'es-toolkit';
import { MessagePanel, MonthPager, Row, RowPanel } from '../../components/common';
import { ScanRows } from '../../components/history/ScanRows';
import { Screen } from '../../components/layout';
import { useGo, useNow, useWords } from '../../hooks/common';
import { useTimeFixes } from '../../hooks/staff/useDay';
import { useMonthSheet } from '../../hooks/staff/useMonthSheet';
import { statusPill } from '../../utils/statusLooks';

function DayCard({ date, day, sessions, member }) {
  const { t, format } = useWords();
  const go = useGo();
  return (
    <RowPanel>
      <Row
        title={format.date(date, 'long')}
        value={sessions.every(isOpen) ? undefined : format.duration(day.worked)}
        status={sessions.length === 0 && statusPill(t, 'absent')}
        onPress={() => go.to('Day', { date, member: member.id })}
      />
      {sessions.map((session) => (
        <ScanRows key={session.id} session={session} />
      ))}
    </RowPanel>
  );
}

function Days({ sessions, days, member }) {
  const { t } = useWords();
  const now = useNow();
  const byDate = groupBy(sessions, (session) => session.date);
  const dates = Object.keys(days).filter((date) => byDate[date] || isAbsent(days[date], now));
  if (dates.length === 0) {
    return <MessagePanel icon="time" {...t('history.empty', { returnObjects: true })} />;
  }
  return dates
    .sort()
    .reverse()
    .map((date) => (
      <DayCard
        key={date}
        date={date}
        day={days[date]}
        sessions={byDate[date] ?? []}
        member={member}
      />
    ));
}

export function History() {
  const { live, pager, subject } = useMonthSheet();
  const fixes = useTimeFixes(subject.id);
  return (
    <Screen
      live={live}
      subtitle={subject.otherName}
      action={fixes.add()}
      controls={<MonthPager {...pager} />}
    >
      {(sheet) => <Days {...sheet} />}
    </Screen>
  );
}
