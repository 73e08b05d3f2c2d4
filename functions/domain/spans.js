// A span is { start, end } in whole-minute instants. Shifts and leave are spans as they are.
import { floorToMinute, MINUTE } from './time.js';

export const minutesOf = ({ start, end }) => (end - start) / MINUTE;

export const overlaps = (one, other) => one.start < other.end && other.start < one.end;

export const contains = (span, instant) => span.start <= instant && instant < span.end;

export const gapBetween = (one, other) => Math.max(one.start - other.end, other.start - one.end);

export const sharedMinutes = (one, other) =>
  Math.max(0, Math.min(one.end, other.end) - Math.max(one.start, other.start)) / MINUTE;

export const isOpen = (session) => session.check_out === null;

/** An open session has no length yet. */
export const spanOf = (session) => ({
  start: floorToMinute(session.check_in),
  end: floorToMinute(session.check_out ?? session.check_in),
});
