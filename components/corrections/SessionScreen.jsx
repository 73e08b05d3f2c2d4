import { daysBetween, isDate, plusDays } from '@tallydoor/functions/domain/calendar';
import { useGo, useWords } from '../../hooks/common';
import { useSessionDraft, useSessionForm } from '../../hooks/staff/useSessionForm';
import { Button, Panel } from '../common';
import { BranchField, ClockField, DateField, FieldPair, ReasonField, Submit } from '../fields';
import { Screen } from '../layout';

function SessionForm({ draft, isRequest }) {
  const { t } = useWords();
  const go = useGo();
  const form = useSessionForm(draft, { isRequest });
  const { id } = draft.session;
  const { in_date: from, out_date: to } = form.values;

  function moveToDate(date) {
    form.set('in_date', date);
    if ([from, to, date].every(isDate)) form.set('out_date', plusDays(date, daysBetween(from, to)));
  }

  const moment = (side, dateProps) => (
    <FieldPair>
      <DateField
        label={t(`corrections.${side}_date`)}
        {...form.field(`${side}_date`)}
        {...dateProps}
      />
      <ClockField label={t(`corrections.${side}_time`)} {...form.field(`${side}_time`)} />
    </FieldPair>
  );
  return (
    <>
      <Panel>
        {moment('in', { onChange: moveToDate })}
        {moment('out')}
        <BranchField {...form.field('branch_id')} />
        <ReasonField
          form={form}
          hint={t(isRequest ? 'corrections.staff.hint' : 'corrections.manager.hint')}
        />
      </Panel>
      <Submit form={form} label={t(isRequest ? 'leave.submit' : 'common.save')} />
      {id && !isRequest && (
        <Button
          kind="danger"
          label={t('screens.SessionVoid')}
          onPress={() => go.instead('SessionVoid', { id })}
        />
      )}
    </>
  );
}

/** A session's times, as a manager sets them or, with `isRequest`, as a member asks for them. */
export function SessionScreen({ isRequest }) {
  const { live, subject } = useSessionDraft();
  return (
    <Screen live={live} subtitle={subject.otherName}>
      {(draft) => <SessionForm draft={draft} isRequest={isRequest} />}
    </Screen>
  );
}
