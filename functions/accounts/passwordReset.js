import { anyone } from '../core/access.js';
import { transact } from '../core/transaction.js';
import { passwordByCodeInput, resetCodeInput } from '../domain/inputs/accounts.js';
import { SECOND } from '../domain/time.js';
import { claimLogin, endSignInsBefore, findLogin, findMembership, memberRef } from './logins.js';
import { issueCode, redeemCode, refuseCode, sendMail } from './mailedCodes.js';

export const sendResetCode = {
  access: anyone,
  input: resetCodeInput,
  // An address with no account gets the same steps, so neither reply nor timing gives it away.
  async handle(context) {
    const { email, language } = context.input;
    const code = await issueCode(context, { email, purpose: 'reset' });
    const kind = (await findLogin(context.auth, email)) ? 'reset' : 'noAccount';
    await sendMail(context, { to: email, language, kind, values: { code } });
  },
};

export const resetPassword = {
  access: anyone,
  input: passwordByCodeInput,
  async handle(context) {
    const { auth, db, input } = context;
    await redeemCode(context, { ...input, purpose: 'reset' });
    const existing = (await findLogin(auth, input.email)) ?? refuseCode();
    const login = await claimLogin(auth, existing, input);
    await transact(context, async (txn) => {
      const membership = await findMembership(txn, db, login.uid);
      const revokedAt = Date.parse(login.tokensValidAfterTime) / SECOND;
      if (membership) endSignInsBefore(txn, memberRef(db, membership.claims), revokedAt);
    });
  },
};
