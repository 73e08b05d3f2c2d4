import QRCode from 'qrcode';
import { local, recordsOf } from '../support/server.js';
import { expect, moveClockTo, test } from './support/fixtures.js';

const sessionsOf = (company, person) => recordsOf(company.docs.sessions, person);

test('check 1: a valid scan opens a session, and Today shows Working with the timer running', async ({
  company,
  kiosk,
  open,
}) => {
  const person = await company.hire();
  const phone = await open(person);
  await phone.sees('Off');
  const calls = [];
  phone.page.on('request', (request) => calls.push(...(request.url().match(/api-\w+/) ?? [])));

  await phone.scan(await kiosk.photographCode());
  await phone.sees('Checked in');
  await phone.sees('Working');

  const timer = phone.page.getByRole('timer');
  await expect(timer).toHaveText(/^00:00:\d\d$/);
  await expect(timer).not.toHaveText(await timer.innerText());
  expect(await sessionsOf(company, person)).toMatchObject([{ check_out: null, in_lat: 41 }]);
  expect(calls).toEqual(['api-recordScan']);
});

test('check 2: a scan two minutes later closes the session, and History shows both times', async ({
  company,
  kiosk,
  open,
}) => {
  const person = await company.hire();
  await person.at(local('2026-06-10 09:00')).scan(await company.addKiosk());
  const phone = await open(person);

  await phone.scan(await kiosk.photographAt('2026-06-10 09:02'));
  await phone.sees('Checked out');
  await phone.sees('00:02:00');
  await phone.tab('History');
  for (const text of ['09:00', '09:02', '2m']) await phone.sees(text);
});

test('check 3: a photograph of a code is refused as expired 90 seconds later', async ({
  company,
  kiosk,
  open,
}) => {
  const person = await company.hire();
  const phone = await open(person);
  const photograph = await kiosk.photographAt('2026-06-10 09:05:00');
  moveClockTo('2026-06-10 09:06:30');

  await phone.scan(photograph);
  await phone.sees(/This code has expired/);
  expect(await sessionsOf(company, person)).toEqual([]);
});

test('check 4: with the device lock on, a second phone is refused', async ({
  company,
  kiosk,
  open,
}) => {
  const person = await company.hire({ device_lock: true });
  const [phoneA, phoneB] = [await open(person), await open(person)];
  await phoneA.scan(await kiosk.photographCode());
  await phoneA.sees('Working');
  await phoneA.scan(await kiosk.photographAt('2026-06-10 12:00'));
  await phoneA.sees('Checked out');

  await phoneB.scan(await kiosk.photographAt('2026-06-10 13:00'));
  await phoneB.sees('This account is locked to another phone – ask your manager');
  expect(await sessionsOf(company, person)).toHaveLength(1);
  await phoneA.tab('Profile');
  await phoneA.sees('Locked to this device');
});

test('check 11: a revoked kiosk’s code is refused, and the kiosk returns to Pair', async ({
  company,
  kiosk,
  open,
}) => {
  const phone = await open(company.manager);
  await phone.tap('QR devices');
  await phone.tap(/Front door/);
  await phone.tap('Revoke');
  const photograph = await kiosk.photographAt('2026-06-10 09:05:20');
  await phone.tap('Revoke');
  await phone.sees('Revoked');

  await phone.tab('Today');
  await phone.scan(photograph);
  await phone.sees(/This kiosk has been revoked/);
  await kiosk.sees('Pair a kiosk', { timeout: 75_000 });
  expect(await sessionsOf(company, company.manager)).toEqual([]);
});

test('check 12: offline, Scan says that it needs a connection and queues nothing', async ({
  company,
  kiosk,
  open,
}) => {
  const person = await company.hire();
  const phone = await open(person);
  await phone.sees('Off');
  await phone.context.setOffline(true);

  await phone.scan(await kiosk.photographCode());
  await phone.sees('Scanning needs a connection');
  await phone.tap('Back');
  await phone.sees(/stored copy/);
  await phone.context.setOffline(false);
  await phone.lacks(/stored copy/);
  expect(await sessionsOf(company, person)).toEqual([]);
});

test('a foreign QR code is refused, and the next try works', async ({ company, kiosk, open }) => {
  const phone = await open(await company.hire());
  await phone.scan(await QRCode.toBuffer('https://example.com/menu'));
  await phone.sees('This is not a Tallydoor kiosk code.');

  await phone.holdUp(await kiosk.photographCode());
  await phone.page.waitForTimeout(500);
  await phone.tap('Scan again');
  await phone.sees('Checked in');
});

test('scanning again after a lost reply does not check out', async ({ company, kiosk, open }) => {
  const person = await company.hire();
  const phone = await open(person);
  const loseReply = (route) => route.fetch().then(() => route.abort());
  await phone.page.route('**/api-recordScan', loseReply, { times: 1 });
  await phone.scan(await kiosk.photographAt('2026-06-10 09:10'));
  await phone.sees(/The server did not answer/);

  await phone.holdUp(await kiosk.photographAt('2026-06-10 09:13'));
  await phone.tap('Scan again');
  await phone.sees('09:10');
  expect(await sessionsOf(company, person)).toMatchObject([{ check_out: null }]);
});

test('a position that never comes does not hold a scan', async ({ company, kiosk, open }) => {
  const person = await company.hire();
  const phone = await open(person);
  await phone.page.evaluate(() => {
    navigator.geolocation.getCurrentPosition = () => {};
  });
  await phone.scan(await kiosk.photographCode());
  await phone.sees('Checked in', { timeout: 15_000 });
  expect(await sessionsOf(company, person)).toMatchObject([{ in_lat: null }]);
});

test('a kiosk changes its code, pauses offline and resumes by itself', async ({ kiosk }) => {
  const first = await kiosk.photographAt('2026-06-10 09:05:22');
  await expect
    .poll(async () => first.equals(await kiosk.photographCode()), { timeout: 45_000 })
    .toBe(false);

  await kiosk.context.setOffline(true);
  await kiosk.sees('Offline – codes paused');
  await kiosk.context.setOffline(false);
  await expect(kiosk.page.getByRole('img', { name: 'QR code' })).toBeVisible();
});
