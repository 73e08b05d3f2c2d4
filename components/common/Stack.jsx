import { View } from 'react-native';
import { SPACE } from '../../constants/theme';

/** `gap` and `pad` name steps of SPACE. */
export function Stack({ gap, pad, grow, align, justify, style, ...props }) {
  const layout = {
    gap: SPACE[gap],
    padding: SPACE[pad],
    alignItems: align,
    justifyContent: justify,
  };
  return <View style={[layout, grow && { flex: 1 }, style]} {...props} />;
}

export function Inline({ gap = 'sm', align = 'center', wrap, style, ...props }) {
  const row = { flexDirection: 'row', flexWrap: wrap ? 'wrap' : 'nowrap' };
  return <Stack gap={gap} align={align} style={[row, style]} {...props} />;
}
