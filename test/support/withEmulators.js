// Runs the given command beside empty emulators.
import { rm } from 'node:fs/promises';
import { execa } from 'execa';
import { startEmulators } from '../../dev/stack/emulators.js';
import { supervise } from '../../dev/stack/programs.js';
import { layout } from './layout.js';

await supervise(async (run) => {
  await rm(layout.folder, { recursive: true, force: true });
  await startEmulators(run, layout);
  const [program, ...args] = process.argv.slice(2);
  const { failed } = await execa(program, args, { stdio: 'inherit', reject: false });
  process.exitCode = Number(failed);
});
