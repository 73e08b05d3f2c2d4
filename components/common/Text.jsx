import { Text as PaperText } from 'react-native-paper';
import { useLook } from '../../hooks/common';

/** `color` names one of the theme's colours or tones. */
export function useInk(color) {
  const { colors, tones } = useLook();
  return colors[color] ?? tones[color].ink;
}

export function Text({ type = 'body', color = 'text', align, style, ...props }) {
  const look = { color: useInk(color), textAlign: align, fontVariant: ['tabular-nums'] };
  return <PaperText variant={type} style={[look, style]} {...props} />;
}
