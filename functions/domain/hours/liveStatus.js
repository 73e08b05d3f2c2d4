import { sumBy } from 'es-toolkit';
import { contains } from '../spans.js';
import { dateAt } from '../time.js';
import { dayFigures, isAbsent } from './days.js';
import { lateMinutes } from './late.js';
import { dayLeaveOn, endOfHourlyLeave } from './leaveCover.js';

/**
 * A member's line on the live board: the first of working, leave, late, absent and off that holds.
 * `shifts` and `leave` are those that reach into today, in time order.
 */
export function liveStatus({ open, auto_close_at, recent }, { shifts, leave }, { now, company }) {
  const sessions = open ? [...recent, open] : recent;
  const records = { shifts, sessions, leave };
  const today = dateAt(now, company.timezone);
  const running = shifts.find((shift) => contains(shift, now));
  const ended = shifts.findLast(
    ({ end }) => end <= now && dateAt(end - 1, company.timezone) === today,
  );
  const shift = running ?? shifts.find(({ start }) => start > now) ?? ended;

  if (open && now < auto_close_at) {
    const late = sumBy(sessions, (session) =>
      session.date === open.date ? session.late_minutes : 0,
    );
    return { status: 'working', shift, late, open };
  }
  if (dayLeaveOn(running?.date ?? today, leave) || endOfHourlyLeave(now, leave) > now) {
    return { status: 'leave', shift };
  }
  const arrivingNow = { check_in: now, check_out: null, grace_minutes: company.grace_minutes };
  if (lateMinutes(arrivingNow, records) > 0) return { status: 'late', shift };

  const hasComeSince = sessions.some((session) => session.check_out > ended?.start);
  if (ended && !hasComeSince && isAbsent(dayFigures(records)[ended.date], now)) {
    return { status: 'absent', shift: ended };
  }
  return { status: 'off', shift };
}
