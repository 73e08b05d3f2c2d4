import { unpackTimesheet } from '../domain/timesheetFormat.js';

/** Streams a company's month, with only the given parts of each timesheet. */
export async function* timesheetsOfMonth(docs, month, ...parts) {
  const query = docs.timesheets.where('month', '==', month).select('member_id', ...parts);
  for await (const snapshot of query.stream()) {
    const stored = snapshot.data();
    yield { ...stored, ...unpackTimesheet(stored) };
  }
}
