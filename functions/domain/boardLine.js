// A member's line holds what the live board needs to tell their status today and in the next two
// days. It sums their sessions up, so no amount of scanning makes it longer.
import { sumBy } from 'es-toolkit';
import { firstOfMonth, monthOf, plusMonths } from './calendar.js';
import { autoCloseTime } from './hours/autoClose.js';
import { isOpen, overlaps, spanOf } from './spans.js';
import { dateAt, DAY, HOUR } from './time.js';

export const EMPTY_LINE = { open: null, shifts: [], leave: [] };

export const LINE_REACH = 2 * DAY;
// Every status is still right when the job comes a day late.
const REFRESH_LEAD = 36 * HOUR;

function openWork({ sessions, shifts }) {
  const open = sessions.find(isOpen);
  if (!open) return null;
  const late = sumBy(sessions, ({ date, late_minutes }) => (date === open.date ? late_minutes : 0));
  return { late, until: autoCloseTime(open, shifts), ...open };
}

/** `missed` says that its end makes the member absent, unless something changes first. */
const withOutcome = (shift, { sessions, days }) => ({
  attended: sessions.some((session) => overlaps(spanOf(session), shift)),
  missed:
    days[shift.date].absent_from === shift.end &&
    !sessions.some(({ check_out }) => check_out > shift.start),
  ...shift,
});

export function boardLine(records, now, timezone) {
  const today = dateAt(now, timezone);
  const isNear = ({ start, end }) => now - LINE_REACH < end && start <= now + LINE_REACH;
  return {
    open: openWork(records),
    shifts: records.shifts
      .filter((shift) => isNear(shift) && today <= dateAt(shift.end, timezone))
      .map((shift) => withOutcome(shift, records)),
    // Yesterday's leave covers its night shift, so it stays.
    leave: records.leave.filter(isNear),
  };
}

/** When a line made at `now` has to take in a later record, or look into a later month. */
export function lineRefreshTime({ shifts, leave }, now) {
  const edge = now + LINE_REACH;
  const nextMonth = Date.parse(firstOfMonth(plusMonths(monthOf(dateAt(edge, 'UTC')), 1)));
  const later = [...shifts, ...leave].filter(({ start }) => start > edge);
  return Math.min(nextMonth - LINE_REACH, ...later.map(({ start }) => start - REFRESH_LEAD));
}
