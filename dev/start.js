// `npm run dev`: the whole product on this computer.
import { existsSync } from 'node:fs';
import { rm, writeFile } from 'node:fs/promises';
import { networkInterfaces } from 'node:os';
import { parseArgs } from 'node:util';
import { LOOPBACK } from './addresses.js';
import { MANAGER_EMAIL, PASSWORD, STAFF_EMAIL } from './sample/logins.js';
import { seedSampleCompany } from './sample/seed.js';
import { startEmulators } from './stack/emulators.js';
import { startJobTicker } from './stack/jobTicker.js';
import { EXPO_ENV, stackLayout } from './stack/layout.js';
import { startProgram, supervise, untilInterrupted } from './stack/programs.js';
import { startSideServer } from './stack/sideServer.js';
import { localAdapters } from './standIns/adapters.js';

const { values: flags } = parseArgs({
  options: { lan: { type: 'boolean' }, port: { type: 'string', default: '4700' } },
});
const host = flags.lan ? '0.0.0.0' : LOOPBACK;
const layout = stackLayout({ name: 'dev', port: flags.port, host });
const { ports } = layout;

const phoneAddresses = () =>
  Object.values(networkInterfaces())
    .flat()
    .filter(({ family, internal }) => family === 'IPv4' && !internal)
    .map(({ address }) => `exp://${address}:${ports.app}`)
    .join(' or ');

const directions = () => `
Tallydoor is running.

  App             http://localhost:${ports.app}
  Sample camera   http://localhost:${ports.app}/?camera=sample  (looks at the sample kiosk)
  Mailbox         http://localhost:${ports.mailbox}
  Phone           ${flags.lan ? `open ${phoneAddresses()} in Expo Go` : 'npm run dev -- --lan'}

  Manager         ${MANAGER_EMAIL}
  Staff member    ${STAFF_EMAIL}
  Password        ${PASSWORD}

Ctrl-C stops everything and keeps the data. To start afresh, delete .local/dev.
`;

await supervise(async (run) => {
  const seededMark = layout.file('seeded');
  // Without the mark, any data is that of a first start that was cut short.
  if (!existsSync(seededMark)) await rm(layout.file('data'), { recursive: true, force: true });
  const hasData = existsSync(layout.file('data', 'firebase-export-metadata.json'));

  console.log('Starting the emulators…');
  await startEmulators(run, layout, { keepData: true });
  const adapters = localAdapters();
  await startSideServer(run, layout, adapters);

  const expo = startProgram(run, {
    name: 'Expo',
    command: ['expo', 'start', '--port', flags.port, flags.lan ? '--lan' : '--localhost', 'dev'],
    preferLocal: true,
    env: EXPO_ENV,
    readyText: 'Waiting on',
    logFile: layout.file('expo.log'),
    onLine: (line) => /Bundl(ed|ing failed)|ERROR|WARN/.test(line) && console.log(line),
  });
  if (!hasData) {
    console.log('Building the sample company…');
    await rm(seededMark, { force: true });
    await seedSampleCompany(adapters);
    await writeFile(seededMark, '');
  }
  startJobTicker(run, adapters);
  await expo;

  console.log(directions());
  await untilInterrupted();
});
