import { cpSync, mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import * as callables from '@tallydoor/functions/callables.js';
import * as jobs from '@tallydoor/functions/jobs.js';
import { execa } from 'execa';
import { emptyDatabase } from '../support/server.js';

const copy = mkdtempSync(join(tmpdir(), 'tallydoor-functions-'));
const inCopy = execa({ cwd: copy, all: true });
const runThere = (script) =>
  inCopy`node --input-type=module --eval ${`import { api, jobs } from './index.js'; ${script}; process.exit()`}`;

beforeAll(async () => {
  await emptyDatabase();
  cpSync('functions', copy, { recursive: true, filter: (path) => !path.includes('node_modules') });
  await inCopy`npm install --prefix ${copy} --prefer-offline --ignore-scripts --no-audit`;
}, 900_000);

afterAll(() => rmSync(copy, { recursive: true }));

test('functions/ installs and loads alone, with every callable and job', async () => {
  const { stdout } = await runThere(`
    await import('./staffImport/readStaffList.js');
    const having = (group, trigger) => Object.keys(group).filter((name) => group[name].__endpoint[trigger]);
    console.log(JSON.stringify([having(api, 'callableTrigger'), having(jobs, 'scheduleTrigger')]))`);
  expect(JSON.parse(stdout)).toEqual([callables, jobs].map((group) => Object.keys(group).sort()));
});

test('a missing setting is reported by its name', async () => {
  const { all } = await runThere(`
    const request = { data: { email: 'zoe@example.com' }, rawRequest: { headers: {} } };
    console.log((await api.sendResetCode.run(request)).error)`);
  expect(all).toContain('The setting SMTP_HOST is missing');
  expect(all).toContain('mail-failed');
});
