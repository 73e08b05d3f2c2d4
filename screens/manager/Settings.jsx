import { CompanyFields } from '../../components/account/CompanyFields';
import { TitledPanel } from '../../components/common';
import { Submit, TextField } from '../../components/fields';
import { Screen } from '../../components/layout';
import { useWords } from '../../hooks/common';
import { useSettings } from '../../hooks/manager/useSettings';

export function Settings() {
  const { t } = useWords();
  const form = useSettings();
  return (
    <Screen>
      <TitledPanel icon="business" title={t('company.details')}>
        <CompanyFields form={form} />
      </TitledPanel>
      <TitledPanel icon="trending-up" title={t('common.overtime')}>
        <TextField
          kind="decimal"
          label={t('company.multiplier')}
          hint={t('company.multiplierHint')}
          unit="×"
          {...form.field('overtime_multiplier')}
        />
      </TitledPanel>
      <Submit form={form} label={t('common.save')} />
    </Screen>
  );
}
