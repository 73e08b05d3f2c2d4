// What leave and correction requests share: pending, then approved, rejected or cancelled.
import { refuse } from '../domain/refusal.js';
import { requireImpartial } from '../members/managers.js';

export const pendingRequest = (member, now) => ({
  member_id: member.id,
  member_name: member.name,
  created_at: now,
  status: 'pending',
  manager_note: null,
  decided_by: null,
  decided_by_name: null,
  decided_at: null,
});

export const decisionBy = ({ caller, now }, { decision, note = null }) => ({
  status: decision,
  manager_note: note,
  decided_by: caller.id,
  decided_by_name: caller.name,
  decided_at: now,
});

/** Gives the request, or null if this very decision is already made. Of two, the second is told. */
export async function readUndecided(txn, context, ref) {
  const request = await txn.readExisting(ref);
  if (request.decided_by === context.caller.id && request.status === context.input.decision) {
    return null;
  }
  if (request.status === 'cancelled') refuse('request-cancelled');
  if (request.status !== 'pending') refuse('already-decided', { name: request.decided_by_name });
  await requireImpartial(txn, context, request.member_id);
  return request;
}

export async function readCancellable(txn, { caller }, ref) {
  const request = await txn.readExisting(ref);
  if (request.member_id !== caller.id) refuse('no-access');
  if (request.decided_by) refuse('already-decided', { name: request.decided_by_name });
  return request;
}
