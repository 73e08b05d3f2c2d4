import { contains } from '../spans.js';
import { dateAt, instantAt } from '../time.js';
import { lateMinutes } from './late.js';
import { dayLeaveOn, endOfHourlyLeave } from './leaveCover.js';

/**
 * Gives a function that reads a member's board line at `now`. Their status is the first of
 * working, leave, late, absent and off that holds.
 */
export function liveStatusAt(now, { timezone, grace_minutes }) {
  const today = dateAt(now, timezone);
  const midnight = instantAt(today, '00:00', timezone);
  const arrivingNow = { check_in: now, check_out: null, grace_minutes };

  return ({ open, shifts, leave }) => {
    const running = shifts.find((shift) => contains(shift, now));
    const coming = shifts.find(({ date, start }) => date === today && start > now);
    const ended = shifts.findLast(({ end }) => midnight < end && end <= now);
    const shift = running ?? coming ?? ended;

    if (now < open?.until) return { status: 'working', shift, open };
    if (dayLeaveOn(running?.date ?? today, leave) || endOfHourlyLeave(now, leave) > now) {
      return { status: 'leave', shift };
    }
    if (!running?.attended && lateMinutes(arrivingNow, { shifts, sessions: [], leave }) > 0) {
      return { status: 'late', shift };
    }
    return ended?.missed ? { status: 'absent', shift: ended } : { status: 'off', shift };
  };
}
