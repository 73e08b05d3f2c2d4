import { groupBy, sumBy, uniqBy } from 'es-toolkit';
import { monthOf } from './calendar.js';
import { isOpen } from './spans.js';

const FLAGS = ['auto_closed', 'doubtful_check_out', 'in_outside_m', 'out_outside_m'];

const flagsOf = (session) => FLAGS.filter((flag) => session[flag]);

export const unacceptedFlags = (session) =>
  flagsOf(session).filter((flag) => !session.accepted?.flags.includes(flag));

/** An acceptance covers what is there now. A new flag, or more overtime, asks again. */
export const accepted = (session, managerId) => ({
  ...session,
  accepted: {
    by: managerId,
    flags: flagsOf(session),
    overtime: Math.max(session.unreviewed_overtime ?? 0, session.accepted?.overtime ?? 0),
  },
});

/**
 * Adds the fields that the review queue asks for. A day's overtime is noted on its last closed
 * session, and compared with the company's threshold only when asked, so that can change freely.
 */
export function reviewMarker(sessions) {
  const byDate = groupBy(sessions, (session) => session.date);
  return (session) => {
    const ofDate = byDate[session.date];
    const overtime = sumBy(ofDate, (one) => one.overtime_minutes);
    const carriesIt =
      session === ofDate.findLast((one) => !isOpen(one)) &&
      !ofDate.some((one) => one.accepted?.overtime >= overtime);
    return {
      ...session,
      flagged: unacceptedFlags(session).length > 0,
      unreviewed_overtime: carriesIt ? overtime : 0,
    };
  };
}

/** Each marked session once. A lowered threshold can mark those of a locked month, which are done. */
export const reviewQueue = (marked, company) =>
  uniqBy(marked, ({ id }) => id).filter(
    ({ date }) => !company.locked_months.includes(monthOf(date)),
  );
