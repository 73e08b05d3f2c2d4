import { emptyDatabase, newCompany, read } from '../support/server.js';

let company, manager;

beforeAll(emptyDatabase);

beforeEach(async () => {
  company = await newCompany();
  manager = company.manager;
});

test('the time zone can change only until the first session', async () => {
  const settings = await read(company.docs.company);
  const moveTo = (timezone) => manager.call('saveCompanySettings', { ...settings, timezone });
  expect((await moveTo('Mars/Olympus')).error).toBe('invalid-input');
  expect(await moveTo('Asia/Tokyo')).toEqual({});

  await manager.scan(company.kiosk);
  expect(await moveTo('Europe/Berlin')).toEqual({ error: 'timezone-fixed', field: 'timezone' });
  expect(await moveTo('Asia/Tokyo')).toEqual({});
});

test('two branches cannot share a name', async () => {
  const reply = await manager.call('saveBranch', { id: 'second', name: ' HARBOUR' });
  expect(reply).toEqual({ error: 'name-taken', field: 'name' });
});

test('a branch closes once it has no staff and no kiosk', async () => {
  const person = await company.hire();
  const close = () => manager.call('closeBranch', company.branch);
  expect(await close()).toEqual({ error: 'branch-in-use' });
  await manager.must('revokeKiosk', { id: company.kiosk.id });
  expect(await close()).toEqual({ error: 'branch-in-use' });
  await manager.must('saveMember', { ...person.form, branch_id: null });

  expect(await close()).toEqual({});
  expect((await manager.call('saveMember', person.form)).error).toBe('branch-unknown');
});
