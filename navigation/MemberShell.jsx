import { getFocusedRouteNameFromRoute } from '@react-navigation/native';
import { Inline, Stack } from '../components/common';
import { useIsDesk, useMembership } from '../hooks/common';
import { useNoticeDelivery } from '../hooks/staff/useNoticeDelivery';
import { homeOf, openRoute } from '../utils/routes';
import { SideMenu } from './SideMenu';

function NoticeDelivery({ onOpen }) {
  useNoticeDelivery(onOpen);
  return null;
}

/** What stays in place around a member's screens. */
export function MemberShell({ state, navigation, children }) {
  const isDesk = useIsDesk();
  const home = homeOf(useMembership());
  const open = (name, params) => openRoute(navigation, name, params);
  return (
    <Inline grow gap={null} align="stretch">
      {isDesk && (
        <SideMenu current={getFocusedRouteNameFromRoute(state.routes[0]) ?? home} onOpen={open} />
      )}
      <Stack grow>{children}</Stack>
      <NoticeDelivery onOpen={open} />
    </Inline>
  );
}
