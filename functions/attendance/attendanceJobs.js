import { forEachDue } from '../core/dueRecords.js';
import { notify } from '../notices/notify.js';
import { changeTimesheet } from '../timesheets/changeTimesheet.js';

/** Any change to a timesheet closes what is overdue and renews the board line, so this makes none. */
async function catchUp(txn, context, { id, open, auto_close_at }) {
  const { docs, now } = context;
  await changeTimesheet(txn, context, { memberId: id, around: [now] }, (records) => records);
  if (!open || now < auto_close_at) return;
  const member = await txn.readExisting(docs.members.doc(id));
  notify(txn, context, member, 'autoClosed', { date: open.date });
}

export const closeForgottenSessions = (adapters) =>
  forEachDue(adapters, { collection: 'presence', field: 'auto_close_at' }, catchUp);

/** A scan renews a line too, so this mostly finds people near the end of their days off. */
export const refreshBoard = (adapters) =>
  forEachDue(adapters, { collection: 'presence', field: 'refresh_at' }, catchUp);
