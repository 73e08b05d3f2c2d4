import { plusDays } from '@tallydoor/functions/domain/calendar';
import { liveStatus } from '@tallydoor/functions/domain/hours/liveStatus';
import { isInForce } from '@tallydoor/functions/domain/leaveBalance';
import { AWAY } from '@tallydoor/functions/domain/presence';
import { instantAt } from '@tallydoor/functions/domain/time';
import { countBy, groupBy, sortBy } from 'es-toolkit';
import { useMemo, useState } from 'react';
import { combineLive, mapLive } from '../../utils/live';
import { useLive, useMembership, useNow, useToday } from '../common';
import { useActiveMembers, usePeopleFilter } from './usePeople';

/** Watches a source, and groups its records by member, in time order. */
function useByMember(source) {
  const live = useLive(source);
  const data = useMemo(
    () =>
      live.data && groupBy(sortBy(live.data, ['start']), (record) => record.member_id ?? record.id),
    [live.data],
  );
  return { ...live, data };
}

export function useBoard() {
  const { company, sources } = useMembership();
  const now = useNow();
  const today = useToday();
  const yesterday = plusDays(today, -1);
  const midnight = useMemo(
    () => instantAt(today, '00:00', company.timezone),
    [today, company.timezone],
  );
  const [only, setOnly] = useState(null);

  const parts = combineLive({
    people: useActiveMembers(),
    presence: useByMember(sources.all('presence')),
    shifts: useByMember(sources.shiftsEndingAfter(midnight, [yesterday, today])),
    leave: useByMember(sources.approvedLeave(yesterday, today)),
  });
  const everyone = mapLive(parts, ({ people, presence, shifts, leave }) =>
    people.map(({ id, name, branch_id }) => {
      const records = {
        shifts: shifts[id] ?? [],

        leave: leave[id]?.filter(isInForce) ?? [],
      };
      const state = liveStatus(presence[id]?.[0] ?? AWAY, records, { now, company });
      // People count where they are, or are expected, before where they belong.
      return { id, name, ...state, branch_id: (state.open ?? state.shift)?.branch_id ?? branch_id };
    }),
  );
  const filter = usePeopleFilter(everyone);

  return {
    filter,
    counts: countBy(filter.people.data ?? [], (row) => row.status),
    status: { value: only, onChange: setOnly },
    rows: mapLive(filter.people, (rows) => rows.filter((row) => !only || row.status === only)),
  };
}
