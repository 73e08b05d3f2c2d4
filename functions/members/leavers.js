import { tryToInvite } from '../accounts/invitations.js';
import { findMembership } from '../accounts/logins.js';
import { managers } from '../core/access.js';
import { forEachDue } from '../core/dueRecords.js';
import { inTransaction, transact } from '../core/transaction.js';
import { currentSpell, followedBy } from '../domain/employment.js';
import { leavingInput, rejoiningInput } from '../domain/inputs/members.js';
import { NO_LOGIN } from '../domain/members.js';
import { refuse } from '../domain/refusal.js';
import { dateAt } from '../domain/time.js';
import { storeMember } from './storeMember.js';

/** Holds at once, unless the last date is still to come. */
export const deactivateMember = {
  access: managers,
  input: leavingInput,
  handle: inTransaction(async (txn, context) => {
    const { company, docs, input, now } = context;
    const member = await txn.readExisting(docs.members.doc(input.id));
    const { joined } = currentSpell(member);
    if (input.left < joined) refuse('left-before-joining', { field: 'left' });
    await storeMember(txn, context, member, {
      ...member,
      spells: followedBy(member.spells.slice(0, -1), { joined, left: input.left }),
      active: member.active && input.left > dateAt(now, company.timezone),
    });
  }),
};

async function stillHoldsLogin(txn, { company, db }, member) {
  const membership = member.auth_user_id && (await findMembership(txn, db, member.auth_user_id));
  return membership?.claims.company_id === company.id && membership.member.id === member.id;
}

export const rehireMember = {
  access: managers,
  input: rejoiningInput,
  async handle(context) {
    const { docs, input } = context;
    const rehired = await transact(context, async (txn) => {
      const member = await txn.readExisting(docs.members.doc(input.id));
      if (member.active) return null;
      return storeMember(txn, context, member, {
        ...member,
        ...((await stillHoldsLogin(txn, context, member)) ? {} : NO_LOGIN),
        spells: followedBy(member.spells, { joined: input.joined, left: null }),
        active: true,
      });
    });
    const needsLogin = rehired?.auth_user_id === null;
    return { invitation: needsLogin ? await tryToInvite(context, rehired) : null };
  },
};

export const deactivateLeavers = (adapters) =>
  forEachDue(adapters, { collection: 'members', field: 'leaves_at' }, (txn, context, member) =>
    storeMember(txn, context, member, member),
  );
