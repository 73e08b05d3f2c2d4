import { uniqueEmail } from '../../dev/sample/actors.js';
import { adapters } from '../support/server.js';
import { expect, moveClockTo, test } from './support/fixtures.js';

const PASSWORD = 'a long password';

test('from an empty database to a check-in, a check-out and History', async ({ open }) => {
  const [managerEmail, staffEmail] = [uniqueEmail(), uniqueEmail()];
  const manager = await open();
  const [tablet, phone] = [await open(), await open()];

  await test.step('a manager signs up and creates a company', async () => {
    await manager.tap(/Start a company/);
    await manager.fill({ 'E-mail address': managerEmail, 'New password': PASSWORD });
    await manager.tap('Sign up');
    await manager.sees('A code is on its way');
    await manager.fill({ 'Code from the mail': adapters.mail.latestCode(managerEmail) });
    await manager.tap('Confirm');

    await manager.fill({ 'Your name': 'Şule Işık', 'Company name': 'Kadıköy Fırını' });
    await manager.tap('Time zone, America/Los Angeles');
    await manager.fill({ Search: 'ankara' });
    await manager.pick('Europe/Istanbul');
    await manager.tap(/^Currency/);
    await manager.fill({ Search: 'lira' });
    await manager.pick('TRY');
    await manager.tap('Create company');
  });

  await test.step('adds a branch and invites someone', async () => {
    await manager.tap(/Add a branch/);
    await manager.fill({ 'Branch name': 'Moda' });
    await manager.tap('Use where I am');
    await expect(manager.field('Latitude')).toHaveValue('41');
    await manager.tap('Save');

    await manager.tap(/Add staff/);
    await manager.fill({
      'Full name': 'Zoë O’Neill',
      'E-mail address': staffEmail,
      'Hourly rate': '142,50',
    });
    await manager.tap('Save and send invitation');
    await manager.sees('Invitation sent');
  });

  await test.step('pairs a kiosk', async () => {
    await manager.tap(/Add a QR device/);
    await manager.fill({ Label: 'Front door' });
    await manager.tap('Register and show pairing code');
    await tablet.tap(/Pair a kiosk/);
    await tablet.fill({ 'Pairing code': await manager.text(/^\w{4}-\w{4}$/).innerText() });
    await tablet.tap('Pair this device');
    await manager.sees('The kiosk is paired');
    await manager.tap('Done');
    await manager.tab('Live board');
    await tablet.sees('Moda');
  });

  await test.step('the invitee joins, and scans in and out', async () => {
    await phone.page.goto(adapters.mail.to(staffEmail)[0].text.split('\n').at(-1));
    await phone.fill({
      'Code from the mail': adapters.mail.latestCode(staffEmail),
      'New password': PASSWORD,
    });
    await phone.tap('Join the company');
    await phone.sees('Off');

    moveClockTo('2026-06-10 10:00');
    await tablet.page.reload();
    await phone.scan(await tablet.photographCode());
    await phone.sees('Working');
    await phone.sees(/^00:00:\d\d$/);
    await expect(manager.button(/Zoë O’Neill/)).toContainText('Working');

    moveClockTo('2026-06-10 17:30');
    await tablet.page.reload();
    await phone.scan(await tablet.photographCode());
    await phone.sees('07:30:00');
    await phone.tab('History');
    for (const text of ['10:00', '17:30', '7h 30m']) await phone.sees(text);
  });
});
