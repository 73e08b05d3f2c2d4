import { pairingInput } from '@tallydoor/functions/domain/inputs/kiosks';
import { useAdapters, useCall, useForm } from '../common';

export function usePair() {
  const { backend } = useAdapters();
  const call = useCall();
  return useForm({
    schema: pairingInput,
    initialValues: { code: '' },
    asksBeforeLeaving: false,
    onSubmit: async (input) => backend.signInAsKiosk((await call('pairKiosk', input)).token),
  });
}
