import { passwordByCodeInput, resetCodeInput } from '@tallydoor/functions/domain/inputs/accounts';
import { useState } from 'react';
import { useAdapters, useCall, useForm, useWords } from '../common';

/** Sets a password with a mailed code, and signs in with it. */
export function usePasswordByCode(callable, email = '') {
  const { backend } = useAdapters();
  const call = useCall();
  return useForm({
    schema: passwordByCodeInput,
    initialValues: { email, code: '', password: '' },
    asksBeforeLeaving: false,
    async onSubmit(input) {
      await call(callable, input);
      await backend.signIn(input);
    },
  });
}

export function useForgotPassword() {
  const { language } = useWords();
  const call = useCall();
  const [sentTo, setSentTo] = useState(null);
  const form = useForm({
    schema: resetCodeInput,
    initialValues: { email: '', language },
    asksBeforeLeaving: false,
    async onSubmit(input) {
      await call('sendResetCode', input);
      setSentTo(input.email);
    },
  });
  return { form, sentTo, startOver: () => setSentTo(null) };
}
