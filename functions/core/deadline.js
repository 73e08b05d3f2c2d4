import { refuse } from '../domain/refusal.js';
import { SECOND } from '../domain/time.js';

// The app starts counting before the function does.
const TRAVEL_AND_COLD_START = 5 * SECOND;

/**
 * The SDK keeps trying for minutes while the database is away. This keeps a change from landing
 * after the app has said that it failed. A call that has committed once is left to finish.
 */
export function deadlineAfter(patience) {
  let end = performance.now() + patience - TRAVEL_AND_COLD_START;
  return {
    check: () => performance.now() < end || refuse('busy'),
    lift: () => (end = Infinity),
  };
}
