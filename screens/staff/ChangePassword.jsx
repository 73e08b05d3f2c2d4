import { Panel, Text } from '../../components/common';
import { PasswordField, Submit } from '../../components/fields';
import { Screen } from '../../components/layout';
import { usePasswordChange } from '../../hooks/account/usePrivacy';
import { useWords } from '../../hooks/common';

export function ChangePassword() {
  const { t } = useWords();
  const form = usePasswordChange();
  return (
    <Screen>
      <Panel>
        <Text color="secondary">{t('profile.passwordMessage')}</Text>
        <PasswordField {...form.field('current')} />
        <PasswordField isNew onSubmit={form.submit} {...form.field('password')} />
      </Panel>
      <Submit form={form} label={t('screens.ChangePassword')} />
    </Screen>
  );
}
