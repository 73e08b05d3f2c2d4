import { limitAsync } from 'es-toolkit';
import { error as logError } from 'firebase-functions/logger';
import { companyDocs } from './documents.js';
import { transact } from './transaction.js';

const PAGE_SIZE = 500;
const AT_ONCE = 20;

/**
 * Runs `work(txn, context, record)` for each record whose `field` has come due, in the caller's
 * company or, for a job, in all. Each has its own transaction, so one that fails holds up no other
 * and is tried again next time.
 */
export async function forEachDue(adapters, { collection, field }, work) {
  const { db, now } = adapters;
  const handle = limitAsync(async ({ ref }) => {
    const context = { ...adapters, docs: companyDocs(db, ref.parent.parent.id) };
    await transact(context, async (txn) => {
      const [record] = await txn.read(ref, context.docs.company);
      // Another run may have got there first.
      if ((record?.[field] ?? Infinity) <= now) await work(txn, context, record);
    }).catch((error) => logError(`Could not process ${ref.path}`, error));
  }, AT_ONCE);

  const records = adapters.docs?.[collection] ?? db.collectionGroup(collection);
  const due = records.where(field, '<=', now).orderBy(field).select(field);
  let query = due;
  while (query) {
    const { docs: page } = await query.limit(PAGE_SIZE).get();
    await Promise.all(page.map((snapshot) => handle(snapshot)));
    query = page.length === PAGE_SIZE ? due.startAfter(page.at(-1)) : null;
  }
}
