import { groupBy, pick, pickBy } from 'es-toolkit';
import { digest, findAll } from '../core/documents.js';
import { firstOfMonth, lastOfMonth, monthOf } from '../domain/calendar.js';
import { isEmployedDuring } from '../domain/employment.js';
import { datesBearingOn } from '../domain/pay/paidDates.js';
import { payStatement } from '../domain/pay/statement.js';
import { timesheetId } from '../domain/timesheetFormat.js';
import { timesheetsOfMonth } from '../timesheets/timesheetsOfMonth.js';

/** By member, the last days of the month before, which only weekly overtime looks back on. */
async function daysBefore({ company, docs }, month) {
  const [monday] = datesBearingOn(month);
  const byMember = new Map();
  if (!company.weekly_overtime_hours || monthOf(monday) === month) return byMember;
  for await (const { member_id, days } of timesheetsOfMonth(docs, monthOf(monday), 'days')) {
    byMember.set(
      member_id,
      pickBy(days, (_, date) => date >= monday),
    );
  }
  return byMember;
}

/**
 * The month's payroll rows as the records stand now. Each has a `digest` of all that it says, so a
 * stored row is out of date exactly when a fresh one would differ.
 */
export async function freshRows(context, month) {
  const { company, docs, now } = context;
  const [first, last] = [firstOfMonth(month), lastOfMonth(month)];
  const [members, allAdjustments, earlierDays] = await Promise.all([
    findAll(docs.members.select('name', 'email', 'branch_id', 'spells', 'pay')),
    findAll(docs.payAdjustments.where('month', '==', month)),
    daysBefore(context, month),
  ]);
  const adjustmentsOf = new Map(
    Object.entries(groupBy(allAdjustments, ({ member_id }) => member_id)),
  );
  const isPaid = (member) => adjustmentsOf.has(member.id) || isEmployedDuring(member, first, last);
  const waiting = new Map(members.filter(isPaid).map((member) => [member.id, member]));

  function rowOf(member, ownDays) {
    const days = { ...earlierDays.get(member.id), ...ownDays };
    const adjustments = adjustmentsOf.get(member.id);
    const { totals, lines } = payStatement({ company, member, month, now, days, adjustments });
    const row = {
      run_id: month,
      member_id: member.id,
      summary: JSON.stringify({ ...pick(member, ['name', 'email', 'branch_id']), ...totals }),
      lines: JSON.stringify(lines),
      currency: company.currency,
    };
    return { ...row, id: timesheetId(member.id, month), digest: digest(Object.values(row).join()) };
  }

  const rows = [];
  for await (const { member_id, days } of timesheetsOfMonth(docs, month, 'days')) {
    if (waiting.has(member_id)) rows.push(rowOf(waiting.get(member_id), days));
    waiting.delete(member_id);
  }
  return [...rows, ...[...waiting.values()].map((member) => rowOf(member))];
}

export const rowsOfRun = (docs, month) => docs.payrollRows.where('run_id', '==', month);

export const storedRows = (docs, month) => findAll(rowsOfRun(docs, month).select('digest'));

/** What has to be written and deleted for the stored rows to be the fresh ones. */
export function differences(stored, fresh) {
  const digests = new Map(stored.map((row) => [row.id, row.digest]));
  const freshIds = new Set(fresh.map((row) => row.id));
  const changed = fresh.filter((row) => digests.get(row.id) !== row.digest);
  const gone = stored.filter((row) => !freshIds.has(row.id));
  return { changed, gone, isOutdated: changed.length + gone.length > 0 };
}
