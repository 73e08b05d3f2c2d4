import { monthOf } from '@tallydoor/functions/domain/calendar';
import { standingAt } from '@tallydoor/functions/domain/timesheet';
import { unpackTimesheet } from '@tallydoor/functions/domain/timesheetFormat';
import { useMemo } from 'react';
import { combineLive } from '../../utils/live';
import { useLive } from './useLive';
import { useMembership } from './useMembership';
import { useNow } from './useNow';

/** A member's records and figures as they stand now, in the one or two months of two dates. */
export function useTimesheet(memberId, from, to = from) {
  const { company, sources } = useMembership();
  const now = useNow();
  const live = combineLive({
    first: useLive(sources.timesheet(memberId, monthOf(from))),
    second: useLive(monthOf(to) !== monthOf(from) && sources.timesheet(memberId, monthOf(to))),
  });
  const { first, second } = live.data ?? {};
  const data = useMemo(
    () =>
      first === undefined
        ? undefined
        : standingAt(now, [first, second].map(unpackTimesheet), company.timezone),
    [first, second, now, company.timezone],
  );
  return { ...live, data };
}
