import { readFileSync } from 'node:fs';
import { summarise } from '@tallydoor/functions/domain/hours/summary.js';
import { standingAt, withinMonth } from '@tallydoor/functions/domain/timesheet.js';
import { omit, sumBy } from 'es-toolkit';
import Papa from 'papaparse';
import { emptyDatabase, local, newCompany, read, readTimesheet } from '../support/server.js';
import {
  addShift,
  dayLeave,
  grantLeave,
  newId,
  payrollOf,
  scanAt,
  send,
  sessionForm,
} from '../support/steps.js';

const month = '2026-06';
const JULY = local('2026-07-08 12:00');

let company, manager, person;

const check = (time = JULY) => manager.at(time).must('checkPayroll', { month });
const rowOf = async () => (await payrollOf(company, month, JULY))[person.id];

beforeAll(emptyDatabase);

beforeEach(async () => {
  company = await newCompany();
  manager = company.manager.at(JULY);
  person = await company.hire();
});

const CASES = JSON.parse(readFileSync('test/cases/hours-and-pay.json')).filter(
  (given) => given.expect.gross,
);

test.each(CASES)('through the real functions: $name', async (given) => {
  company = await newCompany({ timezone: given.company.timezone });
  await company.manager.must('saveCompanySettings', {
    ...(await read(company.docs.company)),
    ...given.company,
  });
  person = await company.hire(given.member);
  for (const date of given.holidays) {
    await company.manager.must('saveHoliday', { date, name: 'Holiday' });
  }
  for (const shift of given.shifts) {
    await addShift(company, person, `${shift.date} ${shift.start}-${shift.end}`, shift);
  }
  for (const leave of given.leave) {
    await grantLeave(company, person, {
      ...leave,
      id: newId(),
      type_id: leave.paid ? 'annual' : 'unpaid',
    });
  }
  for (const time of given.sessions.flatMap(Object.values).filter(Boolean)) {
    await person.at(time).scan(company.kiosk);
  }

  const rows = await payrollOf(company, given.month, given.now);
  expect(rows[person.id]).toMatchObject(omit(given.expect, ['days', 'auto_closed']));
});

test('History, Stats, the summary, the export and payroll agree on a messy month', async () => {
  const automatic = { break_minutes: 45, break_mode: 'automatic' };
  for (const when of [
    '05-31 22:00-06:00',
    '06-03 09:00-18:00',
    '06-04 09:00-17:00',
    '06-05 09:00-17:00',
    '06-30 22:00-06:00',
  ]) {
    await addShift(company, person, `2026-${when}`, automatic);
  }
  const scans = [
    '06-01 00:10',
    '06-01 06:00',
    '06-03 09:31:59',
    '06-03 13:02',
    '06-03 13:19',
    '06-03 19:44:30',
    '06-04 09:00',
    '06-13 10:07',
    '06-13 11:00',
    '07-01 00:20',
    '07-01 06:11',
  ];
  await scanAt(company, person, ...scans.map((time) => `2026-${time}`));
  await manager.must(
    'saveSession',
    sessionForm(company, person, '2026-06-20 23:00', '2026-06-21 01:01'),
  );

  const { sessions, days } = withinMonth(
    standingAt(JULY, [await readTimesheet(company, person, month)], 'Europe/Istanbul'),
    month,
  );
  const { people } = await manager.must('exportSessions', { from: '2026-06-01', to: '2026-06-30' });
  const lines = Papa.parse(
    people
      .map((one) => one.lines)
      .join('')
      .trim(),
  ).data;
  const column = (index) => sumBy(lines, (cells) => Number(cells[index]));
  const row = await rowOf();

  const byHand = { worked: 568 + 435 + 53 + 121 + 351, overtime: 73 };
  expect({
    worked: sumBy(sessions, (one) => one.worked_minutes),
    overtime: sumBy(sessions, (one) => one.overtime_minutes),
  }).toEqual(byHand);
  expect(summarise(days, JULY)).toMatchObject({ ...byHand, late: 21 + 130, absent_days: 1 });
  expect((await manager.must('getMonthSummary', { month })).summaries[person.id]).toEqual(
    summarise(days, JULY),
  );
  expect({ worked: Math.round(column(4) * 60), overtime: column(6) }).toEqual(byHand);
  expect({
    worked: row.regular_minutes + row.overtime_minutes,
    overtime: row.overtime_minutes,
  }).toEqual(byHand);
  expect(row).toMatchObject({ gross: '2607.50', absent_days: 1 });
});

test('weekly overtime counts the days of the week that lie in the month before', async () => {
  await manager.must('saveCompanySettings', {
    ...(await read(company.docs.company)),
    weekly_overtime_hours: 15,
  });
  await scanAt(
    company,
    person,
    '2026-06-30 08:00',
    '2026-06-30 18:00',
    '2026-07-01 08:00',
    '2026-07-01 18:00',
  );
  expect((await payrollOf(company, '2026-07'))[person.id]).toMatchObject({
    regular_minutes: 300,
    overtime_minutes: 300,
  });
});

test('leavers get a row for their last month, and for a later adjustment', async () => {
  await scanAt(company, person, '2026-05-04 09:00', '2026-05-04 10:00');
  await manager.must('deactivateMember', { id: person.id, left: '2026-05-20' });
  expect((await payrollOf(company, '2026-05'))[person.id].gross).toBe('100.00');
  expect(await rowOf()).toBeUndefined();

  await send(manager, 'addPayAdjustment', {
    member_id: person.id,
    month,
    amount: '12,34',
    reason: 'Missed in May',
  });
  expect((await rowOf()).gross).toBe('12.34');
});

test('a salaried member with overtime and no hourly rate is pointed out', async () => {
  person = await company.hire({ pay: [{ from: '2020-01-01', hourly_rate: 0, base_salary: 3000 }] });
  await addShift(company, person, '2026-06-10 09:00-17:00');
  await scanAt(company, person, '2026-06-10 09:00', '2026-06-10 17:00');
  expect((await rowOf()).lacks_rate).toBe(false);
  await scanAt(company, person, '2026-06-10 17:10', '2026-06-10 17:30');
  expect(await rowOf()).toMatchObject({ lacks_rate: true, gross: '3000.00' });
});

test('each thing in the way of the lock is listed, and stops it', async () => {
  await addShift(company, person, '2026-06-30 22:00-06:00');
  const { id } = await scanAt(company, person, '2026-06-30 22:00');
  const leave = dayLeave('2026-06-10');
  await person.must('requestLeave', leave);
  const question = await send(person.at(JULY), 'questionDay', {
    date: '2026-06-09',
    reason: 'Why?',
  });
  const kindsAt = async (time) => (await check(local(time))).obstacles.map(({ kind }) => kind);

  expect(await kindsAt('2026-07-01 09:59')).toEqual(['running', 'corrections', 'leave']);
  expect(await kindsAt('2026-07-01 10:00')).toEqual(['open', 'corrections', 'leave']);
  expect(await kindsAt('2026-07-01 14:00')).toEqual(['unreviewed', 'corrections', 'leave']);

  await rowOf();
  for (const clear of [
    () => manager.must('acceptSessions', { ids: [id] }),
    () => person.must('cancelLeave', leave),
    () => person.must('cancelCorrection', { id: question }),
  ]) {
    expect(await manager.call('lockPayroll', { month })).toEqual({ error: 'lock-blocked' });
    await clear();
  }
  expect(await manager.call('lockPayroll', { month })).toEqual({});
});

test('an outdated draft says so, and cannot be locked', async () => {
  await scanAt(company, person, '2026-06-10 09:00', '2026-06-10 17:00');
  await rowOf();
  expect((await check()).is_outdated).toBe(false);
  await manager.must('saveMember', {
    ...person.form,
    pay: [{ from: '2020-01-01', hourly_rate: 101 }],
  });

  expect((await check()).is_outdated).toBe(true);
  expect(await manager.call('lockPayroll', { month })).toEqual({ error: 'draft-outdated' });
  expect((await rowOf()).gross).toBe('808.00');
});
