import { sumBy } from 'es-toolkit';
import { isOpen, minutesOf, sharedMinutes, spanOf } from '../spans.js';

const SHORT_DAY_MINUTES = 360;

export const netMinutes = (shift) => Math.max(0, minutesOf(shift) - shift.break_minutes);

function untakenBreak({ shifts, sessions }) {
  const forgotten = sessions.some((session) => session.auto_closed);
  const automatic = shifts.filter((shift) => forgotten || shift.break_mode === 'automatic');
  const spans = sessions.filter((session) => !isOpen(session)).map(spanOf);
  const pauses = spans
    .slice(1)
    .map((span, index) => ({ start: spans[index].end, end: span.start }));
  const taken = sumBy(pauses, (pause) => sumBy(shifts, (shift) => sharedMinutes(pause, shift)));
  return sumBy(automatic, (shift) => shift.break_minutes) - taken;
}

/** What each session adds to its work period, so that the sessions add up to the whole. */
export function workedShares(period) {
  const net = sumBy(period.shifts, netMinutes);
  const untaken = untakenBreak(period);
  const worked = (present) =>
    present - Math.max(0, Math.min(untaken, present - Math.min(SHORT_DAY_MINUTES, net)));
  const overtime = (present) => (period.shifts.length > 0 ? Math.max(0, worked(present) - net) : 0);

  let present = 0;
  return period.sessions.map((session) => {
    const before = present;
    present += minutesOf(spanOf(session));
    return {
      worked_minutes: worked(present) - worked(before),
      overtime_minutes: overtime(present) - overtime(before),
    };
  });
}
