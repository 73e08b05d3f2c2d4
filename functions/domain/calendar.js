// Arithmetic on dates ('2026-06-01') and months ('2026-06'). They have no zone and sort as text.
import { addDays } from 'date-fns/addDays';
import { addMonths } from 'date-fns/addMonths';
import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { formatISO } from 'date-fns/formatISO';
import { getISODay } from 'date-fns/getISODay';
import { isValid } from 'date-fns/isValid';
import { lastDayOfMonth } from 'date-fns/lastDayOfMonth';
import { parseISO } from 'date-fns/parseISO';
import { memoize } from 'es-toolkit';

export const WEEKDAYS = [1, 2, 3, 4, 5, 6, 7];

export const toDateText = (localDate) => formatISO(localDate, { representation: 'date' });

export const isDate = (text) => /^(19|20)\d\d-\d\d-\d\d$/.test(text) && isValid(parseISO(text));

export const plusDays = (date, days) => toDateText(addDays(parseISO(date), days));

export const daysBetween = (from, to) => differenceInCalendarDays(parseISO(to), parseISO(from));

/** Both ends included. */
export const datesFrom = (from, to) =>
  Array.from({ length: daysBetween(from, to) + 1 }, (_, index) => plusDays(from, index));

/** Monday is 1 and Sunday is 7. */
export const weekdayOf = (date) => getISODay(parseISO(date));

export const mondayOf = (date) => plusDays(date, 1 - weekdayOf(date));

export const weekOf = (date) => datesFrom(mondayOf(date), plusDays(mondayOf(date), 6));

export const monthOf = (date) => date.slice(0, 7);

export const firstOfMonth = (month) => `${month}-01`;

export const lastOfMonth = memoize((month) => toDateText(lastDayOfMonth(parseISO(month))));

export const datesOfMonth = (month) => datesFrom(firstOfMonth(month), lastOfMonth(month));

export const plusMonths = (month, count) => monthOf(toDateText(addMonths(parseISO(month), count)));

/** The months that a range of dates touches. */
export function monthsFrom(from, to) {
  const months = [monthOf(from)];
  while (months.at(-1) < monthOf(to)) months.push(plusMonths(months.at(-1), 1));
  return months;
}
