import { weekOf } from '@tallydoor/functions/domain/calendar';
import { clockAt, dateAt, SECOND } from '@tallydoor/functions/domain/time';
import { formatDate, LOCALES } from '@tallydoor/functions/localization/dates';
import { memoize } from 'es-toolkit';

const A_WEEK = weekOf('2024-01-01');

/** Turns values into the words of a language, in a company's time zone and currency. */
export function createFormats({ t, language, timezone, currency }) {
  const { code } = LOCALES[language].dateFns;
  const numbers = new Intl.NumberFormat(code, { maximumFractionDigits: 2 });
  const cents = { style: 'currency', minimumFractionDigits: 2, maximumFractionDigits: 2 };
  const moneyIn = memoize((unit) => new Intl.NumberFormat(code, { ...cents, currency: unit }));
  const date = (text, style = 'day') => formatDate(text, style, language);
  const clock = (instant) => clockAt(instant, timezone);

  return {
    date,
    clock,
    dates: (from, to) => (from === to ? date(from) : `${date(from)} – ${date(to)}`),
    weekday: (number, style = 'weekday') => date(A_WEEK[number - 1], style),
    moment: (instant) => `${date(dateAt(instant, timezone))}, ${clock(instant)}`,
    span: ({ start, end }) => `${clock(start)}–${clock(end)}`,
    number: (value) => numbers.format(value),
    money: (value, unit = currency) => moneyIn(unit).format(Number(value)),
    days: (count) => t('common.days', { count, number: numbers.format(count) }),
    duration(total) {
      const [hours, minutes] = [numbers.format(Math.floor(total / 60)), total % 60];
      if (minutes === 0) return t('common.duration.hours', { hours });
      return t(total >= 60 ? 'common.duration.both' : 'common.duration.minutes', {
        hours,
        minutes,
      });
    },
  };
}

export function stopwatch(milliseconds) {
  const seconds = Math.max(0, Math.floor(milliseconds / SECOND));
  return [Math.floor(seconds / 3600), Math.floor(seconds / 60) % 60, seconds % 60]
    .map((part) => String(part).padStart(2, '0'))
    .join(':');
}

/** One line of details, without those that are missing. */
export const dotted = (...parts) => parts.filter(Boolean).join(' · ');
