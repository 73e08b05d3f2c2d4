import { BackToSignIn } from '../../components/account/BackToSignIn';
import { CredentialsForm } from '../../components/account/CredentialsForm';
import { Button, Panel } from '../../components/common';
import { Submit, TextField } from '../../components/fields';
import { DoorScreen } from '../../components/layout';
import { useForgotPassword, usePasswordByCode } from '../../hooks/account/usePasswordByCode';
import { useWords } from '../../hooks/common';

function NewPassword({ email, onStartOver }) {
  const { t } = useWords();
  const form = usePasswordByCode('resetPassword', email);
  return (
    <DoorScreen title={t('account.checkMail')} message={t('account.reset.sent', { email })}>
      <CredentialsForm isNew form={form} action={t('account.reset.action')} />
      <Button kind="plain" label={t('account.sendAgain')} onPress={onStartOver} />
    </DoorScreen>
  );
}

export function ForgotPassword() {
  const { t } = useWords();
  const { form, sentTo, startOver } = useForgotPassword();
  if (sentTo) return <NewPassword email={sentTo} onStartOver={startOver} />;
  return (
    <DoorScreen title={t('screens.ForgotPassword')} message={t('account.reset.message')}>
      <Panel>
        <TextField
          kind="email"
          label={t('account.email')}
          onSubmit={form.submit}
          {...form.field('email')}
        />
      </Panel>
      <Submit form={form} label={t('account.reset.send')} />
      <BackToSignIn />
    </DoorScreen>
  );
}
