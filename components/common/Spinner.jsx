import { ActivityIndicator } from 'react-native';
import { useWords } from '../../hooks/common';
import { useInk } from './Text';

export function Spinner({ color = 'secondary' }) {
  const { t } = useWords();
  return <ActivityIndicator aria-label={t('common.loading')} color={useInk(color)} />;
}
