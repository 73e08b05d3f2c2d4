import { chunk, limitAsync, uniq } from 'es-toolkit';
import { allEnded } from '../core/allEnded.js';
import { readAll } from '../core/documents.js';
import { rehearse, transact } from '../core/transaction.js';
import { refuse } from '../domain/refusal.js';
import { timesheetReads } from './changeTimesheet.js';

const RECORDS_PER_COMMIT = 500;
const MOST_MEMBERS_PER_COMMIT = 25;
const COMMITS_AT_ONCE = 8;

/**
 * Runs `work(txn, member)` for many members, several to a commit, and gives the results in order.
 * Each member is changed whole or not at all. With `preview`, nothing is written.
 */
export async function changeMany(context, { memberIds, reach, recordsEach, preview }, work) {
  const { db, docs } = context;
  const refs = uniq(memberIds).map((id) => docs.members.doc(id));
  const size = Math.min(MOST_MEMBERS_PER_COMMIT, Math.ceil(RECORDS_PER_COMMIT / recordsEach));
  // Runs beside the first reads, and ends before the first write.
  const stored = refs.length > size ? readAll(db, ...refs, { fieldMask: [] }) : [];

  const changeGroup = (group) =>
    (preview ? rehearse : transact)(context, async (txn) => {
      const reads = group.flatMap(({ id }) => timesheetReads(context, { memberId: id, ...reach }));
      const [members] = await Promise.all([stored, txn.read(...group, ...reads)]);
      if (members.includes(null)) refuse('not-found');
      return Promise.all(group.map(async (ref) => work(txn, await txn.readExisting(ref))));
    });
  const limited = limitAsync(changeGroup, COMMITS_AT_ONCE);
  return (await allEnded(chunk(refs, size).map((group) => limited(group)))).flat();
}
