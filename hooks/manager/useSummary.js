import { firstOfMonth, lastOfMonth } from '@tallydoor/functions/domain/calendar';
import { isEmployedDuring } from '@tallydoor/functions/domain/employment';
import { summarise } from '@tallydoor/functions/domain/hours/summary';
import { mapValues, sumBy } from 'es-toolkit';
import { combineLive, mapLive } from '../../utils/live';
import { useMonth, useReply, useRetryOnReturn } from '../common';
import { useDirectory, usePeopleFilter } from './usePeople';

const NOTHING = summarise({}, 0);

export function useSummary() {
  const pager = useMonth();
  const { month } = pager;
  const reply = useReply('getMonthSummary', { month });
  useRetryOnReturn(reply);
  const [first, last] = [firstOfMonth(month), lastOfMonth(month)];

  const filter = usePeopleFilter(
    mapLive(combineLive({ members: useDirectory(), reply }), ({ members, reply: { summaries } }) =>
      members
        .filter((member) => summaries[member.id]?.worked || isEmployedDuring(member, first, last))
        .map(({ id, name, branch_id }) => ({
          id,
          name,
          branch_id,
          ...(summaries[id] ?? NOTHING),
        })),
    ),
  );
  const rows = filter.people.data;
  return {
    pager,
    filter,
    totals: rows && mapValues(NOTHING, (_, figure) => sumBy(rows, (row) => row[figure])),
  };
}
