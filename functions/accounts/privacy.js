import { omit, pick } from 'es-toolkit';
import { admit, members, people } from '../core/access.js';
import { companyDocs, findAll, readAll, serverDocs } from '../core/documents.js';
import { inTransaction, transact } from '../core/transaction.js';
import { loginDeletionInput } from '../domain/inputs/accounts.js';
import { noInput } from '../domain/inputs/common.js';
import { NO_LOGIN } from '../domain/members.js';
import { refuse } from '../domain/refusal.js';
import { storeMember } from '../members/storeMember.js';
import { endSignInsBefore, findMembership, nullOn } from './logins.js';

const FRESH_SIGN_IN_SECONDS = 300;

const OWN_RECORDS = [
  'attachments',
  'audit',
  'corrections',
  'leaveRequests',
  'notices',
  'payAdjustments',
  'payrollRows',
  'sessions',
  'shifts',
  'ticketMessages',
  'tickets',
];

/** For what someone who finds an unlocked phone must not do. The app asks for the password first. */
function requireFreshSignIn({ iat, auth_time }) {
  if (iat - auth_time > FRESH_SIGN_IN_SECONDS) refuse('password-needed');
}

export const exportMyData = {
  access: members,
  input: noInput,
  async handle({ caller, company, db, docs }) {
    const ownOf = async (name) => {
      const records = await findAll(docs[name].where('member_id', '==', caller.id));
      return [name, records.map((record) => omit(record, ['purge_at']))];
    };
    const [[leaveLedger, readMarkers], ...lists] = await Promise.all([
      readAll(db, docs.leaveLedgers.doc(caller.id), docs.readMarkers.doc(caller.id)),
      ...OWN_RECORDS.map(ownOf),
    ]);
    const employer = pick(company, ['name', 'timezone', 'currency']);
    return {
      company: employer,
      member: caller,
      leaveLedger,
      readMarkers,
      ...Object.fromEntries(lists),
    };
  },
};

/** The app calls this after a change of password. */
export const endOtherSignIns = {
  access: members,
  input: noInput,
  handle: inTransaction((txn, { caller, docs, token }) => {
    requireFreshSignIn(token);
    endSignInsBefore(txn, docs.members.doc(caller.id), token.auth_time);
  }),
};

/** The company keeps the member's record, and can invite them again. */
export const deleteMyLogin = {
  access: people,
  input: loginDeletionInput,
  async handle(context) {
    const { auth, db, input, token } = context;
    if (input.email !== token.email) refuse('not-found');
    requireFreshSignIn(token);
    await transact(context, async (txn) => {
      const { claims, member } = (await findMembership(txn, db, token.uid)) ?? {};
      txn.delete(serverDocs(db).login(token.uid));
      if (!member) return;
      if (member.active) admit(member, token);
      const inCompany = { ...context, docs: companyDocs(db, claims.company_id) };
      await storeMember(txn, inCompany, member, { ...member, ...NO_LOGIN });
    });
    await auth.deleteUser(token.uid).catch(nullOn('auth/user-not-found'));
  },
};
