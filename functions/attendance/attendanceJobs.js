import { forEachDue } from '../core/dueRecords.js';
import { isWhollyCovered } from '../domain/hours/leaveCover.js';
import { shiftValues } from '../domain/shifts.js';
import { notify } from '../notices/notify.js';
import { changeTimesheet } from '../timesheets/changeTimesheet.js';
import { readRecords } from '../timesheets/readRecords.js';

/** Any change to a timesheet closes what is overdue in it, so this one changes nothing else. */
export const closeForgottenSessions = (adapters) =>
  forEachDue(
    adapters,
    { collection: 'presence', field: 'auto_close_at' },
    async (txn, context, { id, open }) => {
      await changeTimesheet(
        txn,
        context,
        { memberId: id, around: [open.check_in] },
        (records) => records,
      );
      const member = await txn.readExisting(context.docs.members.doc(id));
      notify(txn, context, member, 'autoClosed', { date: open.date });
    },
  );

async function readAround(txn, context, { member_id, date }) {
  const { docs } = context;
  const [company, member] = await txn.read(docs.company, docs.members.doc(member_id));
  return { company, member, records: await readRecords(txn, context, member_id, date) };
}

export const sendReminders = (adapters) =>
  forEachDue(
    adapters,
    { collection: 'shifts', field: 'remind_at' },
    async (txn, context, shift) => {
      const { docs, now } = context;
      txn.patch(docs.shifts.doc(shift.id), { remind_at: null });
      const { company, member, records } = await readAround(txn, context, shift);
      if (shift.start <= now || isWhollyCovered(shift, records.leave)) return;
      notify(txn, context, member, 'reminder', shiftValues(shift, company.timezone));
    },
  );

/** Absence is derived from the records. This only tells the member, while they still remember. */
export const reportAbsences = (adapters) =>
  forEachDue(
    adapters,
    { collection: 'shifts', field: 'absence_check_at' },
    async (txn, context, shift) => {
      txn.patch(context.docs.shifts.doc(shift.id), { absence_check_at: null });
      const { member, records } = await readAround(txn, context, shift);
      if (records.days[shift.date].absent_from !== shift.end) return;
      notify(txn, context, member, 'absent', { date: shift.date });
    },
  );
