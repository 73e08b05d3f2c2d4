// The codes for sign-up, invitation and password reset. One document holds an address's live codes
// and its counts for the day.
import { randomUUID } from 'node:crypto';
import { digest, serverDocs } from '../core/documents.js';
import { awaitOutside } from '../core/outsideWork.js';
import { matchInConstantTime, randomCode } from '../core/secrets.js';
import { transact } from '../core/transaction.js';
import { MAILED_CODE_LENGTH } from '../domain/inputs/accounts.js';
import { refuse } from '../domain/refusal.js';
import { dateAt, DAY, MINUTE } from '../domain/time.js';
import { describeMail } from '../localization/translate.js';

const LIFETIMES = { signUp: 15 * MINUTE, reset: 15 * MINUTE, invitation: 7 * DAY };
const TRIES_PER_CODE = 5;
const SENDS_PER_DAY = 10;
const FAILURES_PER_DAY = 20;

async function readLedger(txn, ref, now) {
  const [stored] = await txn.read(ref);
  const day = dateAt(now, 'UTC');
  const { sends, failures } = stored?.day === day ? stored : { sends: 0, failures: 0 };
  const isLive = (entry) => now < entry.expires_at && entry.tries < TRIES_PER_CODE;
  const codes = stored?.codes.filter(isLive) ?? [];
  return { day, sends, failures, codes, purge_at: new Date(now + LIFETIMES.invitation) };
}

/** Makes a code and voids the earlier one of that `purpose` and `scope`. */
export function issueCode(context, { email, purpose, scope = null, grant = {} }) {
  const { db, now } = context;
  const ref = serverDocs(db).mailedCodes(email);
  const code = randomCode('0123456789', MAILED_CODE_LENGTH);
  const salt = randomUUID();
  const entry = { purpose, scope, grant, salt, hash: digest(salt + code), tries: 0 };

  return transact(context, async (txn) => {
    const ledger = await readLedger(txn, ref, now);
    if (ledger.sends >= SENDS_PER_DAY) refuse('too-many-codes');
    const others = ledger.codes.filter((old) => old.purpose !== purpose || old.scope !== scope);
    const codes = [...others, { ...entry, expires_at: now + LIFETIMES[purpose] }];
    txn.set(ref, { ...ledger, sends: ledger.sends + 1, codes });
    return `${code.slice(0, 4)} ${code.slice(4)}`;
  });
}

/** Spends a code and gives its grant. If `check(txn, grant)` refuses, the code stays usable. */
export async function redeemCode(context, { email, purpose, code }, check) {
  const { db, now } = context;
  const ref = serverDocs(db).mailedCodes(email);
  const isMatch = (entry) =>
    entry.purpose === purpose && matchInConstantTime(entry.hash, digest(entry.salt + code));
  const tried = (entry) =>
    entry.purpose === purpose ? { ...entry, tries: entry.tries + 1 } : entry;

  const grant = await transact(context, async (txn) => {
    const ledger = await readLedger(txn, ref, now);
    if (ledger.failures >= FAILURES_PER_DAY) refuse('too-many-tries');
    const match = ledger.codes.find(isMatch);
    if (!match) {
      txn.set(ref, { ...ledger, failures: ledger.failures + 1, codes: ledger.codes.map(tried) });
      return null;
    }
    await check?.(txn, match.grant);
    txn.set(ref, { ...ledger, codes: ledger.codes.filter((entry) => entry !== match) });
    return match.grant;
  });
  // Refused out here, so that the failure is counted.
  return grant ?? refuseCode();
}

export const refuseCode = () => refuse('code-wrong', { field: 'code' });

export const sendMail = ({ mail }, { to, language, ...message }) =>
  awaitOutside('mail-failed', () => mail.send({ to, ...describeMail(message, language) }));
