import { KeyboardAvoidingView, Modal, Pressable, StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector, GestureHandlerRootView } from 'react-native-gesture-handler';
import Animated, {
  useAnimatedStyle,
  useReducedMotion,
  useSharedValue,
  withSpring,
} from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { CORNER, SPACE } from '../../constants/theme';
import { useIsDesk, useLook, useWords } from '../../hooks/common';
import { IconButton } from './Button';
import { Inline, Stack } from './Stack';
import { Text } from './Text';

const SWIPE_TO_CLOSE = 80;

/** Rises from the bottom of a phone, and sits in the middle of a desk. Mount it to open it. */
export function Sheet({ title, onClose, tall, children }) {
  const { t } = useWords();
  const { colors } = useLook();
  const isDesk = useIsDesk();
  const { bottom } = useSafeAreaInsets();
  const animation = useReducedMotion() ? 'none' : 'fade';
  const drag = useSharedValue(0);
  const dragged = useAnimatedStyle(() => ({ transform: [{ translateY: drag.get() }] }));
  const swipe = Gesture.Pan()
    .runOnJS(true)
    .activeOffsetY(SPACE.sm)
    .onUpdate(({ translationY }) => drag.set(Math.max(0, translationY)))
    .onEnd(({ translationY }) =>
      translationY > SWIPE_TO_CLOSE ? onClose() : drag.set(withSpring(0)),
    );

  const surface = {
    width: '100%',
    maxWidth: 520,
    [tall ? 'height' : 'maxHeight']: '75%',
    paddingBottom: bottom,
    borderRadius: isDesk ? CORNER.sheet : 0,
    borderTopLeftRadius: CORNER.sheet,
    borderTopRightRadius: CORNER.sheet,
    backgroundColor: colors.panel,
    overflow: 'hidden',
  };
  const handle = {
    alignSelf: 'center',
    width: 36,
    height: 4,
    marginTop: SPACE.sm,
    borderRadius: 2,
  };

  return (
    <Modal
      transparent
      statusBarTranslucent
      aria-label={title}
      animationType={animation}
      supportedOrientations={['portrait', 'landscape']}
      onRequestClose={onClose}
    >
      <GestureHandlerRootView style={{ flex: 1, backgroundColor: colors.scrim }}>
        <KeyboardAvoidingView
          behavior="padding"
          style={{ flex: 1, alignItems: 'center', justifyContent: isDesk ? 'center' : 'flex-end' }}
        >
          <Pressable aria-hidden tabIndex={-1} onPress={onClose} style={StyleSheet.absoluteFill} />
          <Animated.View style={[surface, dragged]}>
            {!isDesk && <View style={[handle, { backgroundColor: colors.line }]} />}
            <Inline style={{ paddingRight: SPACE.md }}>
              <GestureDetector gesture={swipe}>
                <Stack grow pad="lg" collapsable={false}>
                  <Text type="heading" role="heading">
                    {title}
                  </Text>
                </Stack>
              </GestureDetector>
              <IconButton icon="close" label={t('common.close')} onPress={onClose} />
            </Inline>
            {children}
          </Animated.View>
        </KeyboardAvoidingView>
      </GestureHandlerRootView>
    </Modal>
  );
}
