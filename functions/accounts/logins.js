// A login is a Firebase Auth user. `logins/{uid}` names the one member record that it last joined.
import { companyDocs, serverDocs } from '../core/documents.js';
import { writeMember } from '../members/writeMember.js';

/** For `.catch()`: gives null on the one error that is an ordinary answer. */
export const nullOn = (code) => (error) => {
  if (error.code !== code) throw error;
  return null;
};

export const findLogin = (auth, email) =>
  auth.getUserByEmail(email).catch(nullOn('auth/user-not-found'));

export const memberRef = (db, { company_id, member_id }) =>
  companyDocs(db, company_id).members.doc(member_id);

/** Gives `{ claims, member }`, or null when no member record is tied to this login. */
export async function findMembership(txn, db, uid) {
  const [login] = await txn.read(serverDocs(db).login(uid));
  if (!login) return null;
  const { id, ...claims } = login;
  const [member] = await txn.read(memberRef(db, claims));
  return member.auth_user_id === uid ? { claims, member } : null;
}

export function tieLogin(txn, db, uid, claims, member) {
  txn.set(serverDocs(db).login(uid), claims);
  writeMember(txn, companyDocs(db, claims.company_id), { ...member, auth_user_id: uid });
}

/** Gives the login for `email` to the person who has just proved that they read its mail. */
export async function claimLogin(auth, existing, { email, password }) {
  const proven = { email, password, emailVerified: true };
  if (!existing) return auth.createUser(proven);

  const mayBeAStrangers = !existing.emailVerified && existing.providerData.length > 0;
  if (mayBeAStrangers) {
    await auth.deleteUser(existing.uid);
    return auth.createUser(proven);
  }
  await auth.updateUser(existing.uid, proven);
  await auth.revokeRefreshTokens(existing.uid);
  return auth.getUser(existing.uid);
}

/** ID tokens outlive a revocation by an hour, so the member's record turns the older ones away. */
export const endSignInsBefore = (txn, ref, seconds) =>
  txn.patch(ref, { tokens_valid_from: seconds, push_token: null });
