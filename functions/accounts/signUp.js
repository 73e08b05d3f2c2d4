import { people } from '../core/access.js';
import { confirmationInput, signUpCodeInput } from '../domain/inputs/accounts.js';
import { findLogin } from './logins.js';
import { issueCode, redeemCode, refuseCode, sendMail } from './mailedCodes.js';

export const sendSignUpCode = {
  access: people,
  input: signUpCodeInput,
  async handle(context) {
    const { email, uid } = context.token;
    const code = await issueCode(context, { email, purpose: 'signUp', grant: { uid } });
    const { language } = context.input;
    await sendMail(context, { to: email, language, kind: 'signUp', values: { code } });
  },
};

export const confirmSignUp = {
  access: people,
  input: confirmationInput,
  async handle(context) {
    const { auth, input, token } = context;
    const { email, uid } = token;
    // The token may be older than a change of address.
    const login = await findLogin(auth, email);
    if (login?.uid !== uid) refuseCode();
    if (login.emailVerified) return;

    await redeemCode(context, { email, purpose: 'signUp', code: input.code }, (_, grant) => {
      if (grant.uid !== uid) refuseCode();
    });
    await auth.updateUser(uid, { email, emailVerified: true });
  },
};
