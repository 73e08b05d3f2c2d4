import { adapters, read } from '../support/server.js';
import { expect, test } from './support/fixtures.js';

test('sign-in explains what is wrong', async ({ company, open }) => {
  const phone = await open();
  await phone.tap('Sign in');
  await expect(phone.text('This is needed.')).toHaveCount(2);

  await phone.fill({ 'E-mail address': company.manager.email, Password: 'not the password' });
  await phone.tap('Sign in');
  await phone.sees('The address or the password is wrong.');

  await phone.context.setOffline(true);
  await phone.tap('Sign in');
  await phone.sees('Needs a connection');
});

test('a sign-in survives a restart, and signing out clears the stored copies', async ({
  company,
  open,
}) => {
  const phone = await open(await company.hire());
  const stored = () => phone.page.evaluate(() => JSON.stringify(localStorage));
  await phone.page.reload();
  await phone.sees('Sam Staff');
  await expect.poll(stored).toContain('Sam Staff');

  await phone.tab('Profile');
  await phone.tap('Sign out');
  await phone.sees('Welcome back');
  await expect.poll(stored).not.toContain('Sam Staff');
});

test('a forgotten password is replaced with a mailed code', async ({ company, open }) => {
  const { email } = await company.hire();
  const phone = await open();
  await phone.tap('Forgot your password?');
  await phone.fill({ 'E-mail address': email });
  await phone.tap('Send code');
  await phone.sees('Check your mail');
  await phone.fill({
    'Code from the mail': adapters.mail.latestCode(email),
    'New password': 'a new password',
  });
  await phone.tap('Set password and sign in');
  await phone.sees('Worked today');
});

test('a deactivated member loses access at once, and a failed refresh returns to Sign-in', async ({
  company,
  open,
}) => {
  const person = await company.hire();
  const phone = await open(person);
  const manager = await open(company.manager, { path: `/staff-edit?id=${person.id}` });
  await manager.tap('Deactivate');
  await manager.sees(/Their login ends/);
  await manager.tap('Deactivate');
  await phone.sees('No access');

  await adapters.auth.deleteUser(person.token.uid);
  await phone.page.reload();
  await phone.sees('Welcome back');
});

test('an app older than the server’s minimum asks to be updated', async ({ open }) => {
  const phone = await open();
  await phone.page.route('**/api-getServerStatus', async (route) => {
    const response = await route.fetch();
    const { result } = await response.json();
    await route.fulfill({
      response,
      json: { result: { ...result, minimum_app_version: '10.0.0' } },
    });
  });
  await phone.page.reload();
  await phone.sees('Please update Tallydoor');
});

test('a pay change is dated, and typed text is not lost without a question', async ({
  company,
  open,
}) => {
  const person = await company.hire();
  const manager = await open(company.manager, { path: `/staff-edit?id=${person.id}` });
  await manager.tap('Add a pay change');
  await manager.fill({ 'Pay from': '2026-07-01', 'Hourly rate': '120' });
  await manager.tap('Back');
  await manager.sees('Discard your changes?');
  await manager.tap('Not now');
  await manager.tap('Save');
  await manager.sees('Saved');

  expect((await read(company.docs.members.doc(person.id))).pay).toMatchObject([
    { from: '2020-01-01', hourly_rate: 100 },
    { from: '2026-07-01', hourly_rate: 120 },
  ]);
});
