import { actor } from '../../dev/sample/actors.js';
import { adapters, emptyDatabase, idTokenFor, newCompany } from '../support/server.js';
import { payrollOf, scanAt } from '../support/steps.js';

let company, person;

beforeAll(async () => {
  await emptyDatabase();
  company = await newCompany();
});

beforeEach(async () => {
  person = await company.hire();
  await scanAt(company, person, '2026-06-10 09:00', '2026-06-10 17:00');
});

test('a person’s download holds their records and no colleague’s', async () => {
  const colleague = await company.hire();
  await scanAt(company, colleague, '2026-06-10 09:00');
  const data = await person.must('exportMyData');
  expect(data).toMatchObject({
    member: { email: person.email },
    sessions: [{ worked_minutes: 480 }],
  });
  expect(JSON.stringify(data)).not.toContain(colleague.id);
});

test('deleting a login takes a fresh sign-in, and leaves the company its records', async () => {
  const stale = actor(adapters, { ...person.token, iat: person.token.auth_time + 3600 });
  expect(await stale.call('deleteMyLogin', { email: person.email })).toEqual({
    error: 'password-needed',
  });
  await person.must('deleteMyLogin', { email: person.email });

  expect(await idTokenFor(person.email)).toBeUndefined();
  expect(await person.call('exportMyData')).toEqual({ error: 'no-access' });
  expect((await payrollOf(company, '2026-06'))[person.id].gross).toBe('800.00');
});

test('the last manager cannot delete their login', async () => {
  const { manager } = company;
  expect(await manager.call('deleteMyLogin', { email: manager.email })).toEqual({
    error: 'last-manager',
  });
});
