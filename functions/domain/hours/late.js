import { contains, overlaps, spanOf } from '../spans.js';
import { MINUTE } from '../time.js';
import { dayLeaveOn, endOfHourlyLeave } from './leaveCover.js';

export function lateMinutes(session, { shifts, sessions, leave }) {
  const arrival = spanOf(session).start;
  const shift = shifts.find((candidate) => contains(candidate, arrival));
  if (!shift || dayLeaveOn(shift.date, leave)) return 0;

  const cameEarlier = sessions.some(
    (other) => other.check_in < session.check_in && overlaps(spanOf(other), shift),
  );
  if (cameEarlier) return 0;

  const expected = endOfHourlyLeave(shift.start, leave);
  return Math.max(0, (arrival - expected) / MINUTE - session.grace_minutes);
}
