import { confirmationInput } from '@tallydoor/functions/domain/inputs/accounts';
import { useAccount, useAction, useAdapters, useCall, useForm, useWords } from '../common';

export function useSendSignUpCode() {
  const { t, language } = useWords();
  const call = useCall();
  return useAction(() => call('sendSignUpCode', { language }), { done: t('account.codeSent') });
}

export function useConfirmEmail() {
  const { backend } = useAdapters();
  const call = useCall();
  const form = useForm({
    schema: confirmationInput,
    initialValues: { code: '' },
    asksBeforeLeaving: false,
    async onSubmit(input) {
      await call('confirmSignUp', input);
      await backend.refreshToken({ force: true });
    },
  });
  return { form, email: useAccount()?.email, resend: useSendSignUpCode() };
}
