import { Button, Callout, Panel } from '../../components/common';
import { Submit, TextField } from '../../components/fields';
import { RecordScreen } from '../../components/layout';
import { PatternFields } from '../../components/shifts/PatternFields';
import { useWords } from '../../hooks/common';
import { useTemplateForm } from '../../hooks/manager/useShiftForms';

function TemplateForm({ template }) {
  const { t } = useWords();
  const { form, remove } = useTemplateForm(template);
  return (
    <>
      {template.id && <Callout message={t('shifts.templateIsCopied')} />}
      <Panel>
        <TextField label={t('common.name')} {...form.field('name')} />
        <PatternFields form={form} />
      </Panel>
      <Submit form={form} label={t('common.save')} />
      {template.id && <Button kind="danger" {...remove} />}
    </>
  );
}

export function TemplateEdit() {
  const { t } = useWords();
  return (
    <RecordScreen collection="templates" newTitle={t('shifts.addTemplate')}>
      {(template) => <TemplateForm template={template} />}
    </RecordScreen>
  );
}
