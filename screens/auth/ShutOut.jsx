import { Button } from '../../components/common';
import { DoorScreen } from '../../components/layout';
import { useSignOut } from '../../hooks/account/useSignOut';
import { useGo, useWords } from '../../hooks/common';

export function ShutOut() {
  const { t } = useWords();
  const go = useGo();
  return (
    <DoorScreen title={t('screens.ShutOut')} message={t('account.shutOut')}>
      <Button kind="filled" {...useSignOut()} />
      <Button label={t('screens.CreateCompany')} onPress={() => go.to('CreateCompany')} />
      <Button kind="plain" label={t('screens.DeleteLogin')} onPress={() => go.to('DeleteLogin')} />
    </DoorScreen>
  );
}
