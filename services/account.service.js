import { refuse } from '@tallydoor/functions/domain/refusal';
import {
  createUserWithEmailAndPassword,
  EmailAuthProvider,
  onIdTokenChanged,
  reauthenticateWithCredential,
  signInWithCustomToken,
  signInWithEmailAndPassword,
  signOut,
  updatePassword,
} from 'firebase/auth';

const REFUSALS = {
  'auth/email-already-in-use': 'email-in-use',
  'auth/invalid-credential': 'sign-in-wrong',
  'auth/invalid-email': 'sign-in-wrong',
  'auth/user-not-found': 'sign-in-wrong',
  'auth/wrong-password': 'sign-in-wrong',
  'auth/network-request-failed': 'offline',
  'auth/password-does-not-meet-requirements': 'password-weak',
  'auth/too-many-requests': 'too-many-guesses',
  'auth/invalid-refresh-token': 'signed-out',
  'auth/invalid-user-token': 'signed-out',
  'auth/user-disabled': 'signed-out',
  'auth/user-token-expired': 'signed-out',
};

function accountOf({ uid, email }, claims) {
  const { email_verified, company_id, member_id, kiosk_id } = claims;
  return {
    uid,
    email,
    isConfirmed: email_verified === true,
    isKiosk: Boolean(kiosk_id),
    companyId: company_id ?? null,
    memberId: member_id ?? null,
  };
}

export function createAccountService(auth) {
  async function explain(error) {
    const code = REFUSALS[error.code];
    if (!code) throw error;
    if (code === 'signed-out') await signOut(auth);
    refuse(code);
  }

  async function refreshToken({ force }) {
    await auth.authStateReady();
    return auth.currentUser?.getIdToken(force).catch(explain);
  }

  const provePassword = (password) =>
    reauthenticateWithCredential(
      auth.currentUser,
      EmailAuthProvider.credential(auth.currentUser.email, password),
    ).catch((error) =>
      REFUSALS[error.code] === 'sign-in-wrong'
        ? refuse('password-wrong', { field: 'current' })
        : explain(error),
    );

  return {
    provePassword,
    changePassword: (password) => updatePassword(auth.currentUser, password).catch(explain),
    signIn: ({ email, password }) =>
      signInWithEmailAndPassword(auth, email, password).catch(explain),
    signUp: ({ email, password }) =>
      createUserWithEmailAndPassword(auth, email, password).catch(explain),
    signInAsKiosk: (token) => signInWithCustomToken(auth, token).catch(explain),
    signOut: () => signOut(auth),
    refreshToken,
    watchAccount: (onAccount) =>
      onIdTokenChanged(auth, async (user) => {
        // Offline, an old token cannot be renewed, and the stored account stands.
        const token = await user
          ?.getIdTokenResult()
          .catch(explain)
          .catch(() => null);
        if (user !== auth.currentUser) return;
        if (!user || token) onAccount(user && accountOf(user, token.claims));
      }),
  };
}
