import { liveStatus } from '@tallydoor/functions/domain/hours/liveStatus.js';
import { leavePeriod } from '@tallydoor/functions/domain/leave.js';
import { AWAY } from '@tallydoor/functions/domain/presence.js';
import { shiftOn } from '@tallydoor/functions/domain/shifts.js';

const company = { timezone: 'UTC', grace_minutes: 10 };
const at = (text) => Date.parse(`2026-06-${text.replace(' ', 'T')}Z`);
const night = shiftOn('2026-06-10', { start: '22:00', end: '06:00', break_minutes: 0 }, 'UTC');

const statusAt = (time, records, presence) =>
  liveStatus(
    { ...AWAY, ...presence },
    { shifts: [night], leave: [], ...records },
    { now: at(time), company },
  ).status;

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
    date: night.date,
    check_in: at('10 22:00'),
    check_out: at('11 01:00'),
  };
  expect(statusAt('11 01:20', {}, { recent: [session] })).toBe('off');

  const open = { ...session, check_out: null };
  const presence = { open, auto_close_at: at('11 14:00') };
  expect(['11 13:59', '11 14:00'].map((time) => statusAt(time, {}, presence))).toEqual([
    'working',
    'off',
  ]);
});
