import { isEqual, pick } from 'es-toolkit';
import { audit } from '../audit/audit.js';
import { withCorrection } from '../domain/corrections.js';
import { isEmployedOn } from '../domain/employment.js';
import { refuse } from '../domain/refusal.js';
import { newSession } from '../domain/sessions.js';
import { changeTimesheet } from '../timesheets/changeTimesheet.js';

/** The member's session with this id, or null if the id is still free. */
export async function readOwnSession(txn, docs, id, memberId) {
  const [session] = await txn.read(docs.sessions.doc(id));
  return session && session.member_id !== memberId ? refuse('id-taken') : session;
}

/** Gives a session, new or old, these times and this branch. Gives back `{ before, after }`. */
export async function applyTimes(txn, context, member, { id, ...changes }) {
  const { caller, company, docs, now } = context;
  const [branch] = await txn.read(docs.branches.doc(changes.branch_id));
  if (!branch) refuse('branch-unknown', { field: 'branch_id' });
  const stored = await readOwnSession(txn, docs, id, member.id);
  const around = [changes.check_in, changes.check_out, stored?.check_in].filter(Boolean);

  let before;
  const { sessions } = await changeTimesheet(
    txn,
    context,
    { memberId: member.id, around },
    (records) => {
      before = records.sessions.find((session) => session.id === id);
      if (before && isEqual(changes, pick(before, Object.keys(changes)))) return records;
      const session = before ?? newSession({ id, company });
      return withCorrection(records, session, changes, { managerId: caller.id, now });
    },
  );
  const after = sessions.find((session) => session.id === id);
  if (!isEmployedOn(member, after.date)) refuse('not-employed', { field: 'in_date' });
  return { before, after };
}

export function auditSession(txn, context, member, { before, after }, reason) {
  const kind = (!before && 'session_added') || (!after && 'session_voided') || 'session_edited';
  const [from, to] = [before, after].map((session) => (session ? { session } : null));
  return audit(txn, context, kind, { member, reason, before: from, after: to });
}
