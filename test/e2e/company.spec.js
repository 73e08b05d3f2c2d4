import { range } from 'es-toolkit';
import { PASSWORD } from '../../dev/sample/logins.js';
import { adapters, read } from '../support/server.js';
import { dayLeave } from '../support/steps.js';
import { DESK } from './support/browser.js';
import { expect, test } from './support/fixtures.js';

test('200 people are imported from a file, and a second import dates a pay change', async ({
  company,
  open,
}) => {
  const lines = range(200).map(
    (number) => `Person ${number};p${number}@example.com;Kadıköy;142,50`,
  );
  const file = (...rows) =>
    Buffer.from(['Staff 2026', 'Name;E-mail;Branch;Wage', ...rows].join('\r\n'));
  const desk = await open(company.manager, { viewport: DESK, path: '/staff-list' });
  async function chooseAndMatch(bytes) {
    await desk.tap('Import a staff list');
    await desk.choose('Choose a file', 'staff.csv', bytes, 'text/csv');
    await desk.tap('Change the columns');
    await desk.select('Wage', 'Hourly rate');
    await desk.sees(/p0@example\.com · Kadıköy · TRY/);
  }

  await chooseAndMatch(file(...lines, 'No Address;;Harbour;1'));
  for (const text of ['Line 203', 'The e-mail address is missing.', 'Add 1 new branch']) {
    await desk.sees(text);
  }
  await desk.picture('ImportPreview');
  await desk.tap('Import 200 people');
  await desk.sees('200 added, 0 updated, 0 unchanged');
  await desk.tap('Done');

  await chooseAndMatch(file(lines[0].replace('142,50', '150'), lines[1]));
  await desk.fill({ 'Changed pay counts from': '2026-07-01' });
  await desk.tap('Import 2 people');
  await desk.sees('0 added, 1 updated, 1 unchanged');
  await desk.tap('Send 2 waiting invitations');
  await desk.sees('2 invitations sent');

  await desk.tap('Live board');
  await desk.sees('Person 0');
  expect(await desk.page.getByRole('row').count()).toBeLessThan(50);
});

test('a desk has addresses, a working back button and the keyboard', async ({ company, open }) => {
  const { page, button, sees } = await open(company.manager, { viewport: DESK });
  await button('Live board').focus();
  await page.keyboard.press('Tab');
  await page.keyboard.press('Enter');
  await expect(page).toHaveURL('/rota');
  await button('Staff').click();
  await button(/Maya Manager/).click();
  await expect(page).toHaveURL(`/person?id=${company.manager.id}`);

  await page.goBack();
  await expect(page).toHaveTitle('Staff · Tallydoor');
  await page.goBack();
  await sees('Copy a week');
});

test('a person downloads their data, changes their password and deletes their login', async ({
  company,
  open,
}) => {
  const person = await company.hire();
  const [other, phone] = [await open(person), await open(person, { path: '/profile' })];
  expect(JSON.parse(await phone.download('Download my data')).member.email).toBe(person.email);

  await phone.tap('Change password');
  await phone.fill({ Password: PASSWORD, 'New password': 'a new password' });
  await phone.tap('Change password');
  await phone.sees('Password changed');
  await other.lacks('Worked today');

  await phone.tap('Delete my login');
  await phone.fill({ Password: 'a new password' });
  await phone.tap('Delete my login');
  await phone.sees('Welcome back');
  expect(await read(company.docs.members.doc(person.id))).toMatchObject({
    auth_user_id: null,
    active: true,
  });
});

test('in Turkish, screens, notices and mail follow', async ({ company, open }) => {
  const phone = await open(company.manager, { path: '/profile' });
  await phone.pick('Türkçe');
  await phone.tab('Bugün');
  await phone.sees('10 Haziran Çarşamba');
  await expect
    .poll(async () => (await read(company.docs.members.doc(company.manager.id))).language)
    .toBe('tr');

  const person = await company.hire();
  await person.must('requestLeave', dayLeave('2026-06-15'));
  await phone.sees('Sam Staff izin istiyor');
  expect(adapters.mail.to(person.email)[0].subject).toBe(
    'Harbour Bakery sizi Tallydoor’a davet ediyor',
  );
});
