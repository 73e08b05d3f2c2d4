import { getFocusedRouteNameFromRoute } from '@react-navigation/native';
import { Inline, Stack } from '../components/common';
import { useIsDesk, useMembership } from '../hooks/common';
import { homeOf, openRoute } from '../utils/routes';
import { SideMenu } from './SideMenu';

/** What stays in place around a member's screens. */
export function MemberShell({ state, navigation, children }) {
  const isDesk = useIsDesk();
  const home = homeOf(useMembership());
  const current = getFocusedRouteNameFromRoute(state.routes[0]) ?? home;
  return (
    <Inline grow gap={null} align="stretch">
      {isDesk && <SideMenu current={current} onOpen={(name) => openRoute(navigation, name)} />}
      <Stack grow>{children}</Stack>
    </Inline>
  );
}
