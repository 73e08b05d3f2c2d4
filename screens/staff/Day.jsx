import { Divider } from 'react-native-paper';
import { Button, Callout, Figures, Panel, Row, RowPanel, Text } from '../../components/common';
import { CorrectionRow } from '../../components/corrections/CorrectionRow';
import { ScanRows } from '../../components/history/ScanRows';
import { Screen } from '../../components/layout';
import { planRows } from '../../components/shifts/PlanRows';
import { useGo, useNow, useWords } from '../../hooks/common';
import { useDay, useTimeFixes } from '../../hooks/staff/useDay';
import { dayRules } from '../../utils/dayRules';
import { timesWords } from '../../utils/planWords';

function Reckoning({ day, sessions }) {
  const words = useWords();
  const { t, format } = words;
  const length = (figure, label) => ({ label: t(label), value: format.duration(day[figure] ?? 0) });
  const rules = dayRules({ day, sessions, now: useNow() }, words);
  return (
    <Panel>
      <Figures
        figures={[
          length('worked', 'stats.worked'),
          length('planned', 'stats.planned'),
          length('overtime', 'common.overtime'),
        ]}
      />
      <Divider bold />
      <Text color="secondary">{rules.join(' ') || t('history.rules.nothing')}</Text>
    </Panel>
  );
}

function Session({ session, change }) {
  const words = useWords();
  return (
    <RowPanel>
      <ScanRows session={session} />
      {session.original && (
        <Row
          icon="archive"
          title={words.t('history.original')}
          value={timesWords(session.original, words)}
        />
      )}
      {change && <Button kind="plain" {...change} />}
    </RowPanel>
  );
}

export function Day() {
  const { t, format } = useWords();
  const go = useGo();
  const { live, date, subject, isOwn, isLocked, requests } = useDay();
  const fixes = useTimeFixes(subject.id);
  return (
    <Screen live={live} title={format.date(date, 'long')} subtitle={subject.otherName}>
      {({ day, plan, sessions }) => (
        <>
          <Reckoning day={day} sessions={sessions} />
          <RowPanel>{planRows(plan)}</RowPanel>
          {sessions.map((session) => (
            <Session key={session.id} session={session} change={fixes.change(session)} />
          ))}
          <RowPanel>
            {requests.map((request) => (
              <CorrectionRow key={request.id} request={request} />
            ))}
          </RowPanel>
          {isLocked ? (
            <Callout icon="lock-closed" message={t('pay.lockedDay')} />
          ) : (
            <Button {...fixes.add(date)} />
          )}
          {isOwn && !isLocked && (
            <Button
              icon="help-circle"
              label={t('screens.QuestionDay')}
              onPress={() => go.to('QuestionDay', { date })}
            />
          )}
        </>
      )}
    </Screen>
  );
}
