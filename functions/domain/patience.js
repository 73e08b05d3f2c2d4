import { MINUTE, SECOND } from './time.js';

/** How long the app waits for a reply. `long` is for a whole company's work, or a file. */
export const PATIENCE = { scan: 20 * SECOND, usual: 30 * SECOND, long: 5 * MINUTE };
