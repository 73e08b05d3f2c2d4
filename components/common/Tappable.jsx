import { Pressable } from 'react-native';
import Animated, { useAnimatedStyle, useSharedValue, withSpring } from 'react-native-reanimated';

const AnimatedPressable = Animated.createAnimatedComponent(Pressable);
const SPRING = { duration: 150 };

export function Tappable({ role = 'button', label, style, onPress, ...props }) {
  const depth = useSharedValue(0);
  const pressed = useAnimatedStyle(() => ({
    opacity: 1 - depth.get() * 0.1,
    transform: [{ scale: 1 - depth.get() * 0.02 }],
  }));
  return (
    <AnimatedPressable
      role={role}
      aria-label={label}
      onPress={() => onPress()}
      onPressIn={() => depth.set(withSpring(1, SPRING))}
      onPressOut={() => depth.set(withSpring(0, SPRING))}
      style={[style, pressed]}
      {...props}
    />
  );
}
