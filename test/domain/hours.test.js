// Cases at the edges of the rules. All fall in June 2026 in Istanbul; '10 09:00' is the 10th.
import { clockAt, dateAt, instantAt } from '@tallydoor/functions/domain/time.js';
import { resultOf } from '../cases/translate.js';

const at = (text) => text && `2026-06-${text.replace(' ', 'T')}+03:00`;
const shift = (day, start, end, extras) => ({ date: `2026-06-${day}`, start, end, ...extras });
const session = (from, to = null) => ({ in: at(from), out: at(to) });
const hours = (day, start, end, paid = true) => ({
  unit: 'hour',
  date: `2026-06-${day}`,
  start,
  end,
  paid,
});
const salaried = {
  joined: '2020-01-01',
  pay: [{ from: '2020-01-01', hourly_rate: 100, base_salary: 30000 }],
};

const result = (given) =>
  resultOf({
    month: '2026-06',
    now: '2026-07-08T12:00+03:00',
    company: { timezone: 'Europe/Istanbul', grace_minutes: 10, overtime_multiplier: 1.5 },
    member: { joined: '2020-01-01', pay: [{ from: '2020-01-01', hourly_rate: 100 }] },
    ...given,
  });

test('a session between two shifts joins the later on a tie, and neither beyond four hours', () => {
  const shifts = [shift(10, '14:00', '20:00'), shift(11, '03:00', '09:00')];
  expect(Object.keys(result({ shifts, sessions: [session('10 23:00', '11 00:00')] }).days)).toEqual(
    ['2026-06-11'],
  );
  const absencesWith = (from) =>
    result({ shifts: [shift(10, '14:00', '20:00')], sessions: [session(from, '11 01:00')] })
      .absent_days;
  expect([absencesWith('11 00:00'), absencesWith('11 00:01')]).toEqual([0, 1]);
});

test('without a shift, a pause of up to two hours keeps a night on one date', () => {
  const datesWith = (back) =>
    Object.keys(
      result({ sessions: [session('10 20:00', '10 23:00'), session(back, '11 04:00')] }).days,
    );
  expect(datesWith('11 01:00')).toEqual(['2026-06-10']);
  expect(datesWith('11 01:01')).toEqual(['2026-06-10', '2026-06-11']);
});

test('an automatic break never takes a day below six hours', () => {
  const shifts = [shift(10, '09:00', '18:00', { break_minutes: 60, break_mode: 'automatic' })];
  const workedUntil = (end) =>
    result({ shifts, sessions: [session('10 09:00', end)] }).regular_minutes;
  expect(['10 15:00', '10 15:30', '10 16:01'].map(workedUntil)).toEqual([360, 360, 361]);
});

test('auto-close takes back-to-back shifts as one, and stops where leave runs to their end', () => {
  const given = {
    shifts: [shift(10, '14:00', '22:00'), shift(10, '22:00', '06:00')],
    sessions: [session('10 14:00')],
  };
  expect(result({ ...given, now: at('11 07:59') }).auto_closed).toBe(0);
  expect(result({ ...given, now: at('11 08:00') }).regular_minutes).toBe(960);
  const leave = [hours(10, '23:00', '00:00'), hours(11, '00:00', '06:00')];
  expect(result({ ...given, leave })).toMatchObject({
    regular_minutes: 540,
    paid_leave_minutes: 420,
  });
});

test('an open session that runs into the next date’s shift is no absence', () => {
  const shifts = [shift(10, '20:00', '02:00'), shift(11, '02:00', '06:00')];
  expect(result({ shifts, sessions: [session('10 20:00')], now: at('11 07:00') }).absent_days).toBe(
    0,
  );
});

test('on a day of leave nobody is late, and work is not paid twice', () => {
  const leave = [{ unit: 'day', from: '2026-06-10', to: '2026-06-10', paid: true }];
  const { days, gross } = result({
    shifts: [shift(10, '09:00', '17:00')],
    sessions: [session('10 13:00', '10 15:00')],
    leave,
  });
  expect([days['2026-06-10'].late, gross]).toEqual([0, '800.00']);
});

test('hourly leave counts its own length only in a week with no shift', () => {
  const leave = [hours(10, '09:00', '11:00')];
  expect(result({ leave }).paid_leave_minutes).toBe(120);
  expect(result({ leave, shifts: [shift(12, '09:00', '17:00')] }).paid_leave_minutes).toBe(0);
});

test('a February that is wholly unpaid pays nothing, although it has only 28 days', () => {
  const leave = [{ unit: 'day', from: '2026-02-01', to: '2026-02-28', paid: false }];
  expect(result({ month: '2026-02', member: salaried, leave }).gross).toBe('0.00');
});

test('half a cent rounds up, where floats would round down', () => {
  const member = { joined: '2020-01-01', pay: [{ from: '2020-01-01', hourly_rate: 2.01 }] };
  expect(result({ member, sessions: [session('10 09:00', '10 09:30')] }).gross).toBe('1.01');
});

test.each([
  ['2026-10-25', '02:30', 'Europe/Berlin', '2026-10-25T02:30+02:00'],
  ['2026-03-29', '02:30', 'Europe/Berlin', '2026-03-29T03:30+02:00'],
  ['2026-11-01', '01:30', 'America/New_York', '2026-11-01T01:30-04:00'],
  ['2026-04-05', '01:45', 'Australia/Lord_Howe', '2026-04-05T01:45+11:00'],
  ['2026-09-06', '00:00', 'America/Santiago', '2026-09-06T01:00-03:00'],
])('%s %s in %s is %s', (date, clock, zone, expected) => {
  const instant = instantAt(date, clock, zone);
  expect(instant).toBe(Date.parse(expected));
  expect(`${dateAt(instant, zone)}T${clockAt(instant, zone)}`).toBe(expected.slice(0, 16));
});
