import { randomUUID } from 'node:crypto';
import { anyone, managers } from '../core/access.js';
import { companyDocs, serverDocs } from '../core/documents.js';
import { randomCode } from '../core/secrets.js';
import { inTransaction, transact } from '../core/transaction.js';
import { idInput } from '../domain/inputs/common.js';
import { PAIRING_CODE_LENGTH, pairingInput } from '../domain/inputs/kiosks.js';
import { refuse } from '../domain/refusal.js';
import { MINUTE } from '../domain/time.js';

// No 0, O, 1, I or L, which people mix up.
const ALPHABET = '23456789ABCDEFGHJKMNPQRSTUVWXYZ';
const LIFETIME = 10 * MINUTE;
const GUESSES_PER_LIFETIME = 10;

const lastingFrom = (now) => ({ expires_at: now + LIFETIME, purge_at: new Date(now + LIFETIME) });

/** A new code voids the kiosk's earlier one. */
export const issuePairingCode = {
  access: managers,
  input: idInput,
  handle: inTransaction(async (txn, { db, docs, input: { id }, now }) => {
    const kiosk = await txn.readExisting(docs.kiosks.doc(id));
    if (kiosk.revoked) refuse('kiosk-revoked');
    const code = randomCode(ALPHABET, PAIRING_CODE_LENGTH);
    const codeRef = serverDocs(db).pairingCode(code);
    txn.set(codeRef, { kiosk_id: id, ...lastingFrom(now) });
    txn.patch(serverDocs(db).kioskSecret(id), { pairing_id: codeRef.id });
    return { code, issued_at: now, expires_at: now + LIFETIME };
  }),
};

async function findKiosk(txn, { db, input, now }) {
  const [pairing] = await txn.read(serverDocs(db).pairingCode(input.code));
  if (!pairing || pairing.expires_at <= now) return null;
  const [kiosk] = await txn.read(serverDocs(db).kioskSecret(pairing.kiosk_id));
  return kiosk.pairing_id === pairing.id ? kiosk : null;
}

/** Each pairing gets a login of its own, which shuts out the tablet that was paired before. */
function pair(txn, { auth, db, now }, kiosk) {
  const uid = `kiosk-${randomUUID()}`;
  txn.patch(serverDocs(db).kioskSecret(kiosk.id), { auth_user_id: uid, pairing_id: null });
  txn.patch(companyDocs(db, kiosk.company_id).kiosks.doc(kiosk.id), { paired_at: now });
  return auth.createCustomToken(uid, { kiosk_id: kiosk.id, kiosk_company_id: kiosk.company_id });
}

export const pairKiosk = {
  access: anyone,
  input: pairingInput,
  async handle(context) {
    const { address, db, now } = context;
    const guessesRef = serverDocs(db).pairingGuesses(address);
    const token = await transact(context, async (txn) => {
      const [stored] = await txn.read(guessesRef);
      const guesses = stored?.expires_at > now ? stored : { wrong: 0, ...lastingFrom(now) };
      if (guesses.wrong >= GUESSES_PER_LIFETIME) refuse('too-many-guesses');

      const kiosk = await findKiosk(txn, context);
      if (kiosk) return pair(txn, context, kiosk);
      txn.set(guessesRef, { ...guesses, wrong: guesses.wrong + 1 });
      return null;
    });
    // Refused out here, so that the guess is counted.
    return token ? { token } : refuse('pairing-code-wrong', { field: 'code' });
  },
};
