// Each function runs in a process of its own, so the stand-ins share their state through files.
import { appendFileSync, existsSync, readFileSync } from 'node:fs';
import { join } from 'node:path';

export const localFile = (...names) => join(process.env.TALLYDOOR_FOLDER, ...names);

export const readLocalText = (name) =>
  existsSync(localFile(name)) ? readFileSync(localFile(name), 'utf8') : '';

/** A list that only grows, one JSON value a line. */
export const createJournal = (name) => ({
  add: (entry) => appendFileSync(localFile(name), `${JSON.stringify(entry)}\n`),
  read: () =>
    readLocalText(name)
      .split('\n')
      .slice(0, -1)
      .map((line) => JSON.parse(line)),
});
