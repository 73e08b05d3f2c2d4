import { findAll, readAll } from '@tallydoor/functions/core/documents.js';
import { mondayOf, monthOf, plusDays } from '@tallydoor/functions/domain/calendar.js';
import { isAbsent } from '@tallydoor/functions/domain/hours/days.js';
import { balanceOf } from '@tallydoor/functions/domain/leaveBalance.js';
import { adapters, emptyDatabase, newCompany, read, readTimesheet } from '../support/server.js';
import {
  addShift,
  dayLeave,
  grantLeave,
  hourLeave,
  noticesOf,
  payrollOf,
  scanAt,
  send,
} from '../support/steps.js';

let company, manager, person;

const stored = ({ id }) => read(company.docs.leaveRequests.doc(id));
const decide = ({ id }, decision, extras, by = manager) =>
  by.call('decideLeave', { id, decision, ...extras });
const dayOf = async (date) => (await readTimesheet(company, person, monthOf(date))).days[date];

async function ask(leave, who = person) {
  await who.must('requestLeave', leave);
  return leave;
}

async function balance(year) {
  const [ledger, type] = await readAll(
    adapters.db,
    company.docs.leaveLedgers.doc(person.id),
    company.docs.leaveTypes.doc('annual'),
  );
  return balanceOf(ledger, type, year);
}

beforeAll(emptyDatabase);

beforeEach(async () => {
  company = await newCompany();
  manager = company.manager;
  person = await company.hire();
});

test('a new company has the five types', async () => {
  const types = await findAll(company.docs.leaveTypes);
  expect(types.map(({ name, paid, requires_document }) => [name, paid, requires_document])).toEqual(
    [
      ['Annual', true, false],
      ['Marriage', true, false],
      ['Other', true, false],
      ['Sick (report)', true, true],
      ['Unpaid', false, false],
    ],
  );
});

test.each([
  [dayLeave('2026-06-10', '2026-06-09'), { problems: { to: { key: 'endBeforeStart' } } }],
  [hourLeave('2026-06-10', '22:00', '02:00'), { problems: { end: { key: 'sameDayEnd' } } }],
  [dayLeave('2026-06-10', '2026-06-10', { type_id: 'sick' }), { error: 'document-needed' }],
])('the bad request %# is refused', async (leave, refusal) => {
  expect(await person.call('requestLeave', leave)).toMatchObject(refusal);
});

test('of two overlapping requests sent at once, one stays, until it is cancelled', async () => {
  const both = [dayLeave('2026-06-10', '2026-06-12'), hourLeave('2026-06-12', '09:00', '11:00')];
  const replies = await Promise.all(both.map((leave) => person.call('requestLeave', leave)));
  expect(replies.map(({ error }) => error).sort()).toEqual(['leave-overlap', undefined]);

  const [kept, refused] = replies[0].error ? both.toReversed() : both;
  await person.must('cancelLeave', kept);
  expect(await person.call('requestLeave', refused)).toEqual({});
});

test('day leave takes the whole night, so its hours after midnight cannot be asked again', async () => {
  await addShift(company, person, '2026-06-10 22:00-06:00');
  await ask(dayLeave('2026-06-10'));
  expect((await person.call('requestLeave', hourLeave('2026-06-11', '02:00', '06:00'))).error).toBe(
    'leave-overlap',
  );
});

test('a rejection needs a note, and each side is told', async () => {
  const leave = await ask(dayLeave('2026-06-10'));
  expect((await decide(leave, 'rejected', { note: ' ' })).problems).toEqual({
    note: { key: 'noteNeeded' },
  });
  await decide(leave, 'rejected', { note: 'Too few bakers' });

  expect(await stored(leave)).toMatchObject({ status: 'rejected', decided_by: manager.id });
  expect((await person.call('cancelLeave', leave)).error).toBe('already-decided');
  expect([await noticesOf(company, manager), await noticesOf(company, person)]).toEqual([
    ['leaveRequested'],
    ['leaveRejected'],
  ]);
});

test('of two decisions at once, one wins and the other is told', async () => {
  const second = await company.hire({ role: 'manager', name: 'Second' });
  const leave = await ask(dayLeave('2026-06-10'));
  const replies = await Promise.all([
    decide(leave, 'approved'),
    decide(leave, 'rejected', { note: 'No' }, second),
  ]);
  const { status, decided_by_name: name } = await stored(leave);
  expect(status === 'approved' ? replies : replies.toReversed()).toEqual([
    {},
    { error: 'already-decided', name },
  ]);
});

test('a manager decides their own request only while they are the only one', async () => {
  const nextMonday = plusDays(mondayOf(company.today()), 7);
  expect(await decide(await ask(dayLeave(nextMonday), manager), 'approved')).toEqual({});
  await company.hire({ role: 'manager' });
  expect(await decide(await ask(dayLeave(plusDays(nextMonday, 1)), manager), 'approved')).toEqual({
    error: 'own-request',
  });
});

test('approval fixes the minutes, whatever then happens to the rota', async () => {
  const covered = await addShift(company, person, '2026-06-10 09:00-15:00');
  await grantLeave(company, person, dayLeave('2026-06-10', '2026-06-15'));
  await manager.must('deleteShift', { id: covered });
  await addShift(company, person, '2026-06-16 09:00-17:00');
  expect((await payrollOf(company, '2026-06'))[person.id].paid_leave_minutes).toBe(360 + 480);
});

test('approval after the day corrects late and absent, and a withdrawal brings them back', async () => {
  await addShift(company, person, '2026-06-10 09:00-17:00');
  await addShift(company, person, '2026-06-11 09:00-17:00');
  await scanAt(company, person, '2026-06-10 11:00', '2026-06-10 17:00');
  const both = [hourLeave('2026-06-10', '09:00', '11:00'), dayLeave('2026-06-11')];
  const figures = async () => [
    (await dayOf('2026-06-10')).late,
    isAbsent(await dayOf('2026-06-11'), Infinity),
  ];

  for (const leave of both) await grantLeave(company, person, leave);
  expect(await figures()).toEqual([0, false]);
  for (const { id } of both) await manager.must('withdrawLeave', { id, note: 'Wrong person' });
  expect(await figures()).toEqual([110, true]);
  expect(await stored(both[0])).toMatchObject({
    status: 'approved',
    withdrawn: { note: 'Wrong person' },
  });
  expect((await balance(2026)).used).toBe(0);
});

test('holidays and days off count only when ticked', async () => {
  await manager.must('saveHoliday', { date: '2026-06-12', name: 'Founders’ day' });
  const leave = await ask(dayLeave('2026-06-12', '2026-06-14'));
  expect(await decide(leave, 'approved')).toEqual({ error: 'no-counted-day' });
  await decide(leave, 'approved', { ticks: [{ date: '2026-06-13', counted: true }] });
  expect((await stored(leave)).days).toEqual([{ date: '2026-06-13', expected: 480, taken: 480 }]);
});

test('leave of many months stays whole when one month of it changes', async () => {
  await grantLeave(company, person, dayLeave('2026-03-16', '2026-08-14'));
  await addShift(company, person, '2026-05-15 09:00-12:00');
  for (const date of ['2026-03-16', '2026-05-15', '2026-08-14']) {
    expect((await dayOf(date)).leave.paid).toBe(480);
  }
});

test('a balance counts pending, hourly and each year’s own days, and going over takes a yes', async () => {
  const whose = { member_id: person.id, type_id: 'annual' };
  await manager.must('saveLeaveType', {
    id: 'annual',
    name: 'Annual',
    paid: true,
    yearly_days: 20,
  });
  await manager.must('setAllowance', { ...whose, days: 3 });
  await send(manager, 'adjustBalance', { ...whose, year: 2026, days: 1, reason: 'Carried over' });
  await grantLeave(company, person, hourLeave('2026-06-10', '09:00', '11:00'));
  const leave = await ask(dayLeave('2026-12-28', '2027-01-01'));

  expect(await balance(2026)).toMatchObject({ allowance: 4, used: 0.25, pending: 4, left: -0.25 });
  expect((await balance(2027)).left).toBe(2);
  expect((await decide(leave, 'approved')).error).toBe('over-allowance');
  expect(await decide(leave, 'approved', { allow_overdraft: true })).toEqual({});
});

test('a colleague can neither cancel a request nor see the plan behind it', async () => {
  const colleague = await company.hire();
  const leave = await ask(dayLeave('2026-06-10'));
  expect(await colleague.call('cancelLeave', leave)).toEqual({ error: 'no-access' });
  expect(await colleague.call('getLeavePlan', { ...leave, member_id: person.id })).toEqual({
    error: 'no-access',
  });
});
