import { Platform } from 'react-native';
import { DoorScreen } from '../../components/layout';
import { useWords } from '../../hooks/common';

export function UpdateNeeded() {
  const { t } = useWords();
  const message = t(Platform.OS === 'web' ? 'account.update.browser' : 'account.update.phone');
  return <DoorScreen title={t('screens.UpdateNeeded')} message={message} />;
}
