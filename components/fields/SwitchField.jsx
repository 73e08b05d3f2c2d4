import { Switch } from 'react-native-paper';
import { SIZE } from '../../constants/theme';
import { Inline, Stack, Text } from '../common';

export function SwitchField({ label, hint, value, onChange }) {
  return (
    <Inline gap="md" style={{ minHeight: SIZE.touch }}>
      <Stack grow>
        <Text type="label">{label}</Text>
        {hint && (
          <Text type="detail" color="muted">
            {hint}
          </Text>
        )}
      </Stack>
      <Switch aria-label={label} value={value} onValueChange={onChange} />
    </Inline>
  );
}
