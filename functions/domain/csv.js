import Papa from 'papaparse';
import { clockAt, dateAt } from './time.js';

// Excel needs the mark to read a file as UTF-8.
const BYTE_ORDER_MARK = '\uFEFF';
// Anything that a spreadsheet would run, which a negative amount is not.
const FORMULA = /^(?!-\d+\.\d+$)[=+\-@\t\r]/;

export const csvLines = (rows) =>
  rows.length > 0 ? `${Papa.unparse(rows, { escapeFormulae: FORMULA })}\r\n` : '';

export const csvStart = (columns) => BYTE_ORDER_MARK + csvLines([columns]);

/** Up to four decimals, so that a month's column still adds up to the minute. */
const decimalHours = (minutes) => (minutes / 60).toFixed(4).replace(/0{1,2}$/, '');

export const SESSION_COLUMNS = [
  'member',
  'date',
  'check_in',
  'check_out',
  'hours',
  'late_minutes',
  'overtime_minutes',
];

const localTime = (instant, timezone) =>
  instant === null ? '' : `${dateAt(instant, timezone)} ${clockAt(instant, timezone)}`;

export const sessionCells = (name, session, timezone) => [
  name,
  session.date,
  localTime(session.check_in, timezone),
  localTime(session.check_out, timezone),
  decimalHours(session.worked_minutes),
  session.late_minutes,
  session.overtime_minutes,
];

export function payrollCsv(run, rows, branchName) {
  const columns = {
    member: (row) => row.name,
    email: (row) => row.email,
    branch: (row) => branchName(row.branch_id),
    month: () => run.month,
    regular_hours: (row) => decimalHours(row.regular_minutes),
    overtime_hours: (row) => decimalHours(row.overtime_minutes),
    paid_leave_hours: (row) => decimalHours(row.paid_leave_minutes),
    absent_days: (row) => row.absent_days,
    adjustments: (row) => row.adjustments,
    gross: (row) => row.gross,
    currency: () => run.currency,
    status: () => run.status,
  };
  const cellsOf = (row) => Object.values(columns).map((read) => read(row));
  return csvStart(Object.keys(columns)) + csvLines(rows.map(cellsOf));
}
