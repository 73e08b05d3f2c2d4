import { randomUUID } from 'node:crypto';
import { keyBy } from 'es-toolkit';
import { uniqueEmail } from '../../dev/sample/actors.js';
import {
  contentsOf,
  emptyDatabase,
  local,
  newCompany,
  read,
  recordsOf,
  runJob,
} from '../support/server.js';

let company, manager, person;

const stored = (who = person) => read(company.docs.members.doc(who.id));

beforeAll(emptyDatabase);

beforeEach(async () => {
  company = await newCompany();
  manager = company.manager;
  person = await company.hire();
});

test('details are stored tidy, and pay in date order', async () => {
  const pay = [
    { from: '2026-06-15', hourly_rate: '142,50', base_salary: '' },
    { from: '2020-01-01', hourly_rate: 100, base_salary: '30000' },
  ];
  await manager.must('saveMember', { ...person.form, name: '  Şule Işık ', pay, active: false });
  expect(await stored()).toMatchObject({
    name: 'Şule Işık',
    active: true,
    pay: [
      { from: '2020-01-01', hourly_rate: 100, base_salary: 30000 },
      { from: '2026-06-15', hourly_rate: 142.5, base_salary: null },
    ],
  });
});

test('bad details are refused by field, and change nothing', async () => {
  const before = await contentsOf(company);
  const pay = [{ from: '2026-02-30', hourly_rate: '1,250' }];
  const form = { ...person.form, name: 'x'.repeat(101), email: 42, left: '2019-01-01', pay };
  expect((await manager.call('saveMember', form)).problems).toEqual({
    name: { key: 'tooLong', max: 100 },
    email: { key: 'invalid' },
    left: { key: 'leftBeforeJoining' },
    'pay[0].from': { key: 'date' },
    'pay[0].hourly_rate': { key: 'amount' },
  });
  expect(await contentsOf(company)).toEqual(before);
});

test('an address is used once in a company, whatever its case', async () => {
  const twin = { ...person.form, id: randomUUID(), email: person.email.toUpperCase() };
  expect(await manager.call('saveMember', twin)).toEqual({ error: 'email-taken', field: 'email' });
});

describe('a company keeps one manager', () => {
  test('when the last one tries to leave, even on a later date', async () => {
    for (const left of [company.today(), '2099-01-01']) {
      const reply = await manager.call('deactivateMember', { id: manager.id, left });
      expect(reply).toEqual({ error: 'last-manager' });
    }
  });

  test('when two deactivate each other at once', async () => {
    const second = await company.hire({ role: 'manager' });
    const left = company.today();
    await Promise.all([
      manager.call('deactivateMember', { id: second.id, left }),
      second.call('deactivateMember', { id: manager.id, left }),
    ]);
    const both = [await stored(manager), await stored(second)];
    expect(both.filter((member) => member.active)).toHaveLength(1);
  });
});

test('deactivating closes the open session and holds at once', async () => {
  await person.at(local('2026-06-10 09:00')).scan(company.kiosk);
  const noon = local('2026-06-10 12:00');
  await manager.at(noon).must('deactivateMember', { id: person.id, left: '2026-06-10' });

  expect(await recordsOf(company.docs.sessions, person)).toMatchObject([{ check_out: noon }]);
  expect(await person.scan(company.kiosk)).toEqual({ error: 'no-access' });
});

test('a later leaving date deactivates once that date and its work are over', async () => {
  await manager
    .at(local('2026-06-01 09:00'))
    .must('saveMember', { ...person.form, left: '2026-06-10' });
  await person.at(local('2026-06-10 22:00')).scan(company.kiosk);

  await runJob('deactivateLeavers', local('2026-06-11 00:05'));
  expect((await person.at(local('2026-06-11 06:00')).scan(company.kiosk)).action).toBe('check_out');
  await runJob('deactivateLeavers', local('2026-06-11 06:05'));
  expect(await stored()).toMatchObject({ active: false, leaves_at: null });
});

test('rehiring adds a spell and brings the login back', async () => {
  await manager.must('deactivateMember', { id: person.id, left: '2025-03-31' });
  const rehire = (joined) => manager.call('rehireMember', { id: person.id, joined });
  expect((await rehire('2025-03-31')).error).toBe('joined-before-leaving');
  await rehire('2026-01-05');

  expect((await stored()).spells).toEqual([
    { joined: '2020-01-01', left: '2025-03-31' },
    { joined: '2026-01-05', left: null },
  ]);
  expect((await person.scan(company.kiosk)).action).toBe('check_in');
});

test('changes of role and address are audited, and a new address ends the old login', async () => {
  await manager.must('saveMember', {
    ...person.form,
    role: 'manager',
    email: uniqueEmail(),
    reason: 'Promoted',
  });
  const trail = keyBy(await recordsOf(company.docs.audit, person), ({ kind }) => kind);
  expect(trail).toMatchObject({
    role_changed: {
      actor_id: manager.id,
      before: { role: 'staff' },
      after: { role: 'manager' },
      reason: 'Promoted',
    },
    email_changed: { before: { email: person.email } },
  });
  expect(await person.scan(company.kiosk)).toEqual({ error: 'no-access' });
});
