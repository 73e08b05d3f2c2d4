import { MINUTE } from '@tallydoor/functions/domain/time.js';
import { local, read, recordsOf } from '../support/server.js';
import { APP_URL, DESK } from './support/browser.js';
import { expect, test } from './support/fixtures.js';

for (const minutes of [-15, 15]) {
  test(`with a kiosk’s clock ${minutes} minutes off, and a phone’s the other way, a scan is right`, async ({
    company,
    kiosk,
    open,
  }) => {
    const person = await company.hire();
    const phone = await open(person, { timezoneId: 'Pacific/Kiritimati' });
    const time = '2026-06-10 23:50';
    await kiosk.page.clock.install({ time: local(time) + minutes * MINUTE });
    await phone.page.clock.install({ time: local(time) - minutes * MINUTE });

    const photograph = await kiosk.photographAt(time);
    await phone.page.reload();
    await kiosk.sees('23:50');
    await phone.scan(photograph);
    for (const text of ['Harbour · since 23:50', 'Wednesday 10 June', /^00:00:\d\d$/]) {
      await phone.sees(text);
    }
  });
}

test('while the server is out of reach a save fails visibly, nothing is queued, and live screens recover', async ({
  company,
  open,
}) => {
  const person = await company.hire();
  const desk = await open(company.manager, { viewport: DESK, path: '/settings' });
  await desk.fill({ 'Company name': 'Renamed' });
  const isServer = (url) => url.origin !== APP_URL;
  // Going offline drops the open connection. After that, the network is back but the server is not.
  await desk.page.route(isServer, (route) => route.abort());
  await desk.context.setOffline(true);
  await desk.context.setOffline(false);

  await desk.tap('Save');
  await desk.sees(/The server did not answer/);
  await expect(desk.field('Company name')).toHaveValue('Renamed');
  await desk.tap('Live board');
  await desk.sees('Needs a connection', { timeout: 90_000 });

  await person.scan(company.kiosk);
  await desk.page.unroute(isServer);
  await expect(desk.page.getByRole('row', { name: /Sam Staff/ })).toContainText('Working', {
    timeout: 120_000,
  });
  expect((await read(company.docs.company)).name).toBe('Harbour Bakery');
});

test('a bonus that is corrected after a lost reply is not passed off as saved', async ({
  company,
  open,
}) => {
  const person = await company.hire();
  const phone = await open(company.manager, { path: `/pay-adjustment?member=${person.id}` });
  const amounts = async () =>
    (await recordsOf(company.docs.payAdjustments, person)).map(({ amount }) => amount).sort();
  const loseReply = (route) => route.fetch().then(() => route.abort());
  await phone.page.route(/addPayAdjustment/, loseReply, { times: 1 });
  await phone.fill({ Amount: '500', Reason: 'Bonus' });
  await phone.tap('Save');
  await phone.sees(/The server did not answer/);

  await phone.fill({ Amount: '50' });
  await phone.tap('Save');
  await phone.sees(/Your earlier try was saved after all/);
  await phone.picture('AlreadySent');
  expect(await amounts()).toEqual([500]);

  await phone.tap('Save');
  await phone.sees('Saved');
  expect(await amounts()).toEqual([50, 500]);
});
