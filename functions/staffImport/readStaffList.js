import { isUtf8 } from 'node:buffer';
import { parse } from 'csv-parse/sync';
import { maxBy } from 'es-toolkit';
import { unzipSync } from 'fflate';
import { fileTypeFromBuffer } from 'file-type';
import readWorkbook from 'read-excel-file/node';
import { MOST_COLUMNS } from '../domain/inputs/staffImport.js';
import { Refusal, refuse } from '../domain/refusal.js';
import {
  findHeader,
  HEADER_WITHIN,
  interpretList,
  MOST_ROWS,
} from '../domain/staffList/staffList.js';
import { describeListProblem } from '../localization/translate.js';

const SEPARATORS = [',', ';', '\t', '|'];
const LARGEST_UNPACKED = 50 * 1024 * 1024;
const LONGEST_CELL = 500;

function tidy(cell) {
  if (typeof cell === 'number') return cell;
  if (cell instanceof Date) return cell.toJSON()?.replace('T00:00:00.000Z', '') ?? '';
  return String(cell ?? '')
    .slice(0, LONGEST_CELL)
    .normalize('NFKC')
    .replace(/[\u200B\u200E\u200F\uFEFF]/g, '')
    .replace(/\s+/g, ' ')
    .trim();
}

const lineOf = (row, line) => ({ line, cells: row.slice(0, MOST_COLUMNS).map(tidy) });

const fit = (lines) => findHeader(lines)?.matches ?? -1;

function readText(bytes) {
  if (!isUtf8(bytes) || bytes.includes(0)) refuse('list-not-utf8');
  const text = new TextDecoder().decode(bytes).replace(/\r\n?/g, '\n');
  const read = (delimiter, options) =>
    parse(text, {
      delimiter,
      ltrim: delimiter !== '\t',
      relax_quotes: true,
      relax_column_count: true,
      skip_empty_lines: true,
      skip_records_with_empty_values: true,
      // The parser counts to a record's last line, and a cell may hold line breaks.
      on_record: (row, { lines }) => lineOf(row, lines - row.join('').split('\n').length + 1),
      ...options,
    });

  const top = { to: HEADER_WITHIN, skip_records_with_error: true };
  const separator = maxBy(SEPARATORS, (candidate) => fit(read(candidate, top)));
  try {
    return read(separator, { to: 2 * MOST_ROWS });
  } catch {
    return refuse('list-open-quote');
  }
}

/** Takes the sheet that looks most like a staff list. */
async function readSheets(bytes) {
  let unpacked = 0;
  const measure = ({ originalSize }) =>
    (unpacked += originalSize) > LARGEST_UNPACKED && refuse('list-too-long');
  try {
    unzipSync(bytes, { filter: measure });
    const sheets = (await readWorkbook(bytes)).map(({ data }) =>
      data
        .map((row, index) => lineOf(row, index + 1))
        .filter(({ cells }) => cells.some((cell) => cell !== '')),
    );
    return maxBy(sheets, fit) ?? [];
  } catch (error) {
    throw error instanceof Refusal ? error : new Refusal('list-format');
  }
}

/** Reads a CSV or xlsx staff list into `{ columns, rows, problems }`. */
export async function readStaffList(bytes, { fields, language } = {}) {
  const isBinary =
    bytes.includes(0) &&
    /^(application|image)/.test((await fileTypeFromBuffer(bytes).catch(() => null))?.mime);
  const list = interpretList(isBinary ? await readSheets(bytes) : readText(bytes), fields);
  const inWords = (problem) => ({
    line: problem.line,
    message: describeListProblem(problem, language),
  });
  return { ...list, problems: list.problems.map(inWords) };
}
