import { useLook } from '../../hooks/common';
import { Logo, Stack } from '../common';

/** A whole page for the moments when there is no navigation yet, or none left. */
export function Backdrop({ children }) {
  const { colors } = useLook();
  return (
    <Stack
      grow
      gap="section"
      pad="lg"
      align="center"
      justify="center"
      style={{ backgroundColor: colors.page }}
    >
      <Logo large />
      <Stack gap="md" style={{ width: '100%', maxWidth: 440 }}>
        {children}
      </Stack>
    </Stack>
  );
}
