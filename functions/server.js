import { mapValues } from 'es-toolkit';
import * as callables from './callables.js';
import { createCallable } from './core/callable.js';
import * as jobs from './jobs.js';

/** Builds the server around its adapters: `{ db, auth, clock, mail, push, files, appUrl }`. */
export const createServer = (adapters, options = {}) => ({
  callables: mapValues(callables, (definition) => createCallable(definition, adapters, options)),
  jobs: mapValues(jobs, (job) => () => job({ ...adapters, now: adapters.clock.now() })),
});
