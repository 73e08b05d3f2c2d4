import { Button } from '../../components/common';
import { BranchField, DateRangeFields, WeekdaysField } from '../../components/fields';
import { BulkScreen } from '../../components/shifts/BulkScreen';
import { TemplateField } from '../../components/shifts/PatternFields';
import { useGo, useNamed, useWords } from '../../hooks/common';
import { useBulkAssign } from '../../hooks/manager/useBulkChange';

export function BulkAssign() {
  const { t } = useWords();
  const go = useGo();
  const bulk = useBulkAssign();
  const templates = useNamed('templates').data;
  const { form } = bulk;
  return (
    <BulkScreen bulk={bulk}>
      <TemplateField templates={templates ?? []} {...form.field('template_id')} />
      {templates?.length === 0 && (
        <Button icon="add" label={t('shifts.addTemplate')} onPress={() => go.to('TemplateEdit')} />
      )}
      <DateRangeFields form={form} />
      <WeekdaysField label={t('common.weekdays')} {...form.field('weekdays')} />
      <BranchField none={t('shifts.ownBranch')} {...form.field('branch_id')} />
    </BulkScreen>
  );
}
