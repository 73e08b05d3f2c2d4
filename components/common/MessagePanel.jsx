import { Button } from './Button';
import { IconTile } from './Icon';
import { Panel } from './Panel';
import { Stack } from './Stack';
import { Text } from './Text';

/** Says why there is nothing to show, and what to do next. */
export function MessagePanel({ icon, tone = 'accent', title, message, action, children }) {
  return (
    <Panel pad="section">
      <Stack gap="sm" align="center">
        <IconTile name={icon} tone={tone} size={52} />
        <Text type="heading" align="center" role="heading" aria-level={2}>
          {title}
        </Text>
        {Boolean(message) && (
          <Text color="secondary" align="center">
            {message}
          </Text>
        )}
      </Stack>
      {action && <Button {...action} />}
      {children}
    </Panel>
  );
}
