import { plusDays } from '@tallydoor/functions/domain/calendar';
import { liveStatus } from '@tallydoor/functions/domain/hours/liveStatus';
import { isInForce } from '@tallydoor/functions/domain/leaveBalance';
import { countBy, groupBy, sortBy } from 'es-toolkit';
import { useMemo, useState } from 'react';
import { combineLive, mapLive } from '../../utils/live';
import { useLive, useMembership, useNow, useToday } from '../common';
import { useActiveMembers, usePeopleFilter } from './usePeople';

/** Watches a source, and groups its records by member in the order of `timeField`. */
function useByMember(source, timeField) {
  const live = useLive(source);
  const data = useMemo(
    () =>
      live.data &&
      groupBy(sortBy(live.data, [timeField]), (record) => record.member_id ?? record.id),
    [live.data, timeField],
  );
  return { ...live, data };
}

export function useBoard() {
  const { company, sources } = useMembership();
  const now = useNow();
  const today = useToday();
  const yesterday = plusDays(today, -1);
  const [only, setOnly] = useState(null);

  const parts = combineLive({
    people: useActiveMembers(),
    presence: useByMember(sources.atWork(), 'auto_close_at'),
    shifts: useByMember(sources.shifts(yesterday, today), 'start'),
    sessions: useByMember(sources.sessions(yesterday, today), 'check_in'),
    leave: useByMember(sources.approvedLeave(yesterday, today), 'start'),
  });
  const everyone = mapLive(parts, ({ people, presence, shifts, sessions, leave }) =>
    people.map(({ id, name, branch_id }) => {
      const records = {
        shifts: shifts[id] ?? [],
        sessions: sessions[id] ?? [],
        leave: leave[id]?.filter(isInForce) ?? [],
      };
      const state = liveStatus(presence[id]?.[0], records, { now, company });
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
