import { local, recordsOf, runJob } from '../support/server.js';
import { addShift, dayLeave, grantLeave, scanAt, send } from '../support/steps.js';
import { APP_URL, DESK } from './support/browser.js';
import { expect, moveClockTo, test } from './support/fixtures.js';

const AMBER = 'rgb(255, 237, 191)';

test('check 5: a check-in at 09:25 on a 09:00 shift with 10 minutes’ grace is 15 minutes late', async ({
  company,
  kiosk,
  open,
}) => {
  const person = await company.hire();
  await addShift(company, person, '2026-06-10 09:00-17:00');
  const phone = await open(person);
  await phone.sees('09:00–17:00');

  await phone.scan(await kiosk.photographAt('2026-06-10 09:25'));
  await phone.sees('Working');
  await phone.tab('History');
  await phone.sees('Late 15m');
  expect(await recordsOf(company.docs.sessions, person)).toMatchObject([{ late_minutes: 15 }]);
});

test('check 8: bulk assign makes fifteen amber shifts, and skips and lists conflicts', async ({
  company,
  open,
}) => {
  for (const name of ['Ada', 'Ben', 'Cem']) await company.hire({ name });
  const desk = await open(company.manager, { viewport: DESK });
  await desk.tap(/Add a shift template/);
  await desk.fill({ Name: 'Early', Break: '30' });
  await desk.tap('Save');
  await desk.sees('Check the marked fields.');
  await desk.pick('It comes off automatically');
  await desk.tap('Save');
  await desk.sees('Saved');

  async function previewForAll(...moreWeekdays) {
    await desk.tap('Bulk assign');
    await desk.tap(/^Staff, /);
    await desk.select('Template', 'Early · 09:00–17:00');
    for (const name of ['Select all', 'Maya Manager']) await desk.tick(name);
    await desk.tap('Done');
    for (const weekday of moreWeekdays) await desk.tick(weekday);
    await desk.tap('Preview');
  }
  const blocks = desk.page.getByRole('button', { name: /^09:00–17:00/ });

  await desk.tap('Rota');
  await previewForAll();
  await desk.tap('Add 15 shifts');
  await expect(blocks).toHaveCount(15);
  for (const block of await blocks.all()) await expect(block).toHaveCSS('background-color', AMBER);

  await previewForAll('Saturday');
  await expect(desk.text(/^Skipped, has another shift: Mon 8 Jun, .*Fri 12 Jun$/)).toHaveCount(3);
  await desk.picture('BulkPreview');
  await desk.tap('Add 3 shifts');
  await expect(blocks).toHaveCount(18);
});

test('a shift is added, given away, copied and cleared in the rota, and its owner is told', async ({
  company,
  open,
}) => {
  const [ada] = [await company.hire({ name: 'Ada' }), await company.hire({ name: 'Ben' })];
  const phone = await open(ada);
  await phone.sees('No shifts scheduled');
  const desk = await open(company.manager, { viewport: DESK, path: '/rota' });
  const rowOf = (name) => desk.page.getByRole('row', { name: new RegExp(`^${name}`) });

  await desk.tap('Add a shift · Ada · Fri 12 Jun');
  await desk.pick('Night');
  await desk.fill({ Start: '22:00', End: '06:00' });
  await desk.tap('Save');
  await phone.tap(/New shift/);
  await phone.pick('Month');
  await phone.tap(/Night · Fri 12 Jun/);
  await phone.sees('Night · Harbour');

  await desk.tap(/^22:00–06:00/);
  await desk.tap('Person, Ada');
  await desk.pick('Ben');
  await desk.tap('Save');
  await expect(rowOf('Ben')).toContainText('8h');
  await phone.sees('Shift removed');

  for (const [tool, action] of [
    ['Copy a week', 'Add 1 shift'],
    ['Clear shifts', 'Remove 1 shift'],
  ]) {
    await desk.tap(tool);
    await desk.tap(/^Staff, /);
    await desk.tick('Select all (3)');
    for (const name of ['Done', 'Preview', action]) await desk.tap(name);
  }
  await expect(rowOf('Ben')).not.toContainText('22:00');
  await desk.tap('Next week');
  await expect(rowOf('Ben')).toContainText('22:00–06:00');
});

test('the board turns Late and Absent as time passes, with no write', async ({ company, open }) => {
  const [ada, ben, cem] = await Promise.all(
    ['Ada', 'Ben', 'Cem'].map((name) => company.hire({ name })),
  );
  await addShift(company, ada, '2026-06-10 11:49-17:00');
  await addShift(company, ben, '2026-06-10 06:00-12:00');
  await grantLeave(company, cem, dayLeave('2026-06-10'));
  await runJob('refreshBoard', local('2026-06-09 12:00'));
  const phone = await open(company.manager);
  moveClockTo('2026-06-10 11:59');
  await phone.page.clock.install();
  await phone.page.goto('/board');

  const expectStatuses = async (statuses) => {
    for (const [name, status] of Object.entries(statuses)) {
      await expect(phone.button(new RegExp(name))).toContainText(status);
    }
  };
  await expectStatuses({ Ben: 'Late', Ada: 'Off', Cem: 'On leave' });
  await phone.page.clock.fastForward('01:00');
  await expectStatuses({ Ada: 'Late', Ben: 'Absent' });
  await phone.tick(/Absent/);
  await phone.lacks('Ada');
});

test('the timer runs across midnight, and the last-read screens open without the network', async ({
  company,
  open,
}) => {
  const person = await company.hire();
  await addShift(company, person, '2026-06-30 22:00-06:00', { type: 'night' });
  await scanAt(company, person, '2026-06-30 22:00', '2026-06-30 23:30', '2026-07-01 00:00');
  await send(company.manager, 'postAnnouncement', { title: 'New oven', body: 'From Monday.' });
  moveClockTo('2026-07-01 02:00');
  const phone = await open(person);
  await phone.sees(/^03:3\d:\d\d$/);
  await expect
    .poll(() => phone.page.evaluate(() => JSON.stringify(localStorage)))
    .toMatch(/(?=.*New oven)(?=.*_2026-06)(?=.*readMarkers)/);

  await phone.page.route(
    (url) => url.origin !== APP_URL,
    (route) => route.abort(),
  );
  await phone.page.reload();
  await phone.sees('22:00–06:00');
  await phone.sees(/stored copy/);
  await phone.tab('History');
  await phone.tap('Previous month');
  await phone.sees('23:30');
  await phone.tab('Today');
  await phone.tap('Announcements');
  await phone.tap(/New oven/);
  await phone.sees('From Monday.');
});
