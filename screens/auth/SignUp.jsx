import { BackToSignIn } from '../../components/account/BackToSignIn';
import { CredentialsForm } from '../../components/account/CredentialsForm';
import { DoorScreen } from '../../components/layout';
import { useSignUp } from '../../hooks/account/useSignIn';
import { useWords } from '../../hooks/common';

export function SignUp() {
  const { t } = useWords();
  return (
    <DoorScreen title={t('screens.SignUp')} message={t('account.signUp.message')}>
      <CredentialsForm isNew form={useSignUp()} action={t('account.signUp.action')} />
      <BackToSignIn />
    </DoorScreen>
  );
}
