import { keyBy } from 'es-toolkit';
import { combineLive, mapLive } from '../../utils/live';
import { useLive, useMembership } from '../common';
import { useMembers, usePeopleFilter } from './usePeople';

export function useBoard() {
  const filter = usePeopleFilter(useMembers());
  const parts = combineLive({
    people: filter.people,
    atWork: useLive(useMembership().sources.atWork()),
  });
  const rows = mapLive(parts, ({ people, atWork }) => {
    const presence = keyBy(atWork, ({ id }) => id);
    return people
      .filter(({ active }) => active)
      .map((person) => ({ ...person, open: presence[person.id]?.open }));
  });
  return { filter, rows };
}
