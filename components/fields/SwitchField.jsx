import { Switch } from 'react-native-paper';
import { SIZE } from '../../constants/theme';
import { Inline, Stack, Text } from '../common';

export function SwitchField({ label, hint, error, value, onChange }) {
  return (
    <Inline gap="md" style={{ minHeight: SIZE.touch }}>
      <Stack grow>
        <Text type="label">{label}</Text>
        {Boolean(error ?? hint) && (
          <Text type="detail" color={error ? 'error' : 'muted'}>
            {error ?? hint}
          </Text>
        )}
      </Stack>
      <Switch aria-label={label} value={Boolean(value)} onValueChange={onChange} />
    </Inline>
  );
}
