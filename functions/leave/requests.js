import { claimAttachments } from '../attachments/attachments.js';
import { members, requireOwnerOrManager } from '../core/access.js';
import { onceOnly } from '../core/onceOnly.js';
import { pendingRequest, readCancellable } from '../core/requests.js';
import { inTransaction, rehearse } from '../core/transaction.js';
import { idInput } from '../domain/inputs/common.js';
import { leavePlanInput, leaveRequestInput } from '../domain/inputs/leave.js';
import { leavePeriod } from '../domain/leave.js';
import { checkRequest } from '../domain/leaveChecks.js';
import { refuse } from '../domain/refusal.js';
import { notifyManagers } from '../members/managers.js';
import { noticeValues, readLedger, readPlan, storeRequest, withCountedDays } from './leaveStore.js';

/** Makes a pending request from the input, and checks it. It keeps whether its type was paid. */
export async function draftRequest(txn, context, member) {
  const { docs, input, now } = context;
  const [company, type] = await txn.read(docs.company, docs.leaveTypes.doc(input.type_id));
  if (!type || type.retired) refuse('not-found', { field: 'type_id' });

  const ref = docs.leaveRequests.doc(input.id);
  const request = await withCountedDays(txn, context, member, {
    ...pendingRequest(member, now),
    ...leavePeriod(input, company.timezone),
    id: input.id,
    branch_id: member.branch_id,
    type_id: type.id,
    type_name: type.name,
    paid: type.paid,
    reason: input.reason,
    ticks: input.ticks,
    attachments: await claimAttachments(txn, context, input.attachment_ids, ref, member),
    withdrawn: null,
  });
  checkRequest(request, { type, member, ledger: await readLedger(txn, docs, member.id) });
  return request;
}

export const requestLeave = {
  access: members,
  input: leaveRequestInput,
  handle: onceOnly(async (txn, context) => {
    const { caller } = context;
    const request = await draftRequest(txn, context, caller);
    await storeRequest(txn, context, caller, request);
    await notifyManagers(txn, context, 'leaveRequested', noticeValues(request));
  }),
};

export const cancelLeave = {
  access: members,
  input: idInput,
  handle: inTransaction(async (txn, context) => {
    const request = await readCancellable(
      txn,
      context,
      context.docs.leaveRequests.doc(context.input.id),
    );
    await storeRequest(txn, context, context.caller, { ...request, status: 'cancelled' });
  }),
};

export const getLeavePlan = {
  access: members,
  input: leavePlanInput,
  handle(context) {
    const { caller, input } = context;
    requireOwnerOrManager(caller, input.member_id);
    return rehearse(context, (txn) => readPlan(txn, context, input.member_id, input));
  },
};
