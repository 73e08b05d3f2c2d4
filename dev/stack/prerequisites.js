import { once } from 'node:events';
import { createServer } from 'node:net';
import { execa } from 'execa';

/** A problem that its one line explains, with no stack trace. */
export class SetupProblem extends Error {}

const PROGRAMS = [
  ['java', '-version', 'Java 17 or later is needed, and `java` does not run from the PATH.'],
  ['firebase', '--version', 'The Firebase CLI is needed, and `firebase` is not on the PATH.'],
];

async function checkPort(port, host) {
  const server = createServer().listen(port, host);
  await once(server, 'listening').catch(() => {
    throw new SetupProblem(`Port ${port} is busy. Stop what uses it, or see docs/developing.md.`);
  });
  await once(server.close(), 'close');
}

export async function checkPrerequisites({ host, ports }, env) {
  for (const port of Object.values(ports)) await checkPort(port, host);
  for (const [program, flag, problem] of PROGRAMS) {
    const { failed } = await execa(program, [flag], { env, reject: false });
    if (failed) throw new SetupProblem(problem);
  }
}
