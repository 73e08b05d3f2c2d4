import axe from 'axe-core';

/** Runs in the page. */
async function findFaults() {
  const { violations } = await window.axe.run({ iframes: false, resultTypes: ['violations'] });
  const serious = violations
    .filter(({ impact }) => ['serious', 'critical'].includes(impact))
    .map(
      ({ id, nodes }) =>
        `${id}: ${nodes[0].html.replace(/ (class|style)="[^"]*"/g, '').slice(0, 120)}`,
    );
  const small = [...document.querySelectorAll('button, select, input, [aria-checked], [role=tab]')]
    .filter((target) => target.offsetWidth > 0 && !target.closest('[aria-hidden=true], [inert]'))
    .filter(({ offsetWidth, offsetHeight }) => Math.min(offsetWidth, offsetHeight) < 44)
    .map((target) => `small target: ${target.ariaLabel ?? target.innerText}`);
  return [...serious, ...small.slice(0, 1)];
}

/** Saves a picture under test-results/screens, and gives what axe and a thumb would object to. */
export async function inspectScreen(page, name) {
  await page.screenshot({ path: `test-results/screens/${name}.png`, animations: 'disabled' });
  await page.evaluate(axe.source);
  return (await page.evaluate(findFaults)).map((fault) => `${name}: ${fault}`);
}
