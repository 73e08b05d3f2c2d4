import { uniq } from 'es-toolkit';
import { examine } from '../inputs/check.js';
import { listRowInput } from '../inputs/staffImport.js';
import { codeOfRefusal, refuse } from '../refusal.js';
import { amountReadings } from './amounts.js';
import { dateReadings } from './dates.js';
import { readClockLength, readRole, readWeekdays } from './words.js';

const NOTHING = /^(|[-–—]+|n\/?a|null|none|yok)$/i;
const AMOUNT_FIELDS = ['hourly_rate', 'base_salary', 'leave_left', 'day_hours'];

/** The ways of writing that some cells show, by fitting only one. */
const habitsOf = (cells, readingsOf) =>
  uniq(
    cells
      .map((cell) => Object.keys(readingsOf(cell)))
      .flatMap((ways) => (ways.length === 1 && ways[0] !== 'sure' ? ways : [])),
  );

/** A cell's one meaning. Of several, the column's habit chooses; with no one habit, nothing does. */
function choose(readings, habits, unclear) {
  const meanings = uniq(Object.values(readings));
  if (meanings.length <= 1) return meanings[0];
  return habits.length === 1 ? readings[habits[0]] : refuse(unclear);
}

function cellReaders(records) {
  const cellsOf = (...fields) =>
    uniq(records.flatMap((record) => fields.map((field) => record[field] ?? '')));
  const dateHabits = habitsOf(cellsOf('joined'), dateReadings);
  const amountIn = (field) => {
    const own = habitsOf(cellsOf(field), amountReadings);
    const habits = own.length > 0 ? own : habitsOf(cellsOf(...AMOUNT_FIELDS), amountReadings);
    return (cell) => choose(amountReadings(cell), habits, 'unclearAmount');
  };
  const hours = amountIn('day_hours');
  return {
    role: readRole,
    branch: String,
    hourly_rate: amountIn('hourly_rate'),
    base_salary: amountIn('base_salary'),
    joined: (cell) => choose(dateReadings(cell), dateHabits, 'unclearDate'),
    leave_left: amountIn('leave_left'),
    weekdays: readWeekdays,
    day_hours: (cell) => readClockLength(cell) ?? hours(cell),
  };
}

/** Beside a last name, a plain "name" column holds the first name, unless it ends with the last. */
function nameOf({ name, first_name, middle_name, last_name }) {
  const isWhole = name && (first_name || String(name).endsWith(` ${last_name}`));
  return (isWhole ? [name] : [first_name ?? name, middle_name, last_name])
    .filter(Boolean)
    .join(' ');
}

const addressOf = ({ email, other_email }) =>
  String(email ?? other_email ?? '').replace(/^mailto:|^.*<|>$/gi, '');

function readRow(record, readers) {
  const row = { name: nameOf(record), email: addressOf(record) };
  const fail = (kind, field) =>
    refuse(kind, { field, value: String(record[field] ?? row[field]).slice(0, 60) });
  for (const [field, read] of Object.entries(readers)) {
    if (NOTHING.test(record[field] ?? '')) continue;
    try {
      row[field] = read(record[field]) ?? refuse('unreadable');
    } catch (error) {
      fail(codeOfRefusal(error), field);
    }
  }
  const { value, problems } = examine(listRowInput, row);
  if (value) return value;
  const [field, { key }] = Object.entries(problems)[0];
  return fail(key === 'required' ? 'missing' : 'unreadable', field);
}

export function readBody(body, fields, header) {
  const records = body.map(({ cells }) =>
    Object.fromEntries(
      cells
        .map((cell, index) => [fields[index], cell])
        .filter(([field, cell]) => field && cell !== ''),
    ),
  );
  const readers = cellReaders(records);
  const [rows, problems, lineOfAddress] = [[], [], new Map()];

  body.forEach(({ line, cells }, index) => {
    try {
      if (cells.slice(header.cells.length).some(Boolean)) refuse('extraCells');
      const row = readRow(records[index], readers);
      if (lineOfAddress.has(row.email)) refuse('repeated', { first: lineOfAddress.get(row.email) });
      lineOfAddress.set(row.email, line);
      rows.push({ line, ...row });
    } catch (error) {
      problems.push({ line, kind: codeOfRefusal(error), values: error.details });
    }
  });

  return { rows, problems };
}
