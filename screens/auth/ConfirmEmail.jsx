import { Button, Panel } from '../../components/common';
import { Submit, TextField } from '../../components/fields';
import { DoorScreen } from '../../components/layout';
import { useConfirmEmail } from '../../hooks/account/useConfirmEmail';
import { useSignOut } from '../../hooks/account/useSignOut';
import { useWords } from '../../hooks/common';

export function ConfirmEmail() {
  const { t } = useWords();
  const { form, email, resend } = useConfirmEmail();
  return (
    <DoorScreen title={t('account.checkMail')} message={t('account.confirm.message', { email })}>
      <Panel>
        <TextField
          kind="mailedCode"
          label={t('account.code')}
          onSubmit={form.submit}
          {...form.field('code')}
        />
      </Panel>
      <Submit form={form} label={t('account.confirm.action')} />
      <Button label={t('account.sendAgain')} {...resend} />
      <Button kind="plain" {...useSignOut()} />
    </DoorScreen>
  );
}
