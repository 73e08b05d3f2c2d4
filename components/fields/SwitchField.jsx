import { View } from 'react-native';
import { Switch } from 'react-native-paper';
import { SIZE } from '../../constants/theme';
import { Inline, Stack, Tappable, Text } from '../common';

/** The whole row is the switch, since the drawn one is too small for a thumb. */
export function SwitchField({ label, hint, error, value, onChange }) {
  return (
    <Tappable role="switch" aria-checked={Boolean(value)} onPress={() => onChange(!value)}>
      <Inline gap="md" style={{ minHeight: SIZE.touch }}>
        <Stack grow>
          <Text type="label">{label}</Text>
          {Boolean(error ?? hint) && (
            <Text type="detail" color={error ? 'error' : 'muted'}>
              {error ?? hint}
            </Text>
          )}
        </Stack>
        <View aria-hidden inert style={{ pointerEvents: 'none' }}>
          <Switch value={Boolean(value)} />
        </View>
      </Inline>
    </Tappable>
  );
}
