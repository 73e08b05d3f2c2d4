import { Image } from 'react-native';
import badge from '../../assets/badge.png';
import { useWords } from '../../hooks/common';
import { Inline } from './Stack';
import { Text } from './Text';

export function Logo({ large }) {
  const { t } = useWords();
  const size = large ? 52 : 32;
  return (
    <Inline gap={large ? 'md' : 'sm'}>
      <Image aria-hidden source={badge} style={{ width: size, height: size }} />
      <Text type={large ? 'display' : 'heading'}>{t('common.appName')}</Text>
    </Inline>
  );
}
