// How the board and the directory are stored. Each spreads a company's members over a fixed number
// of pages, and a page has a field for each of its members, with their entry as JSON text.
import { isEqual, pick, zipObject } from 'es-toolkit';
import { EMPTY_LINE } from './boardLine.js';

/** Few enough for a phone to watch them all, and enough that two writers seldom share one. */
export const PAGE_COUNTS = { board: 64, directory: 256 };

const PREFIX = 'member_';

export const entryField = (memberId) => `${PREFIX}${memberId}`;

export const entriesOf = ({ id, ...fields }, unpack) =>
  Object.entries(fields).map(([field, text]) => ({
    id: field.slice(PREFIX.length),
    ...unpack(text),
  }));

const PERSON = [
  'name',
  'email',
  'role',
  'branch_id',
  'spells',
  'active',
  'auth_user_id',
  'invited_at',
];

export const packPerson = (member) => JSON.stringify(pick(member, PERSON));

export const unpackPerson = JSON.parse;

// Each scan sends a whole page to every open board, so a line leaves the names of its fields out.
const OPEN = ['check_in', 'branch_id', 'late', 'until'];
const SHIFT = ['date', 'start', 'end', 'branch_id', 'attended', 'missed'];
const LEAVE = ['unit', 'from', 'to', 'start', 'end'];

const toValues = (fields) => (record) => record && fields.map((field) => record[field]);
const fromValues = (fields) => (values) => values && zipObject(fields, values);

const convertLine = ({ open, shifts, leave }, convert) => ({
  open: convert(OPEN)(open),
  shifts: shifts.map(convert(SHIFT)),
  leave: leave.map(convert(LEAVE)),
});

/** An empty line is not stored, so people who have left take no room. */
export const packLine = (line) =>
  isEqual(line, EMPTY_LINE) ? null : JSON.stringify(convertLine(line, toValues));

export const unpackLine = (text) => convertLine(JSON.parse(text), fromValues);
