import { notifyManagers } from '../members/managers.js';

const BEARS_ON_PAY = /^(session|leave|balance|pay|employment|adjustment)_/;

/**
 * Records who changed what, in the commit of the change. A manager who changes their own time or
 * pay is reported to the others.
 */
export async function audit(
  txn,
  context,
  kind,
  { member, before = null, after = null, reason = null },
) {
  const { caller, docs, now } = context;
  txn.set(docs.audit.doc(), {
    kind,
    at: now,
    actor_id: caller.id,
    actor_name: caller.name,
    member_id: member?.id ?? null,
    member_name: member?.name ?? null,
    before,
    after,
    reason,
  });
  if (caller.role === 'manager' && member?.id === caller.id && BEARS_ON_PAY.test(kind)) {
    await notifyManagers(txn, context, 'ownChange', { name: caller.name, member: caller.id });
  }
}
