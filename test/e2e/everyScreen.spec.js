// Opens every screen, and holds it to axe. The pictures land in test-results/screens.
import axe from 'axe-core';
import { kebabCase } from 'es-toolkit';
import { signIn } from '../../dev/sample/actors.js';
import { STAFF_EMAIL } from '../../dev/sample/logins.js';
import { seedSampleCompany } from '../../dev/sample/seed.js';
import { screenVisits } from '../support/screenVisits.js';
import { adapters, contentsOf } from '../support/server.js';
import { DESK } from './support/browser.js';
import { expect, test } from './support/fixtures.js';

const NARROW = { width: 360, height: 780 };

const LOOKS = {
  'phone-light-en': { viewport: NARROW, colorScheme: 'light', language: 'English' },
  'phone-dark-tr': { viewport: NARROW, colorScheme: 'dark', language: 'Türkçe' },
  'desk-light-tr': { viewport: DESK, colorScheme: 'light', language: 'Türkçe' },
  'desk-dark-en': { viewport: DESK, colorScheme: 'dark', language: 'English' },
};

/** Runs in the page. */
async function findFaults() {
  const { violations } = await window.axe.run({ iframes: false, resultTypes: ['violations'] });
  const serious = violations
    .filter(({ impact }) => ['serious', 'critical'].includes(impact))
    .map(
      ({ id, nodes }) =>
        `${id}: ${nodes[0].html.replace(/ (class|style)="[^"]*"/g, '').slice(0, 120)}`,
    );
  const small = [
    ...document.querySelectorAll(
      'button, select, input, [role=checkbox], [role=radio], [role=tab], [role=switch]',
    ),
  ]
    .filter((target) => target.offsetWidth > 0 && !target.closest('[aria-hidden=true], [inert]'))
    .filter(({ offsetWidth, offsetHeight }) => Math.min(offsetWidth, offsetHeight) < 44)
    .map((target) => `small target: ${target.ariaLabel ?? target.innerText}`);
  return [...serious, ...small.slice(0, 1)];
}

for (const [look, { language, ...options }] of Object.entries(LOOKS)) {
  test(`every screen is accessible: ${look}`, async ({ open }) => {
    test.slow();
    const company = await seedSampleCompany(adapters, 'Asia/Dubai');
    await company.manager.must('calculatePayroll', { month: '2026-05' });
    const people = {
      nobody: null,
      staff: await signIn(adapters, STAFF_EMAIL),
      manager: company.manager,
    };
    const visits = {
      nobody: { SignIn: {}, SignUp: {}, AcceptInvitation: {}, ForgotPassword: {}, Pair: {} },
      ...screenVisits(await contentsOf(company), people.staff.id),
    };

    const faults = [];
    async function walk([who, person]) {
      const { page, pick } = await open(person, {
        ...options,
        reducedMotion: 'reduce',
        path: person && '/profile',
      });
      await pick(language);
      await page.addInitScript(axe.source);
      for (const [name, params] of Object.entries(visits[who])) {
        await page.goto(`/${kebabCase(name)}?${new URLSearchParams(params)}`);
        await expect(page.getByRole('heading').first()).toBeVisible();
        // One thing that loads can start the next.
        for (let round = 0; round < 2; round += 1) {
          await page.waitForTimeout(150);
          await expect(
            page.getByRole('progressbar', { name: /^(Loading|Yükleniyor)$/ }),
          ).toHaveCount(0);
        }
        await page.screenshot({ path: `test-results/screens/${look}/${who}-${name}.png` });
        faults.push(...(await page.evaluate(findFaults)).map((fault) => `${name}: ${fault}`));
      }
    }
    await Promise.all(Object.entries(people).map(walk));
    expect(faults).toEqual([]);
  });
}
