import { SPACE } from '../../constants/theme';
import { Logo, Stack, Text } from '../common';
import { Screen } from './Screen';

/** The screens on the way in, before there is a company to show. */
export function DoorScreen({ title, message, children }) {
  return (
    <Screen bare>
      <Stack gap="md" style={{ width: '100%', maxWidth: 440, alignSelf: 'center' }}>
        <Stack gap="sm" align="center" style={{ marginTop: SPACE.page, marginBottom: SPACE.md }}>
          <Logo large />
          <Text type="title" role="heading" align="center" style={{ marginTop: SPACE.xl }}>
            {title}
          </Text>
          <Text color="secondary" align="center">
            {message}
          </Text>
        </Stack>
        {children}
      </Stack>
    </Screen>
  );
}
