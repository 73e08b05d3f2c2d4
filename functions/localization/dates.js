import { format } from 'date-fns/format';
import { enGB } from 'date-fns/locale/en-GB';
import { tr } from 'date-fns/locale/tr';
import { parseISO } from 'date-fns/parseISO';

const SHARED_PATTERNS = {
  full: 'd MMM yyyy',
  short: 'd MMM',
  month: 'LLLL yyyy',
  weekday: 'EEE',
  weekdayName: 'EEEE',
};

export const LOCALES = {
  en: { dateFns: enGB, patterns: { ...SHARED_PATTERNS, day: 'EEE d MMM', long: 'EEEE d MMMM' } },
  tr: { dateFns: tr, patterns: { ...SHARED_PATTERNS, day: 'd MMM EEE', long: 'd MMMM EEEE' } },
};

/** Spells out a date or a month. */
export function formatDate(text, style, language) {
  const { dateFns, patterns } = LOCALES[language] ?? LOCALES.en;
  return format(parseISO(text), patterns[style], { locale: dateFns });
}
