// Keep this file last. The emulator goes on serving the listeners of closed pages, and the hundreds
// of pages here slow every later write.
import { MINUTE } from '@tallydoor/functions/domain/time.js';
import { kebabCase, mapValues } from 'es-toolkit';
import { DESTINATIONS } from '../../constants/destinations.js';
import { signIn } from '../../dev/sample/actors.js';
import { PASSWORD, STAFF_EMAIL } from '../../dev/sample/logins.js';
import { seedSampleCompany } from '../../dev/sample/seed.js';
import { screenVisits } from '../support/screenVisits.js';
import { adapters, contentsOf, newCompany } from '../support/server.js';
import { DESK } from './support/browser.js';
import { expect, test } from './support/fixtures.js';

const NARROW = { width: 360, height: 780 };

const LOOKS = {
  'phone-light-en': { viewport: NARROW, colorScheme: 'light', locale: 'en-GB' },
  'phone-dark-tr': { viewport: NARROW, colorScheme: 'dark', locale: 'tr-TR' },
  'desk-light-tr': { viewport: DESK, colorScheme: 'light', locale: 'tr-TR' },
  'desk-dark-en': { viewport: DESK, colorScheme: 'dark', locale: 'en-GB' },
};

async function walk(open, look, [who, person], visits) {
  const device = await open(null, { ...LOOKS[look], reducedMotion: 'reduce' });
  const { page } = device;
  await device.blockOwnWrites();
  if (person) {
    await page.locator('[autocomplete=email]').fill(person.email);
    await page.locator('[type=password]').fill(PASSWORD);
    await page.keyboard.press('Enter');
    await expect(page.locator('[type=password]')).toHaveCount(0);
    await expect(page.getByRole('heading').first()).toBeVisible();
  }
  for (const [name, params] of Object.entries(visits)) {
    await page.goto(`/${kebabCase(name)}?${new URLSearchParams(params)}`);
    await expect(page.getByRole('heading').first()).toBeVisible();
    // One thing that loads can start the next.
    for (let round = 0; round < 2; round += 1) {
      await page.waitForTimeout(150);
      await expect(page.getByRole('progressbar', { name: /^(Loading|Yükleniyor)$/ })).toHaveCount(
        0,
      );
    }
    await device.picture(`${look}/${who}-${name}`);
  }
  await device.context.close();
}

test('the kiosk fits a tablet either way up, and a phone', async ({ kiosk }) => {
  for (const [width, height, colorScheme] of [
    [820, 1180, 'light'],
    [1180, 820, 'dark'],
    [360, 640, 'light'],
  ]) {
    await kiosk.page.setViewportSize({ width, height });
    await kiosk.page.emulateMedia({ colorScheme });
    for (const part of [
      kiosk.page.getByRole('img', { name: 'QR code' }),
      kiosk.text('Harbour'),
      kiosk.text(/^09:0\d$/),
    ]) {
      await expect(part).toBeInViewport({ ratio: 1 });
    }
    await kiosk.picture(`kiosk-${width}`);
  }
});

test('every screen is accessible, full and empty, in each look', async ({ open }) => {
  test.setTimeout(30 * MINUTE);
  const company = await seedSampleCompany(adapters, 'Asia/Dubai');
  await company.manager.must('calculatePayroll', { month: '2026-05' });
  const people = {
    nobody: null,
    staff: await signIn(adapters, STAFF_EMAIL),
    manager: company.manager,
    empty: (await newCompany()).manager,
  };
  const visits = {
    nobody: { SignIn: {}, SignUp: {}, AcceptInvitation: {}, ForgotPassword: {}, Pair: {} },
    empty: mapValues(DESTINATIONS, () => ({})),
    ...screenVisits(await contentsOf(company), people.staff.id),
  };
  for (const look of Object.keys(LOOKS)) {
    await Promise.all(
      Object.entries(people).map((entry) => walk(open, look, entry, visits[entry[0]])),
    );
  }
});
