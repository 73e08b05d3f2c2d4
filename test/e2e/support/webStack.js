import { once } from 'node:events';
import { rm } from 'node:fs/promises';
import { createServer } from 'node:http';
import { execa } from 'execa';
import sirv from 'sirv';
import { startEmulators } from '../../../dev/stack/emulators.js';
import { EXPO_ENV } from '../../../dev/stack/layout.js';
import { startSideServer } from '../../../dev/stack/sideServer.js';
import { localAdapters } from '../../../dev/standIns/adapters.js';
import { layout } from '../../support/layout.js';

/** Empty emulators, and an optimised web build of the dev entry. */
export async function startWebStack(run, options) {
  await execa({
    preferLocal: true,
    env: EXPO_ENV,
  })`expo export --platform web --output-dir dist dev`;
  await rm(layout.folder, { recursive: true, force: true });
  await startEmulators(run, layout, options);
  await startSideServer(run, layout, localAdapters());

  const server = createServer(sirv('dev/dist', { single: true, dev: true }));
  run.onStop(() => server.close());
  await once(server.listen(layout.ports.app, layout.host), 'listening');
}
