import { isValid } from 'date-fns/isValid';
import { enGB } from 'date-fns/locale/en-GB';
import { tr } from 'date-fns/locale/tr';
import { parse } from 'date-fns/parse';
import { pickBy } from 'es-toolkit';
import { isDate, plusDays, toDateText } from '../calendar.js';

// Two-digit years fall within fifty years of this.
const CENTRE = new Date(2010, 0, 1);
const SPREADSHEET_DAY_ZERO = '1899-12-30';
const TIME_OF_DAY = /(T|,? )\d\d?:\d\d.*$/;

const withYears = (...patterns) => patterns.flatMap((start) => [`${start} yy`, `${start} yyyy`]);

const YEAR_FIRST = ['yyyy M d', 'yyyyMMdd', 'yyyy MMMM d'];
const WITH_NAMES = withYears('do MMMM', 'MMMM do', 'EEEE do MMMM', 'EEEE MMMM do');

function read(text, patterns, locale = enGB) {
  const words = text
    .toLocaleLowerCase(locale.code)
    .replace(/[\s,./-]+/g, ' ')
    .replace(/\bsept\b/, 'sep')
    .trim();
  for (const pattern of patterns) {
    const date = parse(words, pattern, CENTRE, { locale });
    if (isValid(date) && isDate(toDateText(date))) return toDateText(date);
  }
  return undefined;
}

/** What a cell says for `sure`, or else under each order of day and month that fits it. */
export function dateReadings(cell) {
  const text = String(cell).replace(TIME_OF_DAY, '');
  if (isDate(text)) return { sure: text };
  if (/^[2-5]\d{4}(\.\d+)?$/.test(text)) {
    return { sure: plusDays(SPREADSHEET_DAY_ZERO, Math.floor(text)) };
  }

  const dayFirst = read(text, withYears('d M'));
  const monthFirst = read(text, withYears('M d'));
  if (text.includes('.') && dayFirst) return { sure: dayFirst };
  if (!text.includes('.') && (dayFirst || monthFirst)) {
    return pickBy({ dayFirst, monthFirst }, Boolean);
  }
  const patterns = /^(\d{4}\D|\d{8}$)/.test(text) ? YEAR_FIRST : WITH_NAMES;
  return pickBy({ sure: read(text, patterns) ?? read(text, patterns, tr) }, Boolean);
}
