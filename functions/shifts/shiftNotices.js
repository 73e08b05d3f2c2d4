import { shiftValues } from '../domain/shifts.js';
import { notify } from '../notices/notify.js';

/** One notice, however many shifts were 'Added', 'Changed' or 'Removed'. */
export function notifyOfShifts(txn, context, member, change, shifts) {
  const { timezone } = context.company;
  if (shifts.length === 1) {
    notify(txn, context, member, `shift${change}`, shiftValues(shifts[0], timezone));
  } else if (shifts.length > 1) {
    const values = { total: shifts.length, date: shifts[0].date, to: shifts.at(-1).date };
    notify(txn, context, member, `shifts${change}`, values);
  }
}
