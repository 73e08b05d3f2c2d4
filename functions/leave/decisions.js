import { pick } from 'es-toolkit';
import { audit } from '../audit/audit.js';
import { managers } from '../core/access.js';
import { onceOnly } from '../core/onceOnly.js';
import { decisionBy, readUndecided } from '../core/requests.js';
import { inTransaction } from '../core/transaction.js';
import { enteredLeaveInput, leaveDecisionInput, withdrawalInput } from '../domain/inputs/leave.js';
import { checkApproval } from '../domain/leaveChecks.js';
import { refuse } from '../domain/refusal.js';
import { requireImpartial } from '../members/managers.js';
import { notify } from '../notices/notify.js';
import { noticeValues, readLedger, storeRequest, withCountedDays } from './leaveStore.js';
import { draftRequest } from './requests.js';

const NOTICES = {
  approved: 'leaveApproved',
  rejected: 'leaveRejected',
  withdrawn: 'leaveWithdrawn',
};

async function settle(txn, context, member, request) {
  const outcome = request.withdrawn ? 'withdrawn' : request.status;
  const leave = pick(request, ['id', 'type_name', 'unit', 'from', 'to', 'start', 'end']);
  await storeRequest(txn, context, member, request);
  await audit(txn, context, `leave_${outcome}`, {
    member,
    [request.withdrawn ? 'before' : 'after']: { leave },
    reason: context.input.note ?? context.input.reason,
  });
  notify(txn, context, member, NOTICES[outcome], noticeValues(request));
}

async function approve(txn, context, member, request) {
  const { docs, input } = context;
  checkApproval(request, {
    member,
    type: await txn.readExisting(docs.leaveTypes.doc(request.type_id)),
    ledger: await readLedger(txn, docs, member.id),
    allowOverdraft: input.allow_overdraft,
  });
  const decided = decisionBy(context, { decision: 'approved', note: input.note });
  await settle(txn, context, member, { ...request, ...decided });
}

export const decideLeave = {
  access: managers,
  input: leaveDecisionInput,
  handle: inTransaction(async (txn, context) => {
    const { docs, input } = context;
    const request = await readUndecided(txn, context, docs.leaveRequests.doc(input.id));
    if (!request) return;
    const member = await txn.readExisting(docs.members.doc(request.member_id));
    if (input.decision === 'rejected') {
      await settle(txn, context, member, { ...request, ...decisionBy(context, input) });
      return;
    }
    // Counted once more against today's rota, and then fixed.
    const ticked = { ...request, ticks: input.ticks ?? request.ticks };
    await approve(txn, context, member, await withCountedDays(txn, context, member, ticked));
  }),
};

/** A manager's entry for someone, approved as it is made. */
export const enterLeave = {
  access: managers,
  input: enteredLeaveInput,
  handle: onceOnly(async (txn, context) => {
    const { docs, input } = context;
    const member = await txn.readExisting(docs.members.doc(input.member_id));
    await requireImpartial(txn, context, member.id);
    await approve(txn, context, member, await draftRequest(txn, context, member));
  }),
};

/** The status stays 'approved', since only a pending request can be cancelled. */
export const withdrawLeave = {
  access: managers,
  input: withdrawalInput,
  handle: inTransaction(async (txn, context) => {
    const { caller, docs, input, now } = context;
    const request = await txn.readExisting(docs.leaveRequests.doc(input.id));
    if (request.withdrawn) return;
    if (request.status !== 'approved') refuse('not-approved');
    const member = await txn.readExisting(docs.members.doc(request.member_id));
    const withdrawn = { by: caller.id, by_name: caller.name, at: now, note: input.note };
    await settle(txn, context, member, { ...request, withdrawn });
  }),
};
