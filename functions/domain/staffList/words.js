import { enGB } from 'date-fns/locale/en-GB';
import { tr } from 'date-fns/locale/tr';
import { range, uniq } from 'es-toolkit';
import { WEEKDAYS } from '../calendar.js';
import { bareWord } from './columns.js';

const ROLE_WORDS = {
  staff: ['staff', 'employee', 'member', 'personel', 'calisan'],
  manager: ['manager', 'yonetici', 'mudur'],
};

export const readRole = (cell) =>
  Object.keys(ROLE_WORDS).find((role) => ROLE_WORDS[role].includes(bareWord(cell)));

const namesOf = (weekday) =>
  [enGB, tr].flatMap(({ localize }) =>
    ['wide', 'abbreviated'].map((width) => localize.day(weekday % 7, { width })),
  );

const WEEKDAY_WORDS = new Map([
  ...WEEKDAYS.flatMap((weekday) => namesOf(weekday).map((name) => [bareWord(name), weekday])),
  ...Object.entries({ tues: 2, thur: 4, thurs: 4, cmt: 6 }),
]);

/** Reads "Mon-Fri", "Sat, Sun" or "Pzt-Çar Cum". */
export function readWeekdays(cell) {
  const runs = String(cell)
    .replace(/ ?(-|–| to ) ?/gi, '-')
    .split(/[\s,;/+&]+/)
    .filter(Boolean);
  const ends = runs.map((run) => run.split('-').map((word) => WEEKDAY_WORDS.get(bareWord(word))));
  if (ends.flat().includes(undefined)) return undefined;
  const spread = ([first, last]) =>
    range(((last - first + 7) % 7) + 1).map((step) => ((first + step - 1) % 7) + 1);
  return uniq(ends.flatMap((run) => (run.length === 2 ? spread(run) : run))).sort();
}

/** Reads "7:30", or a spreadsheet's time cell, as hours. */
export function readClockLength(cell) {
  const [, hours, minutes, seconds = 0] =
    /^(?:1899-.+T)?(\d\d?):([0-5]\d)(?::([\d.]+)Z?)?$/.exec(cell) ?? [];
  return hours && Number(hours) + Math.round(Number(minutes) + seconds / 60) / 60;
}
