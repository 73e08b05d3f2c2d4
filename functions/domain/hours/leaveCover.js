import { contains } from '../spans.js';

export const isHourly = (leave) => leave.unit === 'hour';

export const dayLeaveOn = (date, leave) =>
  leave.find((entry) => !isHourly(entry) && entry.from <= date && date <= entry.to);

/** The first moment from `instant` on that no hourly leave covers. */
export function endOfHourlyLeave(instant, leave) {
  const covering = leave.find((entry) => isHourly(entry) && contains(entry, instant));
  return covering ? endOfHourlyLeave(covering.end, leave) : instant;
}

export const isWhollyCovered = (shift, leave) =>
  Boolean(dayLeaveOn(shift.date, leave)) || endOfHourlyLeave(shift.start, leave) >= shift.end;
