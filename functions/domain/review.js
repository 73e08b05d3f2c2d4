import { groupBy, sumBy } from 'es-toolkit';
import { withFields } from './records.js';
import { isOpen } from './spans.js';

const FLAGS = ['auto_closed', 'doubtful_check_out', 'in_outside_m', 'out_outside_m'];

const flagsOf = (session) => FLAGS.filter((flag) => session[flag]);

/** An acceptance covers what is there now. A new flag, or more overtime, asks again. */
export const accepted = (session, managerId) => ({
  ...session,
  accepted: {
    by: managerId,
    flags: flagsOf(session),
    overtime: Math.max(session.unreviewed_overtime ?? 0, session.accepted?.overtime ?? 0),
  },
});

/** Gives a function that marks a session for review. A day's overtime marks its last closed one. */
export function reviewMarker(sessions) {
  const byDate = groupBy(sessions, (session) => session.date);
  return (session) => {
    const ofDate = byDate[session.date];
    const overtime = sumBy(ofDate, (one) => one.overtime_minutes);
    const hasLongOvertime =
      overtime > session.review_overtime_minutes &&
      session === ofDate.findLast((one) => !isOpen(one)) &&
      !ofDate.some((one) => one.accepted?.overtime >= overtime);
    const hasNewFlag = flagsOf(session).some((flag) => !session.accepted?.flags.includes(flag));
    return withFields(session, {
      needs_review: hasLongOvertime || hasNewFlag,
      unreviewed_overtime: hasLongOvertime ? overtime : 0,
    });
  };
}
