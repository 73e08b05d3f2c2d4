import { pick } from 'es-toolkit';
import { managers } from '../core/access.js';
import { serverDocs } from '../core/documents.js';
import { inTransaction } from '../core/transaction.js';
import { idInput } from '../domain/inputs/common.js';
import { branchInput } from '../domain/inputs/company.js';
import { refuse } from '../domain/refusal.js';
import { foldText } from '../domain/text.js';

/** What a kiosk's secret document repeats of its branch, so that a scan need not read both. */
export const kioskCopyOf = (branch) => pick(branch, ['id', 'name', 'lat', 'lng', 'radius_m']);

export async function readOpenBranch(txn, docs, id) {
  const [branch] = await txn.read(docs.branches.doc(id));
  return branch && !branch.closed ? branch : refuse('branch-unknown', { field: 'branch_id' });
}

const kiosksAt = (docs, branchId) =>
  docs.kiosks.where('branch_id', '==', branchId).where('revoked', '==', false);

export const saveBranch = {
  access: managers,
  input: branchInput,
  handle: inTransaction(async (txn, { db, docs, input: branch }) => {
    const open = await txn.find(docs.branches.where('closed', '==', false));
    if (open.some(({ id, name }) => id !== branch.id && foldText(name) === foldText(branch.name))) {
      refuse('name-taken', { field: 'name' });
    }
    txn.set(docs.branches.doc(branch.id), { ...branch, closed: false });
    for (const kiosk of await txn.find(kiosksAt(docs, branch.id))) {
      txn.patch(serverDocs(db).kioskSecret(kiosk.id), { branch: kioskCopyOf(branch) });
    }
  }),
};

/** A closed branch leaves the lists, and keeps its name for the records made there. */
export const closeBranch = {
  access: managers,
  input: idInput,
  handle: inTransaction(async (txn, { docs, input: { id } }) => {
    await txn.readExisting(docs.branches.doc(id));
    const staff = docs.members.where('branch_id', '==', id).where('active', '==', true);
    if ((await txn.exists(staff)) || (await txn.exists(kiosksAt(docs, id)))) {
      refuse('branch-in-use');
    }
    txn.patch(docs.branches.doc(id), { closed: true });
  }),
};
