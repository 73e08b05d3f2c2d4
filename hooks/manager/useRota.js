import { weekOf } from '@tallydoor/functions/domain/calendar';
import { netMinutes } from '@tallydoor/functions/domain/hours/worked';
import { groupBy, mapValues, sumBy } from 'es-toolkit';
import { useState } from 'react';
import { mapLive } from '../../utils/live';
import { useDate, useLive, useMembership } from '../common';
import { useDirectory } from './usePeople';

// The daily totals need all of a week's shifts, where the rows need only those in view.
const MOST_WITH_TOTALS = 500;

export function useRota() {
  const { me, branches, sources } = useMembership();
  const pager = useDate();
  const [chosenBranch, setBranch] = useState(me.branch_id ?? '');
  const branchId = branches.length > 1 ? chosenBranch : '';
  const dates = weekOf(pager.date);
  const members = useDirectory();
  const belongs = (member) => member.active && (!branchId || member.branch_id === branchId);
  const hasTotals = members.data?.filter(belongs).length <= MOST_WITH_TOTALS;
  const shifts = useLive(hasTotals && sources.shifts(dates[0], dates.at(-1), branchId)).data;

  const visitors = new Set(shifts?.map((shift) => shift.member_id));
  return {
    pager,
    dates,
    branch: { value: branchId, onChange: setBranch },
    people: mapLive(members, (all) =>
      all.filter((member) => belongs(member) || visitors.has(member.id)),
    ),
    planned:
      shifts &&
      mapValues(
        groupBy(shifts, ({ date }) => date),
        (ofDate) => sumBy(ofDate, netMinutes),
      ),
  };
}
