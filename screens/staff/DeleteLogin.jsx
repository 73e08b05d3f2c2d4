import { Panel, Text } from '../../components/common';
import { PasswordField, Submit } from '../../components/fields';
import { Screen } from '../../components/layout';
import { useLoginDeletion } from '../../hooks/account/usePrivacy';
import { useWords } from '../../hooks/common';

export function DeleteLogin() {
  const { t } = useWords();
  const form = useLoginDeletion();
  return (
    <Screen>
      <Panel>
        <Text color="secondary">{t('profile.deleteMessage')}</Text>
        <PasswordField {...form.field('current')} />
      </Panel>
      <Submit form={form} label={t('screens.DeleteLogin')} />
    </Screen>
  );
}
