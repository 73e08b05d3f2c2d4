import { refuse } from '../domain/refusal.js';
import { notify } from '../notices/notify.js';

/** The managers who can sign in, other than the caller. */
async function otherManagers(txn, { caller, docs }) {
  const managers = await txn.find(docs.members.where('role', '==', 'manager'));
  return managers.filter(
    ({ id, active, auth_user_id }) => active && auth_user_id && id !== caller.id,
  );
}

export async function notifyManagers(txn, context, kind, values) {
  for (const manager of await otherManagers(txn, context)) {
    notify(txn, context, manager, kind, values);
  }
}

/** Only a sole manager decides for themselves. */
export async function requireImpartial(txn, context, memberId) {
  if (memberId === context.caller.id && (await otherManagers(txn, context)).length > 0) {
    refuse('own-request');
  }
}
