import { randomBytes } from 'node:crypto';
import { kioskCopyOf, readOpenBranch } from '../company/branches.js';
import { managers } from '../core/access.js';
import { serverDocs } from '../core/documents.js';
import { inTransaction } from '../core/transaction.js';
import { idInput } from '../domain/inputs/common.js';
import { kioskInput } from '../domain/inputs/kiosks.js';
import { refuse } from '../domain/refusal.js';

export const saveKiosk = {
  access: managers,
  input: kioskInput,
  handle: inTransaction(async (txn, { company, db, docs, input: { id, ...details } }) => {
    const secretRef = serverDocs(db).kioskSecret(id);
    const [secret] = await txn.read(secretRef);
    if (secret && secret.company_id !== company.id) refuse('not-found');
    if (!secret) {
      txn.set(docs.kiosks.doc(id), { revoked: false, paired_at: null, last_seen: null });
      txn.set(secretRef, {
        company_id: company.id,
        secret: randomBytes(32).toString('base64url'),
        revoked: false,
        auth_user_id: null,
        pairing_id: null,
      });
    }
    const branch = await readOpenBranch(txn, docs, details.branch_id);
    txn.patch(docs.kiosks.doc(id), details);
    txn.patch(secretRef, { branch: kioskCopyOf(branch) });
  }),
};

export const revokeKiosk = {
  access: managers,
  input: idInput,
  handle: inTransaction(async (txn, { db, docs, input: { id } }) => {
    await txn.readExisting(docs.kiosks.doc(id));
    txn.patch(docs.kiosks.doc(id), { revoked: true });
    txn.patch(serverDocs(db).kioskSecret(id), { revoked: true, pairing_id: null });
  }),
};
