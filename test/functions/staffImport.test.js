import { findAll } from '@tallydoor/functions/core/documents.js';
import { balanceOf } from '@tallydoor/functions/domain/leaveBalance.js';
import { uniqueEmail } from '../../dev/sample/actors.js';
import { adapters, emptyDatabase, local, newCompany, read } from '../support/server.js';

const TODAY = local('2026-06-10 12:00');

let company, manager;

const outcomesOf = async (rows, extras) =>
  (await manager.must('importStaff', { rows, ...extras })).results.map(({ outcome }) => outcome);
const memberWith = async (email) =>
  (await findAll(company.docs.members.where('email', '==', email)))[0];

beforeAll(emptyDatabase);

beforeEach(async () => {
  company = await newCompany();
  manager = company.manager.at(TODAY);
});

test('a file becomes members, with leave and usual week, and nobody is mailed until asked', async () => {
  const email = uniqueEmail();
  const file = `Ad Soyad;E-posta;Saatlik ücret;Kalan izin;Çalışma günleri;Günlük saat\nŞule Işık;${email};142,50;12,5;Sal-Cmt;7:30`;
  const { rows } = await manager.must('previewStaffList', {
    data: Buffer.from(file).toString('base64'),
  });
  expect(await outcomesOf(rows)).toEqual(['added']);
  expect(await outcomesOf(rows)).toEqual(['unchanged']);

  const member = await memberWith(email);
  expect(member).toMatchObject({
    role: 'staff',
    pay: [{ from: '2026-06-10', hourly_rate: 142.5 }],
    usual_week: { weekdays: [2, 3, 4, 5, 6], minutes: 450 },
  });
  const ledger = await read(company.docs.leaveLedgers.doc(member.id));
  expect(balanceOf(ledger, { id: 'annual', yearly_days: null }, 2026).left).toBe(12.5);

  expect(adapters.mail.to(email)).toEqual([]);
  for (const results of [['sent'], []]) {
    expect(await manager.must('inviteMembers', { member_ids: [member.id] })).toEqual({ results });
  }
});

test('importing again updates by address, leaves the rest alone, and dates changed pay', async () => {
  const pay = [
    { from: '2020-01-01', hourly_rate: 100, base_salary: 3000 },
    { from: '2026-09-01', hourly_rate: 130, base_salary: 3300 },
  ];
  const { email } = await company.hire({ role: 'manager', device_lock: true, pay });
  const before = await memberWith(email);
  const row = { name: 'New Name', email: email.toUpperCase(), hourly_rate: 110 };

  expect(await outcomesOf([row])).toEqual(['pay-date-needed']);
  expect(await outcomesOf([row], { pay_from: '2026-06-01' })).toEqual(['updated']);
  expect(await memberWith(email)).toEqual({
    ...before,
    name: 'New Name',
    pay: [pay[0], { from: '2026-06-01', hourly_rate: 110, base_salary: 3000 }, pay[1]],
  });
});

test('a list cannot demote every manager, or bring a leaver back', async () => {
  const [second, leaver] = [await company.hire({ role: 'manager' }), await company.hire()];
  await manager.must('deactivateMember', { id: leaver.id, left: '2026-01-01' });
  const rows = [second, manager, leaver].map(({ name, email }) => ({ name, email, role: 'staff' }));
  expect(await outcomesOf(rows)).toEqual(['updated', 'last-manager', 'former-member']);
});
