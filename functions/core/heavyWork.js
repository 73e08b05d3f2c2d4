import { PATIENCE } from '../domain/patience.js';

/** For a callable that holds a company's records or a file. Two fit in an instance's memory. */
export const HEAVY_WORK = { patience: PATIENCE.long, options: { concurrency: 2 } };
