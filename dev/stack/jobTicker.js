import { SECOND } from '@tallydoor/functions/domain/time.js';
import { createServer } from '@tallydoor/functions/server.js';

/** The emulator never fires a schedule, so this runs the jobs. */
export function startJobTicker(run, adapters) {
  const jobs = Object.values(createServer(adapters).jobs);
  const timer = setInterval(() => jobs.forEach((job) => job().catch(console.error)), 15 * SECOND);
  run.onStop(() => clearInterval(timer));
}
