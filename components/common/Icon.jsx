import Ionicons from '@expo/vector-icons/Ionicons';
import { View } from 'react-native';
import { useLook } from '../../hooks/common';
import { useInk } from './Text';

export function Icon({ name, color = 'text', size = 20, filled }) {
  const glyph = filled ? name : `${name}-outline`;
  return <Ionicons aria-hidden name={glyph} size={size} color={useInk(color)} />;
}

export function IconTile({ name, tone = 'neutral', size = 36 }) {
  const { tones } = useLook();
  return (
    <View
      style={{
        width: size,
        height: size,
        borderRadius: size / 3,
        alignItems: 'center',
        justifyContent: 'center',
        backgroundColor: tones[tone].fill,
      }}
    >
      <Icon name={name} size={Math.round(size * 0.53)} color={tone === 'neutral' ? 'text' : tone} />
    </View>
  );
}
