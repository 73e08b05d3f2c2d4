import { timesheetRef } from '../core/documents.js';
import { monthsFrom } from '../domain/calendar.js';
import { standingAt } from '../domain/timesheet.js';
import { unpackTimesheet } from '../domain/timesheetFormat.js';

/** A member's records and figures as they stand now, in the months of a range of dates. */
export async function readRecords(txn, { docs, now }, memberId, from, to = from) {
  const refs = monthsFrom(from, to).map((month) => timesheetRef(docs, memberId, month));
  const [company, ...stored] = await txn.read(docs.company, ...refs);
  return standingAt(now, stored.map(unpackTimesheet), company.timezone);
}
