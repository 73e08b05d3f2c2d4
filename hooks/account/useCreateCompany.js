import { newCompanyInput } from '@tallydoor/functions/domain/inputs/company';
import { deviceRegion } from '../../services/device.service';
import { useAdapters, useCall, useForm, useWords } from '../common';

export function useCreateCompany() {
  const { language } = useWords();
  const { backend } = useAdapters();
  const call = useCall();
  return useForm({
    schema: newCompanyInput,
    initialValues: { ...newCompanyInput.getDefault(), ...deviceRegion(), language },
    async onSubmit(input) {
      await call('createCompany', input);
      await backend.refreshToken({ force: true });
    },
  });
}
