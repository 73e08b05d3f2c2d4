// Turns a table, as lines of cells, into staff rows and the problems of the other lines.
import { maxBy } from 'es-toolkit';
import { refuse } from '../refusal.js';
import { bareWord, matchColumns } from './columns.js';
import { readBody } from './rows.js';

export const MOST_ROWS = 10_000;
export const HEADER_WITHIN = 50;

const TOTAL = /^((grand|sub)?totals?|(genel|ara)?toplam)$/;
const UNIT_OR_RULE = /^([([].*[)\]]|[^\p{L}\d]*)$/u;

const hasAddress = ({ cells }) => cells.some((cell) => /^[^\s,;|]+@[^\s,;|]+$/.test(cell));

/** The line that names the most fields, or else the one above the first address. */
export function findHeader(lines) {
  const top = lines
    .slice(0, HEADER_WITHIN)
    .map((line) => ({ ...line, matches: matchColumns(line.cells).filter(Boolean).length }));
  const best = maxBy(
    top.filter((line) => !hasAddress(line)),
    ({ matches }) => matches,
  );
  if (best?.matches > 0) return best;
  const first = top.findIndex(hasAddress);
  return first < 0
    ? null
    : (top[first - 1] ?? { line: 0, matches: 0, cells: top[0].cells.map(() => '') });
}

/** A total, a line of units or a ruled line: part of the sheet, and nobody's row. */
function isTrimming(line, fields) {
  if (hasAddress(line)) return false;
  const used = line.cells.filter((_, index) => fields[index]);
  return (
    line.cells.some((cell) => TOTAL.test(bareWord(cell))) ||
    used.every((cell) => UNIT_OR_RULE.test(cell))
  );
}

/** `chosenFields` overrules which field each column holds. A problem is { line, kind, values }. */
export function interpretList(lines, chosenFields) {
  const header = findHeader(lines) ?? refuse('list-without-people');
  const fields = chosenFields ?? matchColumns(header.cells);
  const isHeaderAgain = ({ cells }) => cells.join() === header.cells.join();
  const body = lines.filter(
    (line) => line.line > header.line && !isHeaderAgain(line) && !isTrimming(line, fields),
  );
  if (body.length === 0) refuse('list-without-people');
  if (body.length > MOST_ROWS) refuse('list-too-long');

  const columns = header.cells.map((heading, index) => ({
    heading: String(heading),
    field: fields[index] ?? null,
    example: body.find(({ cells }) => cells[index])?.cells[index] ?? '',
  }));
  const lacking = ['name', 'email'].find((part) => !fields.some((field) => field?.endsWith(part)));
  if (lacking) {
    return {
      columns,
      rows: [],
      problems: [{ line: header.line || 1, kind: 'noColumn', values: { field: lacking } }],
    };
  }
  return { columns, ...readBody(body, fields, header) };
}
