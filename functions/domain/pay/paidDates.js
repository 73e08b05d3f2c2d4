import { memoize } from 'es-toolkit';
import { datesFrom, firstOfMonth, lastOfMonth, mondayOf, monthOf } from '../calendar.js';
import { isEmployedOn, payOn } from '../employment.js';
import { isAbsent } from '../hours/days.js';

const NO_LEAVE = { expected: 0, paid: 0, unpaid: 0, unpaid_day: false };

/** From the Monday of the month's first week, which weekly overtime has to count from. */
export const datesBearingOn = memoize((month) =>
  datesFrom(mondayOf(firstOfMonth(month)), lastOfMonth(month)),
);

/** The share of a salaried day that is lost, as [numerator, denominator]. */
function lostShare({ leave, worked, absent, expected, missing, paidLeave }) {
  if (leave.unpaid_day && worked === 0) return [1, 1];
  if (expected === 0) return [0, 1];
  return [absent ? expected - paidLeave : Math.min(leave.unpaid, missing - paidLeave), expected];
}

function minutesOfDate(day, now, weeklyOvertime) {
  const { worked = 0, overtime = 0, planned = 0, leave = NO_LEAVE } = day;
  const absent = isAbsent(day, now);
  // Approval fixed what its days expect, whatever has become of the rota since.
  const expected = leave.expected || planned;
  const missing = Math.max(0, expected - worked);
  const paidLeave = Math.min(leave.paid, missing);
  return {
    regular: worked - overtime - weeklyOvertime,
    overtime: overtime + weeklyOvertime,
    weeklyOvertime,
    paidLeave,
    absent,
    lost: lostShare({ leave, worked, absent, expected, missing, paidLeave }),
  };
}

/** Each date of the month on which the member was employed, with its pay and its minutes. */
export function paidDates({ company, member, month, days, now }) {
  const threshold = Math.round((company.weekly_overtime_hours ?? Infinity) * 60);
  const dates = [];
  let regularThisWeek = 0;

  datesBearingOn(month).forEach((date, index) => {
    if (index % 7 === 0) regularThisWeek = 0;
    if (!isEmployedOn(member, date)) return;
    const day = days[date] ?? {};
    const regular = (day.worked ?? 0) - (day.overtime ?? 0);
    const weeklyOvertime = Math.max(0, regularThisWeek + regular - threshold);
    regularThisWeek += regular - weeklyOvertime;
    if (monthOf(date) !== month) return;
    dates.push({ date, pay: payOn(member, date), ...minutesOfDate(day, now, weeklyOvertime) });
  });
  return dates;
}
