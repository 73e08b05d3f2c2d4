import { companySettingsInput } from '@tallydoor/functions/domain/inputs/company';
import { pick } from 'es-toolkit';
import { CompanyFields } from '../../components/account/CompanyFields';
import { TitledPanel } from '../../components/common';
import { Submit, TextField } from '../../components/fields';
import { Screen } from '../../components/layout';
import { useMembership, useWords } from '../../hooks/common';
import { useSettings } from '../../hooks/manager/useSettings';

function SettingsForm() {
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
          label={t('company.fields.overtime_multiplier')}
          hint={t('company.multiplierHint')}
          unit="×"
          {...form.field('overtime_multiplier')}
        />
        <TextField
          optional
          kind="decimal"
          label={t('company.fields.weekly_overtime_hours')}
          hint={t('company.weeklyHint')}
          unit={t('common.units.hours')}
          {...form.field('weekly_overtime_hours')}
        />
        <TextField
          kind="whole"
          label={t('company.fields.review_overtime_minutes')}
          hint={t('company.reviewHint')}
          unit={t('common.units.minutes')}
          {...form.field('review_overtime_minutes')}
        />
      </TitledPanel>
      <Submit form={form} label={t('common.save')} />
    </Screen>
  );
}

/** A browser keeps this screen open, so it starts again when someone else changes a setting. */
export function Settings() {
  const settings = pick(useMembership().company, Object.keys(companySettingsInput.fields));
  return <SettingsForm key={JSON.stringify(settings)} />;
}
