import { boardLine } from '@tallydoor/functions/domain/boardLine.js';
import { liveStatusAt } from '@tallydoor/functions/domain/hours/liveStatus.js';
import { leavePeriod } from '@tallydoor/functions/domain/leave.js';
import { packLine, unpackLine } from '@tallydoor/functions/domain/pageFormat.js';
import { shiftOn } from '@tallydoor/functions/domain/shifts.js';
import { calculate } from '@tallydoor/functions/domain/timesheet.js';

const company = { timezone: 'UTC', grace_minutes: 10 };
const at = (text) => Date.parse(`2026-06-${text.replace(' ', 'T')}Z`);
const night = shiftOn('2026-06-10', { start: '22:00', end: '06:00', break_minutes: 0 }, 'UTC');

/** The line is made once, at the night's start, and only the time moves on. */
function statusAt(time, others) {
  const records = calculate({ shifts: [night], sessions: [], leave: [], ...others }, 'UTC');
  const line = unpackLine(packLine(boardLine(records, night.start, 'UTC')));
  return liveStatusAt(at(time), company)(line).status;
}

test('someone who misses a night is off, then late, then absent until that day ends', () => {
  const times = ['10 22:10', '10 22:11', '11 05:59', '11 06:00', '12 00:00'];
  expect(times.map((time) => statusAt(time))).toEqual(['off', 'late', 'late', 'absent', 'off']);
});

test('day leave holds through its night, and hourly leave only for its hours', () => {
  const leaveOf = (period) => ({ leave: [{ ...leavePeriod(period, 'UTC'), days: [] }] });
  expect(statusAt('11 03:00', leaveOf({ unit: 'day', from: night.date, to: night.date }))).toBe(
    'leave',
  );
  const firstHour = leaveOf({ unit: 'hour', date: night.date, start: '22:00', end: '23:00' });
  expect(['10 22:59', '10 23:10', '10 23:11'].map((time) => statusAt(time, firstHour))).toEqual([
    'leave',
    'off',
    'late',
  ]);
});

test('someone on a break is off, and a forgotten session ends without a write', () => {
  const session = {
    id: 's',
    grace_minutes: 10,
    check_in: at('10 22:00'),
    check_out: at('11 01:00'),
  };
  expect(statusAt('11 01:20', { sessions: [session] })).toBe('off');

  const forgotten = { sessions: [{ ...session, check_out: null }] };
  expect(['11 13:59', '11 14:00'].map((time) => statusAt(time, forgotten))).toEqual([
    'working',
    'off',
  ]);
});

test('someone who missed the night but has worked since is no longer shown as absent', () => {
  const sessions = [{ id: 's', check_in: at('11 12:00'), check_out: at('11 13:00') }];
  expect([statusAt('11 14:00'), statusAt('11 14:00', { sessions })]).toEqual(['absent', 'off']);
});

test('a missed first half of a split shift is no absence until the second has ended', () => {
  const shifts = [
    ['08:00', '12:00'],
    ['16:00', '20:00'],
  ].map(([start, end]) => shiftOn('2026-06-11', { start, end, break_minutes: 0 }, 'UTC'));
  const times = ['11 13:00', '11 16:11', '11 20:00'];
  expect(times.map((time) => statusAt(time, { shifts }))).toEqual(['off', 'late', 'absent']);
});
