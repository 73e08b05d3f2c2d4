import { combineLive, mapLive } from '../../utils/live';
import { useLive, useMembership } from '../common';

/** The first steps of a new company, each with the screen that takes it. */
export function useSetUp() {
  const { branches, sources } = useMembership();
  const live = combineLive({
    members: useLive(sources.any('members', 2)),
    kiosks: useLive(sources.any('kiosks')),
  });
  return mapLive(live, ({ members, kiosks }) => [
    { screen: 'BranchEdit', icon: 'storefront', isDone: branches.length > 0 },
    { screen: 'StaffEdit', icon: 'person-add', isDone: members.length > 1 },
    { screen: 'KioskEdit', icon: 'qr-code', isDone: kiosks.length > 0 },
  ]);
}
