import { pick } from 'es-toolkit';
import { withRecord } from './records.js';
import { refuse } from './refusal.js';
import { accepted } from './review.js';
import { isOpen, overlaps, spanOf } from './spans.js';
import { clockAt, dateAt, HOUR, instantAt } from './time.js';

export const timesOf = (session) => pick(session, ['check_in', 'check_out']);

/** A session's times as a form holds them. */
export const typedTimesOf = ({ check_in, check_out }, timezone) => ({
  in_date: dateAt(check_in, timezone),
  in_time: clockAt(check_in, timezone),
  out_date: dateAt(check_out ?? check_in, timezone),
  out_time: check_out === null ? '' : clockAt(check_out, timezone),
});

/** A time left as it was keeps its exact instant, also in the hour that occurs twice. */
export function instantsOf({ in_date, in_time, out_date, out_time }, session, timezone) {
  const read = (date, clock, stored) =>
    stored && dateAt(stored, timezone) === date && clockAt(stored, timezone) === clock
      ? stored
      : instantAt(date, clock, timezone);
  if (!out_time && !(session && isOpen(session))) refuse('check-out-needed', { field: 'out_time' });
  return {
    check_in: read(in_date, in_time, session?.check_in),
    check_out: out_time ? read(out_date, out_time, session?.check_out) : null,
  };
}

const LONGEST_SESSION = 48 * HOUR;

const reachOf = (session) => ({ ...spanOf(session), ...(isOpen(session) && { end: Infinity }) });

function checkSession(session, others, now) {
  const { check_in: start, check_out: end } = session;
  if (start > now) refuse('session-in-future', { field: 'in_time' });
  if (end > now) refuse('session-in-future', { field: 'out_time' });
  if (end !== null && end <= start) refuse('session-backwards', { field: 'out_time' });
  if (end - start > LONGEST_SESSION) refuse('session-too-long', { field: 'out_date' });
  if (
    others.some((other) => other.id !== session.id && overlaps(reachOf(other), reachOf(session)))
  ) {
    refuse('session-overlap', { field: 'in_time' });
  }
}

/** Puts a manager's `changes` on a session. It keeps its first times, and counts as reviewed. */
export function withCorrection(records, session, changes, { managerId, now }) {
  const isStored = records.sessions.some(({ id }) => id === session.id);
  const movesCheckOut = changes.check_out !== session.check_out;
  const corrected = {
    ...session,
    ...changes,
    ...(movesCheckOut && { auto_closed: false, doubtful_check_out: false }),
    corrected: true,
    original: session.corrected || !isStored ? (session.original ?? null) : timesOf(session),
    unreviewed_overtime: 0,
  };
  checkSession(corrected, records.sessions, now);
  return withRecord(records, 'sessions', accepted(corrected, managerId));
}
