// A change's target names instants that it is `around`, and maybe `months` that it needs outright.
import { groupBy, intersection, union, uniq } from 'es-toolkit';
import { LINE_REACH } from '../domain/boardLine.js';
import { monthOf } from '../domain/calendar.js';
import { dateAt, DAY } from '../domain/time.js';
import { monthsHolding } from '../domain/timesheet.js';

// How far a record can bear on another, in any time zone: a 24-hour shift and what joins it.
const RECORD_REACH = 3 * DAY;

const monthsAround = (instants, reach) =>
  instants
    .flatMap((instant) => [instant - reach, instant + reach])
    .map((instant) => monthOf(dateAt(instant, 'UTC')));

export const boardMonths = (now) => monthsAround([now], LINE_REACH);

/** A change to one of the months that the board shows needs them all, to make the line anew. */
export function monthsToRead({ around = [], months = [] }, now) {
  const own = union(monthsAround(around, RECORD_REACH), months);
  const shown = boardMonths(now);
  return intersection(own, shown).length > 0 ? union(own, shown) : own;
}

/** Instants that stand for some dates: the first and last of them in each month. */
export const aroundDates = (dates) =>
  Object.values(groupBy(dates.toSorted(), monthOf))
    .flatMap((ofMonth) => [ofMonth[0], ofMonth.at(-1)])
    .map((date) => Date.parse(date));

/** Sessions are never in the future, so shifts well ahead need only the months that hold them. */
export const reachOfShiftsOn = (dates, now) => ({
  around: aroundDates(dates.filter((date) => Date.parse(date) - RECORD_REACH < now)),
  months: uniq(dates.flatMap((date) => monthsHolding(date))),
});
