import { mkdir, readFile, rm, writeFile } from 'node:fs/promises';
import { dirname } from 'node:path';
import { localFile } from './localFiles.js';

const placeOf = (path) => localFile('files', path);

export const folderFiles = {
  async save(path, bytes) {
    await mkdir(dirname(placeOf(path)), { recursive: true });
    await writeFile(placeOf(path), bytes);
  },
  read: (path) => readFile(placeOf(path)),
  remove: (path) => rm(placeOf(path), { force: true }),
};
