import { MonthPager, Progress, TitledPanel } from '../../components/common';
import { BranchField, DateRangeFields, Submit } from '../../components/fields';
import { Screen } from '../../components/layout';
import { useWords } from '../../hooks/common';
import { useExport } from '../../hooks/manager/useExport';

export function Export() {
  const { t } = useWords();
  const { form, progress, pager } = useExport();
  return (
    <Screen>
      <MonthPager {...pager} />
      <TitledPanel icon="download" tone="accent" {...t('pay.export', { returnObjects: true })}>
        <DateRangeFields form={form} />
        <BranchField none={t('common.allBranches')} {...form.field('branch_id')} />
      </TitledPanel>
      <Progress progress={progress} />
      <Submit form={form} icon="share" label={t('pay.exportCsv')} />
    </Screen>
  );
}
