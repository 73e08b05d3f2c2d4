import { groupBy, keyBy, sortBy, sumBy } from 'es-toolkit';
import { useWords } from '../../hooks/common';
import { useDirectory } from '../../hooks/manager/usePeople';
import { mapLive } from '../../utils/live';
import { Button, Callout, Panel, Progress, Row } from '../common';
import { PeopleField, Submit } from '../fields';
import { ListScreen, Screen } from '../layout';

function ResultRow({ result: { name, count, skipped, on_leave: onLeave } }) {
  const { t, format } = useWords();
  const listed = (dates) => dates.map((date) => format.date(date)).join(', ');
  const skips = Object.entries(groupBy(skipped, ({ reason }) => reason)).map(([reason, some]) =>
    t(`shifts.skipped.${reason}`, { dates: listed(some.map(({ date }) => date)) }),
  );
  const warnings = onLeave.length > 0 ? [t('shifts.onLeave', { dates: listed(onLeave) })] : [];
  return (
    <Row
      person={name}
      title={name}
      detail={[...skips, ...warnings].join('\n')}
      value={t('shifts.count', { count })}
    />
  );
}

function Preview({ bulk: { results, texts, confirm, progress, edit } }) {
  const { t } = useWords();
  const [count, skipped, onLeave] = [
    sumBy(results, (result) => result.count),
    sumBy(results, (result) => result.skipped.length),
    sumBy(results, (result) => result.on_leave.length),
  ];
  const byMember = keyBy(results, (result) => result.member_id);
  const rows = mapLive(useDirectory(), (members) =>
    sortBy(
      members
        .filter(({ id }) => byMember[id])
        .map(({ id, name }) => ({ id, name, ...byMember[id] })),
      [(row) => row.skipped.length + row.on_leave.length === 0],
    ),
  );

  return (
    <ListScreen
      live={rows}
      subtitle={t('shifts.preview')}
      renderRow={(result) => <ResultRow result={result} />}
      controls={
        <>
          {skipped > 0 && (
            <Callout tone="warning" message={t('shifts.skippedCount', { count: skipped })} />
          )}
          {onLeave > 0 && (
            <Callout icon="airplane" message={t('shifts.onLeaveCount', { count: onLeave })} />
          )}
          <Progress progress={progress} />
          <Button
            kind="filled"
            label={t(`${texts}.action`, { count })}
            disabled={count === 0}
            {...confirm}
          />
          <Button label={t('shifts.changeChoices')} disabled={confirm.busy} onPress={edit} />
        </>
      }
    />
  );
}

/** Its children are the form's own fields, under the choice of people. */
export function BulkScreen({ bulk, children }) {
  const { t } = useWords();
  if (bulk.results) return <Preview bulk={bulk} />;
  return (
    <Screen>
      <Panel>
        <PeopleField {...bulk.form.field('member_ids')} />
        {children}
      </Panel>
      <Progress progress={bulk.progress} />
      <Submit form={bulk.form} label={t('shifts.preview')} />
    </Screen>
  );
}
