// Staff ask for a change to their time, or question a day, and a manager decides.
import { randomUUID } from 'node:crypto';
import { isEqual, pick } from 'es-toolkit';
import { managers, members } from '../core/access.js';
import { onceOnly } from '../core/onceOnly.js';
import { decisionBy, pendingRequest, readCancellable, readUndecided } from '../core/requests.js';
import { inTransaction, rehearse } from '../core/transaction.js';
import { monthOf } from '../domain/calendar.js';
import { instantsOf, timesOf } from '../domain/corrections.js';
import { idInput } from '../domain/inputs/common.js';
import {
  correctionDecisionInput,
  correctionInput,
  questionInput,
} from '../domain/inputs/corrections.js';
import { requireUnlocked } from '../domain/locks.js';
import { refuse } from '../domain/refusal.js';
import { dateAt } from '../domain/time.js';
import { findOutages } from '../kiosks/outages.js';
import { notifyManagers } from '../members/managers.js';
import { notify } from '../notices/notify.js';
import { accept } from './acceptSessions.js';
import { applyTimes, auditSession, readOwnSession } from './sessionChanges.js';

const changedTimes = ({ wanted, before }) =>
  Object.keys(wanted ?? {}).filter((time) => wanted[time] !== before?.[time]);

/** `wanted` holds the times asked for, and is null for a question. */
export async function fileRequest(
  txn,
  context,
  { date, session = null, wanted = null, branchId = null },
) {
  const { caller, docs, input, now } = context;
  requireUnlocked(await txn.readExisting(docs.company), [monthOf(date)], now);
  const times = { wanted, before: session && timesOf(session) };
  if (session) {
    // A newer request about a session takes the place of an older one.
    const ofSession = docs.corrections.where('session_id', '==', session.id);
    for (const older of await txn.find(ofSession.where('status', '==', 'pending'))) {
      txn.patch(docs.corrections.doc(older.id), { status: 'cancelled' });
    }
  }
  txn.set(docs.corrections.doc(input.id), {
    ...pendingRequest(caller, now),
    ...times,
    date,
    session_id: session?.id ?? null,
    branch_id: branchId,
    reason: input.reason,
    outages: await findOutages(
      txn,
      context,
      branchId,
      changedTimes(times).map((time) => wanted[time]),
    ),
  });
  await notifyManagers(txn, context, 'correctionRequested', {
    id: input.id,
    date,
    name: caller.name,
  });
}

export const requestCorrection = {
  access: members,
  input: correctionInput,
  handle: onceOnly(async (txn, context) => {
    const { caller, company, docs, input } = context;
    const { branch_id, session_id } = input;
    const session =
      session_id &&
      ((await readOwnSession(txn, docs, session_id, caller.id)) ?? refuse('not-found'));
    const wanted = instantsOf(input, session, company.timezone);

    // Tried out first, so that what could never be approved is refused now.
    const changes = { id: session_id ?? randomUUID(), branch_id, ...wanted };
    const { after } = await rehearse(context, (trial) =>
      applyTimes(trial, context, caller, changes),
    );
    await fileRequest(txn, context, {
      date: (session ?? after).date,
      session,
      wanted,
      branchId: branch_id,
    });
  }),
};

export const questionDay = {
  access: members,
  input: questionInput,
  handle: onceOnly((txn, context) => {
    const { company, input, now } = context;
    if (input.date > dateAt(now, company.timezone)) refuse('session-in-future');
    return fileRequest(txn, context, { date: input.date });
  }),
};

export const cancelCorrection = {
  access: members,
  input: idInput,
  handle: inTransaction(async (txn, context) => {
    const ref = context.docs.corrections.doc(context.input.id);
    await readCancellable(txn, context, ref);
    txn.patch(ref, { status: 'cancelled' });
  }),
};

/** Sets only the times that were asked to change, so a check-out scanned since then stands. */
async function grant(txn, context, member, request) {
  const { session_id, branch_id, wanted } = request;
  const session = session_id && (await txn.readExisting(context.docs.sessions.doc(session_id)));
  const times = { ...(session && timesOf(session)), ...pick(wanted, changedTimes(request)) };
  const change = await applyTimes(txn, context, member, {
    id: session_id ?? randomUUID(),
    branch_id,
    ...times,
  });
  if (isEqual(change.before, change.after)) await accept(txn, context, [session]);
  else await auditSession(txn, context, member, change, request.reason);
}

export const decideCorrection = {
  access: managers,
  input: correctionDecisionInput,
  handle: inTransaction(async (txn, context) => {
    const { docs, input } = context;
    const ref = docs.corrections.doc(input.id);
    const request = await readUndecided(txn, context, ref);
    if (!request) return;
    const member = await txn.readExisting(docs.members.doc(request.member_id));
    const isApproved = input.decision === 'approved';
    if (isApproved && request.wanted) await grant(txn, context, member, request);
    txn.patch(ref, decisionBy(context, input));
    notify(
      txn,
      context,
      member,
      isApproved ? 'correctionApproved' : 'correctionRejected',
      pick(request, ['id', 'date']),
    );
  }),
};
