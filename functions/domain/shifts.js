import { pick } from 'es-toolkit';
import { plusDays } from './calendar.js';
import { isEmployedOn } from './employment.js';
import { dayLeaveOn, isHourly } from './hours/leaveCover.js';
import { overlaps } from './spans.js';
import { clockAt, instantAt, MINUTE } from './time.js';

export const SHIFT_TYPES = ['morning', 'evening', 'night'];
export const BREAK_MODES = ['scanned', 'automatic'];
export const REMINDER_LEAD = 60 * MINUTE;

/** Puts a pattern, such as a template, on a date. The shift keeps its own copy of everything. */
export function shiftOn(date, pattern, timezone) {
  const { start, end, name = null, type, break_minutes, break_mode, branch_id = null } = pattern;
  return {
    date,
    start: instantAt(date, start, timezone),
    end: instantAt(end <= start ? plusDays(date, 1) : date, end, timezone),
    name,
    type,
    break_minutes,
    break_mode,
    branch_id,
    template_id: pattern.template_id ?? null,
  };
}

export const patternOf = (shift, timezone) => ({
  ...shift,
  start: clockAt(shift.start, timezone),
  end: clockAt(shift.end, timezone),
});

/** What a notice says of a shift. */
export const shiftValues = (shift, timezone) =>
  pick(patternOf(shift, timezone), ['date', 'start', 'end']);

/** Its id is the member and the start, so a shift that moves is a new one, with a new reminder. */
export const shiftFor = (member, shift, requestId) => ({
  id: `${member.id}_${shift.start / MINUTE}`,
  request_id: requestId,
  // V8 is ten times slower to add fields to an object that starts with a spread.
  ...shift,
  branch_id: shift.branch_id ?? member.branch_id,
});

/** Why a member cannot take a shift, as a refusal's code, or null. */
export function obstacleTo(shift, member, shifts) {
  if (shift.end <= shift.start) return 'skipped-by-clocks';
  if (!member.active || !isEmployedOn(member, shift.date)) return 'not-employed';
  return shifts.some((other) => overlaps(other, shift)) ? 'shift-conflict' : null;
}

export const isHitByLeave = (shift, leave) =>
  Boolean(dayLeaveOn(shift.date, leave)) ||
  leave.some((entry) => isHourly(entry) && overlaps(entry, shift));

/** Whether the request that wants this shift has made it already. */
const isRepeated = (shift, shifts) =>
  shifts.some(({ id, request_id }) => id === shift.id && request_id === shift.request_id);

/** Sorts wanted shifts into those that fit and those skipped. A repeated request finds its own. */
export function fitShifts(wanted, member, existing) {
  const plan = { fitting: [], added: [], skipped: [] };
  const taken = [...existing];
  for (const shift of wanted) {
    const isRepeat = isRepeated(shift, existing);
    const reason = isRepeat ? null : obstacleTo(shift, member, taken);
    if (reason) {
      plan.skipped.push({ date: shift.date, reason });
      continue;
    }
    plan.fitting.push(shift);
    taken.push(shift);
    if (!isRepeat) plan.added.push(shift);
  }
  return plan;
}
