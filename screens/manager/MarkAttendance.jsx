import { Panel } from '../../components/common';
import { BranchField, ReasonField, Submit } from '../../components/fields';
import { Screen } from '../../components/layout';
import { PersonPanel } from '../../components/staff/PersonPanel';
import { useSubject, useWords } from '../../hooks/common';
import { useMarkForm, useOpenSession } from '../../hooks/manager/useMarkAttendance';
import { combineLive, requireLive } from '../../utils/live';

function MarkForm(state) {
  const { t } = useWords();
  const form = useMarkForm(state);
  const { action } = form.values;
  return (
    <>
      <PersonPanel member={state.member} />
      <Panel>
        {action === 'check_in' && <BranchField {...form.field('branch_id')} />}
        <ReasonField form={form} hint={t('corrections.manager.hint')} />
      </Panel>
      <Submit form={form} label={t(`corrections.mark.${action}`)} />
    </>
  );
}

export function MarkAttendance() {
  const subject = useSubject();
  const live = combineLive({ member: subject.member, open: useOpenSession(subject.id) });
  return <Screen live={requireLive(live, 'member')}>{(state) => <MarkForm {...state} />}</Screen>;
}
