import { Panel } from '../../components/common';
import { DateField, Submit, TextField } from '../../components/fields';
import { Screen } from '../../components/layout';
import { useWords } from '../../hooks/common';
import { useHolidayForm } from '../../hooks/manager/useLeaveAdmin';

export function HolidayNew() {
  const { t } = useWords();
  const form = useHolidayForm();
  return (
    <Screen>
      <Panel>
        <TextField label={t('common.name')} {...form.field('name')} />
        <DateField label={t('common.date')} hint={t('leave.holidayHint')} {...form.field('date')} />
      </Panel>
      <Submit form={form} label={t('common.save')} />
    </Screen>
  );
}
