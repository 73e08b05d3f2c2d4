import { combineLive, mapLive } from '../../utils/live';
import { useLive, useMembership } from '../common';

/** The first steps of a new company, each with the screen that takes it. */
export function useSetUp() {
  const { branches, sources } = useMembership();
  const live = combineLive({
    members: useLive(sources.all('members', 2)),
    templates: useLive(sources.all('templates', 1)),
    kiosks: useLive(sources.all('kiosks', 1)),
  });
  return mapLive(live, ({ members, templates, kiosks }) => [
    { screen: 'BranchEdit', icon: 'storefront', isDone: branches.length > 0 },
    { screen: 'StaffEdit', icon: 'person-add', isDone: members.length > 1 },
    { screen: 'TemplateEdit', icon: 'copy', isDone: templates.length > 0 },
    { screen: 'KioskEdit', icon: 'qr-code', isDone: kiosks.length > 0 },
  ]);
}
