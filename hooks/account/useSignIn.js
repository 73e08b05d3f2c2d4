import { signInInput, signUpInput } from '@tallydoor/functions/domain/inputs/accounts';
import { useAdapters, useForm } from '../common';
import { useSendSignUpCode } from './useConfirmEmail';

const useCredentialsForm = (schema, onSubmit) =>
  useForm({
    schema,
    onSubmit,
    initialValues: { email: '', password: '' },
    asksBeforeLeaving: false,
  });

export const useSignIn = () => useCredentialsForm(signInInput, useAdapters().backend.signIn);

export function useSignUp() {
  const { backend } = useAdapters();
  const sendCode = useSendSignUpCode();
  return useCredentialsForm(signUpInput, async (credentials) => {
    await backend.signUp(credentials);
    await sendCode.onPress();
  });
}
