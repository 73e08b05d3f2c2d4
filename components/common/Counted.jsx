import { View } from 'react-native';
import { CORNER } from '../../constants/theme';
import { useLook } from '../../hooks/common';
import { Text } from './Text';

export function Count({ count, style }) {
  const { tones } = useLook();
  if (!count) return null;
  const dot = { minWidth: 18, padding: 2, paddingHorizontal: 5, borderRadius: CORNER.round };
  return (
    <View style={[dot, { backgroundColor: tones.accent.ink, pointerEvents: 'none' }, style]}>
      <Text type="tiny" color="panel" align="center">
        {count > 9 ? '9+' : count}
      </Text>
    </View>
  );
}

/** Puts a count on the corner of an icon. */
export function Counted({ count, children }) {
  return (
    <View>
      {children}
      <Count count={count} style={{ position: 'absolute', top: -3, right: -3 }} />
    </View>
  );
}
