import { useRoute } from '@react-navigation/native';
import { DESTINATIONS, TABS } from '../../constants/destinations';
import { SIZE, SPACE } from '../../constants/theme';
import { useGo, useIsDesk, useWords } from '../../hooks/common';
import { Button, IconButton, Inline, Spinner, Stack, Text } from '../common';

export function Header({ title, subtitle, action, isRefreshing }) {
  const { t } = useWords();
  const { name } = useRoute();
  const go = useGo();
  const isDesk = useIsDesk();
  const hasBack = !(name in (isDesk ? DESTINATIONS : TABS));
  const side = !isDesk && { width: SIZE.touch };
  const Action = isDesk ? Button : IconButton;

  return (
    <Inline
      gap={isDesk ? 'sm' : null}
      style={{ minHeight: isDesk ? 80 : SIZE.row, paddingHorizontal: isDesk ? SPACE.lg : SPACE.md }}
    >
      {hasBack && <IconButton icon="chevron-back" label={t('common.back')} onPress={go.back} />}
      {!hasBack && !isDesk && <Stack style={side} />}
      <Inline grow justify={isDesk ? 'flex-start' : 'center'}>
        <Stack align={isDesk ? 'flex-start' : 'center'} style={{ flexShrink: 1 }}>
          <Text
            type={isDesk ? 'title' : 'heading'}
            role="heading"
            align={isDesk ? 'left' : 'center'}
            numberOfLines={2}
          >
            {title ?? t(`screens.${name}`)}
          </Text>
          {Boolean(subtitle) && (
            <Text type="detail" color="muted" numberOfLines={1}>
              {subtitle}
            </Text>
          )}
        </Stack>
        {isRefreshing && <Spinner />}
      </Inline>
      <Stack style={side}>{action && <Action {...action} />}</Stack>
    </Inline>
  );
}
