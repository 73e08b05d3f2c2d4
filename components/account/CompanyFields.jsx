import { useWords } from '../../hooks/common';
import { CURRENCY_OPTIONS, timeZoneOptions } from '../../utils/regionOptions';
import { LookupField, TextField } from '../fields';

export function CompanyFields({ form }) {
  const { t } = useWords();
  return (
    <>
      <TextField kind="name" label={t('company.fields.name')} {...form.field('name')} />
      <LookupField
        label={t('company.fields.timezone')}
        hint={t('company.timezoneHint')}
        options={timeZoneOptions(form.values.timezone)}
        {...form.field('timezone')}
      />
      <LookupField
        label={t('company.fields.currency')}
        options={CURRENCY_OPTIONS}
        {...form.field('currency')}
      />
      <TextField
        kind="whole"
        label={t('company.fields.grace_minutes')}
        hint={t('company.graceHint')}
        unit={t('common.units.minutes')}
        {...form.field('grace_minutes')}
      />
    </>
  );
}
