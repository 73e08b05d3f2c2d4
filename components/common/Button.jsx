import { View } from 'react-native';
import { CORNER, SIZE, SPACE } from '../../constants/theme';
import { useLook } from '../../hooks/common';
import { Icon } from './Icon';
import { Spinner } from './Spinner';
import { Tappable } from './Tappable';
import { Text } from './Text';

const KINDS = {
  filled: { fill: 'text', border: 'text', ink: 'panel', height: 54 },
  outlined: { fill: 'panel', border: 'line', ink: 'text', height: 48 },
  danger: { fill: 'panel', border: 'line', ink: 'error', height: 48 },
  plain: { ink: 'accent', height: SIZE.touch },
};
const DISABLED = { fill: 'line', border: 'line', ink: 'secondary' };

export function Button({ kind = 'outlined', label, icon, onPress, busy, disabled, grow }) {
  const { colors } = useLook();
  const { fill, border, ink, height } = { ...KINDS[kind], ...(disabled && DISABLED) };
  return (
    <Tappable
      label={label}
      aria-busy={busy}
      disabled={busy || disabled}
      onPress={onPress}
      style={{
        flexGrow: grow ? 1 : 0,
        flexDirection: 'row',
        alignItems: 'center',
        justifyContent: 'center',
        gap: SPACE.sm,
        minHeight: height,
        maxWidth: '100%',
        paddingVertical: SPACE.sm,
        paddingHorizontal: fill ? SPACE.lg : SPACE.sm,
        borderRadius: kind === 'filled' ? CORNER.field : CORNER.tile,
        borderWidth: border ? 1 : 0,
        borderColor: colors[border],
        backgroundColor: colors[fill],
      }}
    >
      {busy ? <Spinner color={ink} /> : icon && <Icon name={icon} color={ink} />}
      <Text
        type={kind === 'filled' ? 'heading' : 'label'}
        color={ink}
        align="center"
        style={{ flexShrink: 1 }}
      >
        {label}
      </Text>
    </Tappable>
  );
}

export function IconButton({ icon, label, onPress }) {
  const { colors } = useLook();
  return (
    <Tappable
      label={label}
      onPress={onPress}
      style={{ padding: SPACE.xs, borderRadius: CORNER.round }}
    >
      <View
        style={{
          width: 36,
          height: 36,
          alignItems: 'center',
          justifyContent: 'center',
          borderRadius: CORNER.round,
          borderWidth: 1,
          borderColor: colors.line,
          backgroundColor: colors.panel,
        }}
      >
        <Icon name={icon} />
      </View>
    </Tappable>
  );
}
