import { isOpen, spanOf } from '../spans.js';
import { floorToMinute, HOUR } from '../time.js';
import { isHourly } from './leaveCover.js';
import { SHIFT_REACH, shiftAtCheckIn } from './periods.js';

const LONGEST_OPEN = 16 * HOUR;
const WAIT_AFTER_LONG_SHIFT = 2 * HOUR;

/** When the session's shift ends, with back-to-back shifts counted as one. Null with no shift. */
function dutyEnd(session, shifts) {
  const first = shiftAtCheckIn(session, shifts);
  if (!first) return null;
  return shifts.reduce((end, shift) => (shift.start === end ? shift.end : end), first.end);
}

export function autoCloseTime(session, shifts) {
  const usual = spanOf(session).start + LONGEST_OPEN;
  const end = dutyEnd(session, shifts);
  return end === null ? usual : Math.max(usual, end + WAIT_AFTER_LONG_SHIFT);
}

/** The time that a session takes up. An open one holds it until it would be closed. */
export const occupiedSpan = (session, shifts) =>
  isOpen(session)
    ? { start: spanOf(session).start, end: autoCloseTime(session, shifts) }
    : spanOf(session);

function startOfLeaveRunningTo(end, session, leave) {
  const last = leave.find(
    (entry) =>
      isHourly(entry) && session.check_in < entry.start && entry.start < end && end <= entry.end,
  );
  return last ? startOfLeaveRunningTo(last.start, session, leave) : end;
}

export function autoClosed(session, { shifts, leave }) {
  const end = dutyEnd(session, shifts);
  const checkOut = end === null ? session.check_in : startOfLeaveRunningTo(end, session, leave);
  return { ...session, check_out: checkOut, auto_closed: true };
}

/** Closes the sessions that are overdue at `now`. */
export function closeForgotten(records, now) {
  const isOverdue = (session) => isOpen(session) && autoCloseTime(session, records.shifts) <= now;
  const sessions = records.sessions.map((one) => (isOverdue(one) ? autoClosed(one, records) : one));
  return { ...records, sessions };
}

/** Whether a check-out at this time looks like the next arrival of someone who forgot to leave. */
export function isDoubtfulCheckOut(session, shifts, time) {
  const end = dutyEnd(session, shifts);
  if (end === null) return false;
  const checkOut = floorToMinute(time);
  const next = shifts.find((shift) => shift.start > end);
  const distanceToNext = next ? Math.abs(next.start - checkOut) : Infinity;
  return checkOut - end > Math.min(SHIFT_REACH, distanceToNext);
}
