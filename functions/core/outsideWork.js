import { withTimeout } from 'es-toolkit';
import { error as logError } from 'firebase-functions/logger';
import { refuse } from '../domain/refusal.js';
import { SECOND } from '../domain/time.js';

const PATIENCE = 20 * SECOND;

/** Waits for a service such as mail, and refuses with `code` if it fails or hangs. */
export const awaitOutside = (code, work) =>
  withTimeout(async () => work(), PATIENCE).catch((error) => {
    logError(code, error);
    refuse(code);
  });
