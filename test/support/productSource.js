import { readdirSync, readFileSync } from 'node:fs';
import { join } from 'node:path';
import { uniq } from 'es-toolkit';

const FOLDERS = ['components', 'functions', 'hooks', 'navigation', 'screens', 'services', 'utils'];

/** The first group of every match in the product's code, each once. */
export function findInProduct(pattern, folders = FOLDERS) {
  const files = folders
    .flatMap((folder) => readdirSync(folder, { recursive: true }).map((name) => join(folder, name)))
    .filter((path) => /\.jsx?$/.test(path) && !path.includes('node_modules'));
  return uniq(
    files.flatMap((path) =>
      [...readFileSync(path, 'utf8').matchAll(pattern)].map((match) => match[1]),
    ),
  );
}
