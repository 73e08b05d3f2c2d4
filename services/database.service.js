import { compact, throttle } from 'es-toolkit';
import {
  collection,
  doc,
  limit,
  onSnapshot,
  orderBy,
  query,
  runTransaction,
  where,
} from 'firebase/firestore';
import { reportError } from './crashReports.service';

// At a change of shift, scans come faster than a phone can draw them.
const SHORTEST_REDRAW_GAP = 250;

const recordOf = (snapshot) => (snapshot.exists() ? { ...snapshot.data(), id: snapshot.id } : null);

function targetOf(db, source) {
  if (source.document) return doc(db, source.document);
  return query(
    collection(db, source.collection),
    ...(source.where ?? []).map((condition) => where(...condition)),
    ...(source.orderBy ? [orderBy(...source.orderBy)] : []),
    ...(source.limit ? [limit(source.limit)] : []),
  );
}

/** Gives the same object for a record until it changes, so that only its row is drawn again. */
function listReader() {
  const records = new Map();
  return (snapshot) => {
    for (const change of snapshot.docChanges()) {
      if (change.type === 'removed') records.delete(change.doc.id);
      else records.set(change.doc.id, recordOf(change.doc));
    }
    return snapshot.docs.map(({ id }) => records.get(id));
  };
}

function watchOne(db, source, report) {
  const read = source.document ? recordOf : listReader();
  let wasLive = false;
  return onSnapshot(
    targetOf(db, source),
    { includeMetadataChanges: true },
    (snapshot) => {
      const data = read(snapshot);
      // A first answer from the cache is the part that other listeners hold, unless it is empty:
      // the SDK gives an empty one only when it cannot reach the server.
      if (!snapshot.metadata.fromCache) report({ status: 'live', data });
      else if (wasLive || data === null || snapshot.empty) report({ status: 'offline' });
      wasLive ||= !snapshot.metadata.fromCache;
    },
    (error) => report({ status: error.code === 'permission-denied' ? 'denied' : 'failed', error }),
  );
}

/** Watches documents by id as one list, which is live only while all of them are. */
function watchMany(db, { documents }, report) {
  const answers = new Map();
  const reportAll = throttle(() => {
    const all = [...answers.values()];
    const trouble = all.find(({ status }) => status !== 'live');
    report(trouble ?? { status: 'live', data: compact(all.map(({ data }) => data)) });
  }, SHORTEST_REDRAW_GAP);
  const stops = documents.map((document) =>
    watchOne(db, { document }, (answer) => {
      answers.set(document, answer);
      if (answers.size === documents.length) reportAll();
    }),
  );
  return () => [...stops, reportAll.cancel].forEach((stop) => stop());
}

export const createDatabaseService = (db) => ({
  /** Reports `{ status: 'live', data }`, or `{ status }` alone when there is nothing new to show. */
  watch: (source, report) => (source.documents ? watchMany : watchOne)(db, source, report),

  /**
   * For the few harmless fields that the rules let a member write on their own documents. Unlike a
   * plain write, a transaction is never queued, and never shows listeners a half-known document.
   */
  write: (source, fields) =>
    runTransaction(db, async (txn) =>
      txn.set(doc(db, source.document), fields, { merge: true }),
    ).catch((error) => error.code === 'unavailable' || reportError(error)),
});
