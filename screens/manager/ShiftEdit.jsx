import { Button, Panel } from '../../components/common';
import { BranchField, DateField, PersonField, Submit } from '../../components/fields';
import { RecordScreen } from '../../components/layout';
import { PatternFields, TemplateField } from '../../components/shifts/PatternFields';
import { useWords } from '../../hooks/common';
import { useShiftForm } from '../../hooks/manager/useShiftForms';

function ShiftForm({ shift }) {
  const { t } = useWords();
  const { form, templates, fillFrom, remove } = useShiftForm(shift);
  return (
    <>
      <Panel>
        <PersonField hint={shift.id && t('shifts.giveHint')} {...form.field('member_id')} />
        <DateField label={t('common.date')} {...form.field('date')} />
        <BranchField none={t('shifts.ownBranch')} {...form.field('branch_id')} />
      </Panel>
      <Panel>
        <TemplateField
          templates={templates}
          none={t('shifts.noTemplate')}
          {...form.field('template_id')}
          onChange={fillFrom}
        />
        <PatternFields form={form} />
      </Panel>
      <Submit form={form} label={t('common.save')} />
      {shift.id && <Button kind="danger" {...remove} />}
    </>
  );
}

export function ShiftEdit() {
  const { t } = useWords();
  return (
    <RecordScreen collection="shifts" newTitle={t('shifts.addShift')}>
      {(shift) => <ShiftForm shift={shift} />}
    </RecordScreen>
  );
}
