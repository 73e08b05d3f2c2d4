import { groupBy, sumBy } from 'es-toolkit';
import { datesFrom, mondayOf, plusDays, weekdayOf } from './calendar.js';
import { isEmployedOn } from './employment.js';
import { isHourly } from './hours/leaveCover.js';
import { netMinutes } from './hours/worked.js';
import { minutesOf, overlaps, sharedMinutes } from './spans.js';
import { instantAt } from './time.js';

export const MIDNIGHT = '00:00';

/** A request's dates and instants. Hourly leave that ends at 00:00 runs to the end of its day. */
export function leavePeriod({ unit, from, to, date, start, end }, timezone) {
  const at = (day, clock) => instantAt(day, clock, timezone);
  const endOf = (day) => at(plusDays(day, 1), MIDNIGHT);
  if (unit === 'day') return { unit, from, to, start: at(from, MIDNIGHT), end: endOf(to) };
  const until = end === MIDNIGHT ? endOf(date) : at(date, end);
  return { unit, from: date, to: date, start: at(date, start), end: until };
}

function expectations({ member, shifts, holidays }) {
  const shiftsByDate = groupBy(shifts, (shift) => shift.date);
  const plannedWeeks = new Set(Object.keys(shiftsByDate).map(mondayOf));
  const isPlanned = (date) => plannedWeeks.has(mondayOf(date));
  const { weekdays, minutes } = member.usual_week;
  return {
    isPlanned,
    expectedOn(date) {
      if (isPlanned(date)) return sumBy(shiftsByDate[date] ?? [], netMinutes);
      return weekdays.includes(weekdayOf(date)) && !holidays.includes(date) ? minutes : 0;
    },
  };
}

function hourlyTaken(period, shifts, isPlanned) {
  const hit = groupBy(
    shifts.filter((shift) => overlaps(shift, period)),
    (shift) => shift.date,
  );
  const taken = Object.entries(hit).map(([date, ofDate]) => [
    date,
    sumBy(ofDate, (shift) => sharedMinutes(shift, period)),
  ]);
  return taken.length > 0 ? taken : [[period.from, isPlanned(period.from) ? 0 : minutesOf(period)]];
}

/**
 * Each date that a request bears on, with its `expected` and `taken` minutes. `ticks` overrules
 * whether a date counts: [{ date, counted }].
 */
export function leaveDays(period, plan, ticks = []) {
  const { member, shifts } = plan;
  const { expectedOn, isPlanned } = expectations(plan);
  const takenByDate = isHourly(period)
    ? hourlyTaken(period, shifts, isPlanned)
    : datesFrom(period.from, period.to).map((date) => [date, expectedOn(date)]);

  return takenByDate
    .filter(([date]) => isEmployedOn(member, date))
    .map(([date, taken]) => {
      const { counted = taken > 0 } = ticks.find((tick) => tick.date === date) ?? {};
      if (!counted || taken > 0) {
        return { date, expected: expectedOn(date), taken: counted ? taken : 0 };
      }
      const expected = expectedOn(date) || member.usual_week.minutes;
      return { date, expected, taken: isHourly(period) ? minutesOf(period) : expected };
    });
}

export const countedDays = (days) => days.filter((day) => day.taken > 0);
