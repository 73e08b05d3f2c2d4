import { useWords } from '../../hooks/common';
import { Panel } from '../common';
import { PasswordField, Submit, TextField } from '../fields';

export function CredentialsForm({ form, action, isNew }) {
  const { t } = useWords();
  return (
    <>
      <Panel>
        <TextField kind="email" label={t('account.email')} {...form.field('email')} />
        {'code' in form.values && (
          <TextField kind="mailedCode" label={t('account.code')} {...form.field('code')} />
        )}
        <PasswordField isNew={isNew} onSubmit={form.submit} {...form.field('password')} />
      </Panel>
      <Submit form={form} label={action} />
    </>
  );
}
