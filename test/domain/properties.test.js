import { sumMoneyTexts } from '@tallydoor/functions/domain/pay/money.js';
import { payStatement } from '@tallydoor/functions/domain/pay/statement.js';
import { BREAK_MODES } from '@tallydoor/functions/domain/shifts.js';
import { minutesOf, spanOf } from '@tallydoor/functions/domain/spans.js';
import { dateAt, MINUTE } from '@tallydoor/functions/domain/time.js';
import {
  calculate,
  mergeRecords,
  splitByMonth,
  withinMonth,
} from '@tallydoor/functions/domain/timesheet.js';
import { packTimesheet, unpackTimesheet } from '@tallydoor/functions/domain/timesheetFormat.js';
import { range, sumBy, uniq } from 'es-toolkit';
import * as fc from 'fast-check';

// The records run over the night on which the clocks go back, and over the month's edge.
const ZONE = 'Europe/Berlin';
const START = Date.parse('2026-10-23T00:00+02:00');
const NOW = Date.parse('2027-01-01');
const MONTHS = ['2026-10', '2026-11'];

/** Spans one after another, each with a pause before it. */
const spans = (extras) =>
  fc
    .array(
      fc.record({
        pause: fc.oneof(fc.constant(0), fc.nat(300), fc.nat(2500)),
        length: fc.integer({ min: 61, max: 900 }),
        ...extras,
      }),
      { maxLength: 16, size: 'max' },
    )
    .map((steps) => {
      let end = START;
      return steps.map(({ pause, length, ...rest }, id) => {
        const start = end + pause * MINUTE;
        end = start + length * MINUTE;
        return { id, start, end, ...rest };
      });
    });

const figures = fc
  .record({
    shifts: spans({ break_minutes: fc.nat(60), break_mode: fc.constantFrom(...BREAK_MODES) }),
    sessions: spans({ auto_closed: fc.boolean() }),
  })
  .map(({ shifts, sessions }) => ({
    leave: [],
    shifts: shifts.map((shift) => ({ ...shift, date: dateAt(shift.start, ZONE) })),
    sessions: sessions.map(({ start, end, ...rest }) => ({
      ...rest,
      check_in: start + 59_999,
      check_out: end + 1,
      grace_minutes: 10,
      review_overtime_minutes: 60,
    })),
  }))
  .map((records) => calculate(records, ZONE));

const cents = fc.integer({ min: 1, max: 5_000_000 }).map((amount) => amount / 100);
const pay = (from) =>
  fc.record({
    from: fc.constant(from),
    hourly_rate: cents,
    base_salary: fc.option(cents, { freq: 2 }),
  });
const terms = fc.record({
  company: fc.record({
    overtime_multiplier: fc.constantFrom(1, 1.25, 1.5),
    weekly_overtime_hours: fc.option(fc.integer({ min: 5, max: 45 })),
  }),
  member: fc.record({
    spells: fc.constant([{ joined: '2020-01-01', left: null }]),
    pay: fc.tuple(pay('2020-01-01'), pay('2026-10-28')),
  }),
});

const holds = (...args) =>
  fc.assert(fc.property(...args), { seed: Number(process.env.SEED ?? 2026), numRuns: 1000 });
const worked = (sessions) => sumBy(sessions, (session) => session.worked_minutes);

test('every session and shift is in one work period at most, and only breaks come off', () => {
  holds(figures, ({ periods, sessions }) => {
    const joined = periods.flatMap((period) => period.shifts);
    expect(uniq(joined)).toHaveLength(joined.length);
    expect(sessions.map(({ id }) => id)).toEqual(range(sessions.length));

    for (const period of periods) {
      const deducted =
        sumBy(period.sessions, (session) => minutesOf(spanOf(session))) - worked(period.sessions);
      expect(deducted).toBeGreaterThanOrEqual(0);
      expect(deducted).toBeLessThanOrEqual(sumBy(period.shifts, (shift) => shift.break_minutes));
    }
    for (const session of sessions) {
      const ascending = [
        0,
        session.overtime_minutes,
        session.worked_minutes,
        minutesOf(spanOf(session)),
      ];
      expect(ascending).toEqual(ascending.toSorted((one, other) => one - other));
    }
  });
});

test('each month alone gives the figures that all months give together', () => {
  holds(figures, (whole) => {
    const byMonth = splitByMonth(whole);
    expect(mergeRecords(Object.values(byMonth))).toEqual(mergeRecords([whole]));
    for (const [month, timesheet] of Object.entries(byMonth)) {
      const alone = calculate(unpackTimesheet(packTimesheet(timesheet)), ZONE);
      expect(withinMonth(alone, month)).toEqual(withinMonth(whole, month));
    }
  });
});

test('every worked minute is paid once, and a statement’s lines add up to its gross', () => {
  holds(figures, terms, ({ days, sessions }, given) => {
    const statements = MONTHS.map((month) => payStatement({ ...given, month, days, now: NOW }));
    expect(
      sumBy(statements, ({ totals }) => totals.regular_minutes + totals.overtime_minutes),
    ).toBe(worked(sessions));
    for (const { lines, totals } of statements) {
      expect(sumMoneyTexts(lines.map(({ amount }) => amount))).toBe(totals.gross);
    }
  });
});
