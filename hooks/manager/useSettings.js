import { companySettingsInput } from '@tallydoor/functions/domain/inputs/company';
import { showToast } from '../../utils/toast';
import { useMembership, useRecordForm, useWords } from '../common';

export function useSettings() {
  const { t } = useWords();
  return useRecordForm({
    callable: 'saveCompanySettings',
    schema: companySettingsInput,
    values: useMembership().company,
    onSaved: () => showToast('success', t('common.saved')),
  });
}
