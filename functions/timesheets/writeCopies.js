import { isEqual, pickBy } from 'es-toolkit';
import { REMINDER_LEAD } from '../domain/shifts.js';

/** A shift that is new, or ends at a new time, comes due for its reminder. */
const dueTime = (now) => (shift, earlier) =>
  shift.end !== earlier?.end && { due_at: now < shift.end ? shift.start - REMINDER_LEAD : null };

const toReview = ({ sessions }) => sessions.filter((session) => session.needs_review);

function writeRecords(txn, collection, memberId, before, after, extrasOf) {
  const earlier = new Map(before.map((record) => [record.id, record]));
  for (const record of after) {
    const old = earlier.get(record.id);
    earlier.delete(record.id);
    if (old && isEqual(old, record)) continue;

    // Which request made a record matters only in the timesheet.
    const { id, request_id, ...fields } = record;
    const extras = extrasOf?.(record, old);
    if (old) {
      const changes = pickBy(fields, (value, field) => !isEqual(value, old[field]));
      txn.patch(collection.doc(id), { member_id: memberId, ...changes, ...extras });
    } else {
      txn.set(collection.doc(id), { member_id: memberId, ...fields, ...extras });
    }
  }
  for (const id of earlier.keys()) txn.delete(collection.doc(id));
}

/** Brings the documents that answer questions across a company into line with a timesheet. */
export function writeCopies(txn, { docs, now }, memberId, before, after) {
  writeRecords(txn, docs.sessions, memberId, before.sessions, after.sessions);
  writeRecords(txn, docs.reviews, memberId, toReview(before), toReview(after));
  writeRecords(txn, docs.shifts, memberId, before.shifts, after.shifts, dueTime(now));
}
