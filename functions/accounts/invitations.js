import { limitAsync, uniq } from 'es-toolkit';
import { anyone, managers } from '../core/access.js';
import { readAll } from '../core/documents.js';
import { transact } from '../core/transaction.js';
import { passwordByCodeInput } from '../domain/inputs/accounts.js';
import { idInput } from '../domain/inputs/common.js';
import { invitationsInput } from '../domain/inputs/staffImport.js';
import { awaitsLogin, isUninvited } from '../domain/members.js';
import { PATIENCE } from '../domain/patience.js';
import { codeOfRefusal, refuse } from '../domain/refusal.js';
import { writeMember } from '../members/writeMember.js';
import { claimLogin, findLogin, findMembership, memberRef, nullOn, tieLogin } from './logins.js';
import { issueCode, redeemCode, refuseCode, sendMail } from './mailedCodes.js';

// Mail servers allow few connections from one sender.
const MAILS_AT_ONCE = 3;

async function invite(context, { id, name, email, language }) {
  const { appUrl, auth, caller, company, docs, now } = context;
  // With no password, this login only keeps a stranger from opening one under the address.
  await auth.createUser({ email }).catch(nullOn('auth/email-already-exists'));
  const grant = { company_id: company.id, member_id: id };
  const code = await issueCode(context, { email, purpose: 'invitation', scope: company.id, grant });
  const link = `${appUrl()}/accept-invitation?${new URLSearchParams({ email })}`;
  const values = { name, code, link, company: company.name, manager: caller.name };
  await sendMail(context, { to: email, language, kind: 'invitation', values });
  await transact(context, async (txn) => {
    const member = await txn.readExisting(docs.members.doc(id));
    writeMember(txn, docs, { ...member, invited_at: now });
  });
}

/** For a member who is already saved: gives 'sent', or the code of what went wrong. */
export const tryToInvite = (context, member) =>
  invite(context, member).then(() => 'sent', codeOfRefusal);

/** Invites those who never have been, so sending it again mails only the ones that failed. */
export const inviteMembers = {
  access: managers,
  input: invitationsInput,
  patience: PATIENCE.long,
  async handle(context) {
    const { db, docs, input } = context;
    const found = await readAll(db, ...uniq(input.member_ids).map((id) => docs.members.doc(id)));
    if (found.includes(null)) refuse('not-found');
    const send = limitAsync((member) => tryToInvite(context, member), MAILS_AT_ONCE);
    return { results: await Promise.all(found.filter(isUninvited).map((member) => send(member))) };
  },
};

export const resendInvitation = {
  access: managers,
  input: idInput,
  async handle(context) {
    const [member] = await readAll(context.db, context.docs.members.doc(context.input.id));
    if (!member) refuse('not-found');
    if (!awaitsLogin(member)) refuse('nothing-to-invite');
    await invite(context, member);
  },
};

export const acceptInvitation = {
  access: anyone,
  input: passwordByCodeInput,
  async handle(context) {
    const { auth, db, input } = context;
    const existing = await findLogin(auth, input.email);
    const checkStillOpen = async (txn, claims) => {
      const member = await txn.readExisting(memberRef(db, claims));
      if (!awaitsLogin(member) || member.email !== input.email) refuseCode();
      const elsewhere = existing && (await findMembership(txn, db, existing.uid));
      if (elsewhere?.member.active) refuse('member-elsewhere');
      return member;
    };

    const claims = await redeemCode(context, { ...input, purpose: 'invitation' }, checkStillOpen);
    const { uid } = await claimLogin(auth, existing, input);
    await transact(context, async (txn) =>
      tieLogin(txn, db, uid, claims, await checkStillOpen(txn, claims)),
    );
    await auth.setCustomUserClaims(uid, claims);
  },
};
