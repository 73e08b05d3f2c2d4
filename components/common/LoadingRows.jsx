import { useEffect } from 'react';
import { View } from 'react-native';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withRepeat,
  withTiming,
} from 'react-native-reanimated';
import { CORNER } from '../../constants/theme';
import { useLook, useWords } from '../../hooks/common';
import { Panel } from './Panel';
import { Inline, Stack } from './Stack';

export function LoadingRows() {
  const { t } = useWords();
  const { colors } = useLook();
  const opacity = useSharedValue(1);
  const pulse = useAnimatedStyle(() => ({ opacity: opacity.get() }));
  useEffect(
    () => opacity.set(withRepeat(withTiming(0.45, { duration: 700 }), -1, true)),
    [opacity],
  );

  const bar = (width, height) => (
    <View style={{ width, height, borderRadius: CORNER.tile, backgroundColor: colors.line }} />
  );
  return (
    <Panel pad="xs">
      <Animated.View accessible role="progressbar" aria-label={t('common.loading')} style={pulse}>
        {['70%', '50%', '60%'].map((width) => (
          <Inline key={width} gap="md" pad="md">
            {bar(36, 36)}
            <Stack grow gap="sm">
              {bar(width, 12)}
              {bar('35%', 10)}
            </Stack>
          </Inline>
        ))}
      </Animated.View>
    </Panel>
  );
}
