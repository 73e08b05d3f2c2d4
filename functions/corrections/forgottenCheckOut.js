import { randomUUID } from 'node:crypto';
import { members } from '../core/access.js';
import { onceOnly } from '../core/onceOnly.js';
import { timesOf } from '../domain/corrections.js';
import { autoClosed } from '../domain/hours/autoClose.js';
import { forgottenInput } from '../domain/inputs/corrections.js';
import { withRecord } from '../domain/records.js';
import { refuse } from '../domain/refusal.js';
import { newSession, NO_CHECK_OUT_SCAN } from '../domain/sessions.js';
import { changeTimesheet } from '../timesheets/changeTimesheet.js';
import { fileRequest } from './requests.js';
import { auditSession } from './sessionChanges.js';

const arrivalFrom = (session, company) =>
  newSession({
    id: randomUUID(),
    company,
    time: session.check_out,
    branchId: session.out_branch_id,
    deviceId: session.device_id,
    place: { lat: session.out_lat, lng: session.out_lng, outside_m: session.out_outside_m },
  });

/**
 * Turns the member's last scan, a doubtful check-out, into a check-in. The earlier session closes
 * as a forgotten one does, and a manager is asked about it.
 */
export const reportForgottenCheckOut = {
  access: members,
  input: forgottenInput,
  handle: onceOnly(async (txn, context) => {
    const { caller, company, input, now } = context;
    let before;
    const { sessions } = await changeTimesheet(
      txn,
      context,
      { memberId: caller.id, around: [now] },
      (records) => {
        before = records.sessions.at(-1);
        if (before?.id !== input.session_id || !before.doubtful_check_out) refuse('not-doubtful');
        const closed = autoClosed(before, records);
        if (closed.check_out > before.check_out) refuse('not-doubtful');
        const earlier = { ...closed, ...NO_CHECK_OUT_SCAN };
        return withRecord(
          withRecord(records, 'sessions', earlier),
          'sessions',
          arrivalFrom(before, company),
        );
      },
    );

    const session = sessions.find(({ id }) => id === before.id);
    await auditSession(txn, context, caller, { before, after: session }, input.reason);
    await fileRequest(txn, context, {
      date: session.date,
      session,
      wanted: timesOf(session),
      branchId: session.branch_id,
    });
  }),
};
