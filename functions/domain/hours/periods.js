import { minBy } from 'es-toolkit';
import { gapBetween, isOpen, overlaps, spanOf } from '../spans.js';
import { dateAt, HOUR } from '../time.js';

export const SHIFT_REACH = 4 * HOUR;
export const SESSION_REACH = 2 * HOUR;

/** The shift that is running at check-in, or else the next one if it is near. */
export function shiftAtCheckIn(session, shifts) {
  const { start } = spanOf(session);
  return shifts.find((shift) => start < shift.end && shift.start - start <= SHIFT_REACH);
}

function nearestShift(span, shifts) {
  const near = shifts.filter((shift) => gapBetween(span, shift) <= SHIFT_REACH);
  // Reversed, so that the later shift wins a tie.
  return minBy(near.reverse(), (shift) => gapBetween(span, shift));
}

function shiftsJoinedBy(session, shifts) {
  if (isOpen(session)) return [shiftAtCheckIn(session, shifts)].filter(Boolean);
  const span = spanOf(session);
  const overlapped = shifts.filter((shift) => overlaps(span, shift));
  return overlapped.length > 0 ? overlapped : [nearestShift(span, shifts)].filter(Boolean);
}

function continues(period, session, joinedShifts) {
  if (joinedShifts.length > 0) return period.shifts.includes(joinedShifts[0]);
  return gapBetween(spanOf(period.sessions.at(-1)), spanOf(session)) <= SESSION_REACH;
}

/** Groups one member's sessions with the shifts that they join. Both lists are in time order. */
export function workPeriods({ shifts, sessions }, timezone) {
  const periods = [];
  for (const session of sessions) {
    const joined = shiftsJoinedBy(session, shifts);
    const period = periods.at(-1);
    if (period && continues(period, session, joined)) {
      period.shifts.push(...joined.slice(1));
      period.sessions.push(session);
    } else {
      const date = joined[0]?.date ?? dateAt(session.check_in, timezone);
      periods.push({ date, shifts: joined, sessions: [session] });
    }
  }
  return periods;
}
