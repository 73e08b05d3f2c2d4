import { groupBy, sumBy } from 'es-toolkit';
import { exact, sumExact, toMoneyText, ZERO } from './money.js';
import { datesBearingOn, paidDates } from './paidDates.js';

const DEDUCTION_DAYS = 30;

const isSalaried = ({ pay }) => Boolean(pay.base_salary);

/**
 * What each kind of line pays for on a date, as `quantity / per` of a `rate`. The quantity is in
 * minutes, or is one whole day.
 */
function entriesOf(paid, daysInMonth) {
  const { hourly_rate: hourly, base_salary: salary } = paid.pay;
  const byTheHour = (kind, quantity) => ({ kind, quantity, per: 60, rate: hourly ?? 0 });
  const overtime = { ...byTheHour('overtime', paid.overtime), weekly: paid.weeklyOvertime };
  if (!isSalaried(paid)) {
    return [byTheHour('regular', paid.regular), byTheHour('paid_leave', paid.paidLeave), overtime];
  }
  const [lost, outOf] = paid.lost;
  return [
    { kind: 'salary', quantity: 1, per: daysInMonth, rate: salary },
    {
      kind: paid.absent ? 'absence' : 'unpaid_leave',
      quantity: -lost,
      per: outOf * DEDUCTION_DAYS,
      rate: salary,
    },
    overtime,
  ];
}

const KINDS = ['salary', 'regular', 'paid_leave', 'overtime', 'absence', 'unpaid_leave'];
const SALARY_KINDS = ['salary', 'absence', 'unpaid_leave'];

export const amountOfDay = ({ multiplier = 1 }, { quantity, per, rate }) =>
  exact(rate).mul(quantity, per).mul(exact(multiplier));

/** The share of a day that a deduction's entry stands for. */
export const lostShareOf = ({ quantity, per }) => (-quantity * DEDUCTION_DAYS) / per;

function lineOf(kind, entries, company) {
  const line = { kind, ...(kind === 'overtime' && { multiplier: company.overtime_multiplier }) };
  // Whole minutes add up exactly, so days at one rate need only one multiplication.
  const alike = Object.values(groupBy(entries, ({ rate, per }) => `${rate}/${per}`));
  const amounts = alike.map((same) =>
    amountOfDay(line, { ...same[0], quantity: sumBy(same, ({ quantity }) => quantity) }),
  );
  return { ...line, amount: sumExact(amounts), days: entries.map(({ kind: _, ...day }) => day) };
}

/** The salary part is never below 0, and is 0 when every salaried date is wholly lost. */
function salaryLimit(dates, lines) {
  const part = sumExact(
    lines.filter(({ kind }) => SALARY_KINDS.includes(kind)).map(({ amount }) => amount),
  );
  const isAllLost = dates.filter(isSalaried).every(({ lost }) => lost[0] === lost[1]);
  return isAllLost || part.lt(0) ? part.neg() : ZERO;
}

const lineUnlessZero = (kind, amount) => (amount.equals(0) ? [] : [{ kind, amount, days: [] }]);

/**
 * A member's pay for a month: its `totals`, and `lines` that add up to the gross. `days` are their
 * figures on `datesBearingOn(month)`. The gross is rounded once; a last line shows any cent by
 * which the rounded lines miss it.
 */
export function payStatement({ adjustments = [], ...given }) {
  const dates = paidDates(given);
  const daysInMonth = Number(datesBearingOn(given.month).at(-1).slice(-2));
  const entries = dates.flatMap((paid) =>
    entriesOf(paid, daysInMonth)
      .filter(({ quantity }) => quantity !== 0)
      .map((entry) => ({ date: paid.date, ...entry })),
  );
  const byKind = groupBy(entries, ({ kind }) => kind);
  const earned = KINDS.filter((kind) => byKind[kind]).map((kind) =>
    lineOf(kind, byKind[kind], given.company),
  );
  const adjusted = adjustments.map(({ id, reason, amount }) => ({
    kind: 'adjustment',
    id,
    reason,
    amount: exact(amount),
    days: [],
  }));
  const lines = [
    ...earned,
    ...lineUnlessZero('salary_limit', salaryLimit(dates, earned)),
    ...adjusted,
  ];

  const gross = toMoneyText(sumExact(lines.map(({ amount }) => amount)));
  const shown = sumExact(lines.map(({ amount }) => exact(toMoneyText(amount))));
  lines.push(...lineUnlessZero('rounding', exact(gross).sub(shown)));

  return {
    lines: lines.map((line) => ({ ...line, amount: toMoneyText(line.amount) })),
    totals: {
      regular_minutes: sumBy(dates, (paid) => paid.regular),
      overtime_minutes: sumBy(dates, (paid) => paid.overtime),
      paid_leave_minutes: sumBy(dates, (paid) => paid.paidLeave),
      absent_days: dates.filter((paid) => paid.absent).length,
      adjustments: toMoneyText(sumExact(adjusted.map(({ amount }) => amount))),
      lacks_rate: entries.some(({ rate }) => rate === 0),
      gross,
    },
  };
}
