import { groupBy, intersection, union, uniq } from 'es-toolkit';
import { LINE_REACH } from '../domain/boardLine.js';
import { monthOf } from '../domain/calendar.js';
import { dateAt, DAY } from '../domain/time.js';

// How far a record can bear on another, in any time zone: a 24-hour shift and what joins it.
const RECORD_REACH = 3 * DAY;

export const monthsAround = (instants, reach = RECORD_REACH) =>
  uniq(
    instants
      .flatMap((instant) => [instant - reach, instant + reach])
      .map((instant) => monthOf(dateAt(instant, 'UTC'))),
  );

export const boardMonths = (now) => monthsAround([now], LINE_REACH);

/** A change to one of the months that the board shows needs them all, to make the line anew. */
export function withBoardMonths(months, now) {
  const shown = boardMonths(now);
  return intersection(months, shown).length > 0 ? union(months, shown) : months;
}

/** Instants that stand for some dates: the first and last of them in each month. */
export const aroundDates = (dates) =>
  Object.values(groupBy(dates.toSorted(), monthOf))
    .flatMap((ofMonth) => [ofMonth[0], ofMonth.at(-1)])
    .map((date) => Date.parse(date));
