import { tryToInvite } from '../accounts/invitations.js';
import { readOpenBranch } from '../company/branches.js';
import { managers } from '../core/access.js';
import { inTransaction, transact } from '../core/transaction.js';
import { followedBy, inDateOrder } from '../domain/employment.js';
import { idInput } from '../domain/inputs/common.js';
import { memberInput } from '../domain/inputs/members.js';
import { newMember, NO_DEVICE, NO_LOGIN } from '../domain/members.js';
import { refuse } from '../domain/refusal.js';
import { storeMember } from './storeMember.js';

function edited(member, { joined, left, ...details }) {
  if (!member.active && left === null) refuse('left-needed', { field: 'left' });
  return {
    ...member,
    ...details,
    spells: followedBy(member.spells.slice(0, -1), { joined, left }),
    ...(details.device_lock ? {} : NO_DEVICE),
    // A new address has to be proved by its owner.
    ...(details.email === member.email ? {} : NO_LOGIN),
  };
}

export const saveMember = {
  access: managers,
  input: memberInput,
  async handle(context) {
    const { caller, docs } = context;
    const { reason, ...details } = { ...context.input, pay: inDateOrder(context.input.pay) };

    const { member, hasNewAddress } = await transact(context, async (txn) => {
      const [before] = await txn.read(docs.members.doc(details.id));
      const isNew = (field) => details[field] !== null && details[field] !== before?.[field];
      if (isNew('branch_id')) await readOpenBranch(txn, docs, details.branch_id);
      if (isNew('email') && (await txn.exists(docs.members.where('email', '==', details.email)))) {
        refuse('email-taken', { field: 'email' });
      }
      const after = before
        ? edited(before, details)
        : newMember({ ...details, language: caller.language });
      return {
        member: await storeMember(txn, context, before, after),
        hasNewAddress: isNew('email'),
      };
    });
    return {
      invitation: hasNewAddress && member.active ? await tryToInvite(context, member) : null,
    };
  },
};

export const resetDevice = {
  access: managers,
  input: idInput,
  handle: inTransaction(async (txn, context) => {
    const member = await txn.readExisting(context.docs.members.doc(context.input.id));
    await storeMember(txn, context, member, { ...member, ...NO_DEVICE });
  }),
};
