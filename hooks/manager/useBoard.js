import { EMPTY_LINE } from '@tallydoor/functions/domain/boardLine';
import { liveStatusAt } from '@tallydoor/functions/domain/hours/liveStatus';
import { unpackLine } from '@tallydoor/functions/domain/pageFormat';
import { countBy } from 'es-toolkit';
import { useMemo, useState } from 'react';
import { combineLive, mapLive } from '../../utils/live';
import { useMembership, useNow } from '../common';
import { useEntries } from './useEntries';
import { useActiveMembers, usePeopleFilter } from './usePeople';

const byId = (lines) => new Map(lines.map((line) => [line.id, line]));

export function useBoard() {
  const { company, sources } = useMembership();
  const now = useNow();
  const statusOf = useMemo(() => liveStatusAt(now, company), [now, company]);
  const [only, setOnly] = useState(null);

  const parts = combineLive({
    people: useActiveMembers(),
    lines: useEntries(sources.board(), unpackLine, byId),
  });
  const everyone = mapLive(parts, ({ people, lines }) =>
    people.map(({ id, name, branch_id: home }) => {
      const { status, shift, open } = statusOf(lines.get(id) ?? EMPTY_LINE);
      // People count where they are, or are expected, before where they belong.
      return { id, name, status, shift, open, branch_id: (open ?? shift)?.branch_id ?? home };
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
