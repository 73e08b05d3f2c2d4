import { useGo, useWords } from '../../hooks/common';
import { Button } from '../common';

export function BackToSignIn() {
  const { t } = useWords();
  const go = useGo();
  return (
    <Button kind="plain" label={t('account.backToSignIn')} onPress={() => go.backTo('SignIn')} />
  );
}
