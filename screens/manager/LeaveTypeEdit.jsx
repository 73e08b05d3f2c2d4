import { Panel } from '../../components/common';
import { Submit, SwitchField, TextField } from '../../components/fields';
import { RecordScreen } from '../../components/layout';
import { useWords } from '../../hooks/common';
import { useLeaveTypeForm } from '../../hooks/manager/useLeaveAdmin';

function LeaveTypeForm({ type }) {
  const { t } = useWords();
  const form = useLeaveTypeForm(type);
  return (
    <>
      <Panel>
        <TextField label={t('common.name')} {...form.field('name')} />
        <TextField
          optional
          kind="decimal"
          label={t('leave.yearly')}
          hint={t('leave.yearlyHint')}
          unit={t('common.units.days')}
          {...form.field('yearly_days')}
        />
        <SwitchField label={t('leave.paid')} hint={t('leave.paidHint')} {...form.field('paid')} />
        <SwitchField label={t('leave.needsDocument')} {...form.field('requires_document')} />
        {type.id && (
          <SwitchField
            label={t('leave.retired')}
            hint={t('leave.retiredHint')}
            {...form.field('retired')}
          />
        )}
      </Panel>
      <Submit form={form} label={t('common.save')} />
    </>
  );
}

export function LeaveTypeEdit() {
  const { t } = useWords();
  return (
    <RecordScreen collection="leaveTypes" newTitle={t('leave.addType')}>
      {(type) => <LeaveTypeForm type={type} />}
    </RecordScreen>
  );
}
