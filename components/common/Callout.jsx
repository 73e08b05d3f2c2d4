import { CORNER } from '../../constants/theme';
import { Icon } from './Icon';
import { useTint } from './Pill';
import { Inline, Stack } from './Stack';
import { Text } from './Text';

const ICONS = { success: 'checkmark-circle', warning: 'warning', error: 'alert-circle' };

export function Callout({ tone = 'info', icon, title, message, children }) {
  return (
    <Inline
      role={tone === 'error' ? 'alert' : 'status'}
      aria-live="polite"
      align="flex-start"
      pad="md"
      style={[useTint(tone), { borderRadius: CORNER.field }]}
    >
      <Icon filled name={icon ?? ICONS[tone] ?? 'information-circle'} color={tone} />
      <Stack grow gap="xs">
        {Boolean(title) && (
          <Text type="label" color={tone}>
            {title}
          </Text>
        )}
        {Boolean(message) && (
          <Text type="detail" color={tone}>
            {message}
          </Text>
        )}
        {children}
      </Stack>
    </Inline>
  );
}
