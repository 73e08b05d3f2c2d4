import { chunk, limitAsync } from 'es-toolkit';
import { error as logError } from 'firebase-functions/logger';
import { allEnded } from './allEnded.js';
import { companyDocs } from './documents.js';
import { transact } from './transaction.js';

const PAGE_SIZE = 1000;
const RECORDS_PER_COMMIT = 25;
const COMMITS_AT_ONCE = 4;

/**
 * Runs `work(txn, context, record)` for each record whose `field` has come due, in the caller's
 * company or, for a job, in all. Several share a commit. If that fails, each gets its own, so a bad
 * record holds up no other. It stays due, and its error is thrown at the end.
 */
export async function forEachDue(adapters, { collection, field }, work) {
  const { db, now } = adapters;
  const errors = [];

  async function workOn(txn, { ref }) {
    const context = { ...adapters, docs: companyDocs(db, ref.parent.parent.id) };
    const [record] = await txn.read(ref, context.docs.company);
    // Another run may have got there first.
    if ((record?.[field] ?? Infinity) <= now) await work(txn, context, record);
  }
  const commit = (group) =>
    transact(adapters, (txn) => allEnded(group.map((one) => workOn(txn, one))));
  const commitAlone = (one) =>
    commit([one]).catch((error) => {
      logError(`Could not process ${one.ref.path}`, error);
      errors.push(error);
    });
  const handle = limitAsync(
    (group) => commit(group).catch(() => Promise.all(group.map(commitAlone))),
    COMMITS_AT_ONCE,
  );

  const records = adapters.docs?.[collection] ?? db.collectionGroup(collection);
  const due = records.where(field, '<=', now).orderBy(field).select(field);
  let query = due;
  while (query) {
    const { docs: page } = await query.limit(PAGE_SIZE).get();
    await Promise.all(chunk(page, RECORDS_PER_COMMIT).map((group) => handle(group)));
    query = page.length === PAGE_SIZE ? due.startAfter(page.at(-1)) : null;
  }
  if (errors.length > 0) throw errors[0];
}
