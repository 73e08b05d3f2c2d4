import { pick } from 'es-toolkit';
import { datesFrom, mondayOf, monthsFrom, plusDays, weekOf } from '../domain/calendar.js';
import { countedDays, leaveDays } from '../domain/leave.js';
import { EMPTY_LEDGER, isInForce, withRequest } from '../domain/leaveBalance.js';
import { requireUnlocked } from '../domain/locks.js';
import { withoutRecord, withRecord } from '../domain/records.js';
import { changeTimesheet } from '../timesheets/changeTimesheet.js';
import { aroundDates } from '../timesheets/monthsToRead.js';
import { readRecords } from '../timesheets/readRecords.js';

const IN_TIMESHEET = ['id', 'type_name', 'paid', 'unit', 'from', 'to', 'start', 'end', 'days'];

export async function readLedger(txn, docs, memberId) {
  const [stored] = await txn.read(docs.leaveLedgers.doc(memberId));
  return { ...EMPTY_LEDGER, ...stored };
}

/** The shifts and holidays of the whole weeks around some dates, which decide what leave counts. */
export async function readPlan(txn, context, memberId, { from, to }) {
  const [first, last] = [mondayOf(plusDays(from, -1)), weekOf(to).at(-1)];
  const [{ shifts }, holidays] = await Promise.all([
    readRecords(txn, context, memberId, first, last),
    txn.find(context.docs.holidays.where('date', '>=', first).where('date', '<=', last)),
  ]);
  return { shifts, holidays: holidays.map(({ date }) => date) };
}

export async function withCountedDays(txn, context, member, request) {
  const plan = await readPlan(txn, context, member.id, request);
  return { ...request, days: countedDays(leaveDays(request, { ...plan, member }, request.ticks)) };
}

/** Writes a request together with its line in the ledger and, once approved, in the timesheets. */
export async function storeRequest(txn, context, member, request) {
  const { docs, now } = context;
  requireUnlocked(await txn.readExisting(docs.company), monthsFrom(request.from, request.to), now);
  txn.set(docs.leaveRequests.doc(request.id), request);
  const ledger = await readLedger(txn, docs, member.id);
  txn.set(docs.leaveLedgers.doc(member.id), withRequest(ledger, request, member));
  if (request.status !== 'approved') return;

  const around = aroundDates(datesFrom(request.from, request.to));
  await changeTimesheet(txn, context, { memberId: member.id, around }, (records) =>
    isInForce(request)
      ? withRecord(records, 'leave', pick(request, IN_TIMESHEET))
      : withoutRecord(records, 'leave', request.id),
  );
}

/** A push shows on a locked phone, so it never names the type of leave. */
export const noticeValues = ({ id, from, member_name }) => ({ id, date: from, name: member_name });
