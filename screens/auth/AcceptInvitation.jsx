import { BackToSignIn } from '../../components/account/BackToSignIn';
import { CredentialsForm } from '../../components/account/CredentialsForm';
import { DoorScreen } from '../../components/layout';
import { usePasswordByCode } from '../../hooks/account/usePasswordByCode';
import { useWords } from '../../hooks/common';

export function AcceptInvitation({ route }) {
  const { t } = useWords();
  const form = usePasswordByCode('acceptInvitation', route.params?.email);
  return (
    <DoorScreen title={t('screens.AcceptInvitation')} message={t('account.invitation.message')}>
      <CredentialsForm isNew form={form} action={t('account.invitation.action')} />
      <BackToSignIn />
    </DoorScreen>
  );
}
