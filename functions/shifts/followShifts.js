import { forEachDue } from '../core/dueRecords.js';
import { isWhollyCovered } from '../domain/hours/leaveCover.js';
import { shiftValues } from '../domain/shifts.js';
import { notify } from '../notices/notify.js';
import { readRecords } from '../timesheets/readRecords.js';

async function follow(txn, context, shift) {
  const { docs, now } = context;
  const { id, member_id, date, start, end } = shift;
  const [company, member] = await txn.read(docs.company, docs.members.doc(member_id));
  const { leave, days } = await readRecords(txn, context, member_id, date);
  txn.patch(docs.shifts.doc(id), { due_at: now < end ? end : null });

  if (now < start && !isWhollyCovered(shift, leave)) {
    notify(txn, context, member, 'reminder', shiftValues(shift, company.timezone));
  }
  // Absence is derived from the records. This only tells the member, while they still remember.
  if (end <= now && days[date].absent_from === end) {
    notify(txn, context, member, 'absent', { date });
  }
}

/** A shift comes due twice: for its reminder, and at its end in case nobody came. */
export const followShifts = (adapters) =>
  forEachDue(adapters, { collection: 'shifts', field: 'due_at' }, follow);
