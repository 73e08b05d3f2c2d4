import { useReducedMotion } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Toast from 'react-native-toast-message';
import { SPACE } from '../../constants/theme';
import { dotted } from '../../utils/formats';
import { Callout, Tappable } from '../common';

const AT_ONCE = { type: 'timing', duration: 0 };

const KINDS = {
  tinted: ({ isVisible, text1, text2, onPress, props }) =>
    isVisible && (
      <Tappable
        label={dotted(text1, text2)}
        onPress={onPress}
        style={{ width: '92%', maxWidth: 480 }}
      >
        <Callout tone={props.tone} title={text1} message={text2} />
      </Tappable>
    ),
};

export function ToastHost() {
  return (
    <Toast
      type="tinted"
      config={KINDS}
      animationConfig={useReducedMotion() ? AT_ONCE : undefined}
      topOffset={useSafeAreaInsets().top + SPACE.sm}
    />
  );
}
