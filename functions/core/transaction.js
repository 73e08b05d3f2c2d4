import DataLoader from 'dataloader';
import { refuse } from '../domain/refusal.js';
import { readAll, recordOf } from './documents.js';

/**
 * A Firestore transaction that remembers its reads and holds its writes until the end. A handler
 * can fetch all it needs in one round trip, then call shared steps that read and write freely.
 * Steps that run side by side share their round trips.
 */
class Transaction {
  #native;
  #stored;
  #writes = new Map();
  followUps = [];

  constructor(native) {
    this.#native = native;
    this.#stored = new DataLoader((refs) => readAll(native, ...refs), {
      cacheKeyFn: (ref) => ref.path,
    });
  }

  /** Gives each record with this transaction's own writes applied, or null. */
  async read(...refs) {
    const records = await Promise.all(refs.map((ref) => this.#stored.load(ref)));
    return refs.map((ref, index) => this.#current(ref, records[index]));
  }

  async readExisting(ref) {
    const [record] = await this.read(ref);
    return record ?? refuse('not-found');
  }

  /** Matches what is stored, and gives it with this transaction's own writes applied. */
  async find(query) {
    const { docs } = await this.#native.get(query);
    return docs.map((snapshot) => this.#current(snapshot.ref, recordOf(snapshot))).filter(Boolean);
  }

  async exists(query) {
    return (await this.find(query.select().limit(1))).length > 0;
  }

  set(ref, { id, ...fields }) {
    this.#writes.set(ref.path, { ref, fields, whole: true });
  }

  /** Replaces the given top-level fields and leaves the others. */
  patch(ref, fields) {
    const earlier = this.#writes.get(ref.path);
    this.#writes.set(ref.path, { ...earlier, ref, fields: { ...earlier?.fields, ...fields } });
  }

  delete(ref) {
    this.#writes.set(ref.path, { ref, fields: null, whole: true });
  }

  afterCommit(followUp) {
    this.followUps.push(followUp);
  }

  flush() {
    for (const { ref, fields, whole } of this.#writes.values()) {
      if (fields === null) this.#native.delete(ref);
      else this.#native.set(ref, fields, whole ? {} : { mergeFields: Object.keys(fields) });
    }
  }

  #current(ref, stored) {
    const write = this.#writes.get(ref.path);
    if (!write) return stored;
    return write.fields && { ...(write.whole ? {} : stored), ...write.fields, id: ref.id };
  }
}

/** Runs `work(txn)`, perhaps several times. If it throws, nothing is written. */
export async function transact({ db, deadline }, work) {
  const { result, followUps } = await db.runTransaction(async (native) => {
    const txn = new Transaction(native);
    const outcome = { result: await work(txn), followUps: txn.followUps };
    deadline?.check();
    txn.flush();
    return outcome;
  });
  deadline?.lift();
  await Promise.all(followUps.map((followUp) => followUp()));
  return result;
}

/** A handler that is one transaction: `work(txn, context)`. */
export const inTransaction = (work) => (context) => transact(context, (txn) => work(txn, context));

/** Runs `work(txn)` for its result alone: it takes no locks, and its writes are dropped. */
export const rehearse = ({ db }, work) =>
  db.runTransaction((native) => work(new Transaction(native)), { readOnly: true });
