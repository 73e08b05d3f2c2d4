// Runs the given commands, one after another, beside empty emulators.
import { rm } from 'node:fs/promises';
import { execa } from 'execa';
import { startEmulators } from '../../dev/stack/emulators.js';
import { SetupProblem } from '../../dev/stack/prerequisites.js';
import { supervise } from '../../dev/stack/programs.js';
import { layout } from './layout.js';

await supervise(async (run) => {
  await rm(layout.folder, { recursive: true, force: true });
  await startEmulators(run, layout);
  for (const command of process.argv.slice(2)) {
    const { failed } = await execa({ stdio: 'inherit', reject: false })`${command.split(' ')}`;
    if (failed) throw new SetupProblem(`Failed: ${command}`);
  }
});
