// Who may call. Each check refuses, or gives what it learned about the caller to the handler.
import { refuse } from '../domain/refusal.js';
import { companyDocs, readAll } from './documents.js';

export const anyone = () => ({});

export function people({ token }) {
  if (!token) refuse('signed-out');
  if (!token.email || token.kiosk_id) refuse('no-access');
  return {};
}

export function kiosks({ token, db }) {
  if (!token) refuse('signed-out');
  if (!token.kiosk_id) refuse('no-access');
  return { docs: companyDocs(db, token.kiosk_company_id) };
}

/** For a handler that reads the caller's record along with its own, and then calls `admit`. */
export function claimedMembers({ token, db }) {
  people({ token });
  if (!token.member_id) refuse('no-access');
  return { docs: companyDocs(db, token.company_id) };
}

/** Claims stay stale for an hour, so they only locate the record. `firestore.rules` agrees. */
export function admit(member, token) {
  if (!member?.active || member.auth_user_id !== token.uid) refuse('no-access');
  if (token.auth_time < member.tokens_valid_from) refuse('signed-out');
}

export async function members({ token, db }) {
  const { docs } = claimedMembers({ token, db });
  const [company, caller] = await readAll(db, docs.company, docs.members.doc(token.member_id));
  admit(caller, token);
  return { docs, company, caller };
}

export async function managers(context) {
  const found = await members(context);
  return found.caller.role === 'manager' ? found : refuse('no-access');
}

export function requireOwnerOrManager(caller, ownerId) {
  if (caller.id !== ownerId && caller.role !== 'manager') refuse('no-access');
}
