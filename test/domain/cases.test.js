import { execFileSync } from 'node:child_process';
import { readFileSync } from 'node:fs';
import { pick } from 'es-toolkit';
import { resultOf } from '../cases/translate.js';

const FILE = 'test/cases/hours-and-pay.json';
const cases = JSON.parse(readFileSync(FILE));

test.each(cases)('$name', (given) => {
  expect(pick(resultOf(given), Object.keys(given.expect))).toEqual(given.expect);
});

test.each(['Pacific/Kiritimati', 'America/Santiago'])(
  'the runner gives the same on a machine in %s',
  (TZ) => {
    const printed = execFileSync(process.execPath, ['test/cases/run.js', FILE], { env: { TZ } });
    expect(JSON.parse(printed)).toEqual(cases.map(resultOf));
  },
);
