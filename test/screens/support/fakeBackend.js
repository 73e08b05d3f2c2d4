import { readFileSync } from 'node:fs';
import { dirname } from 'node:path';
import { compact, orderBy } from 'es-toolkit';

export const sample = JSON.parse(readFileSync('.local/sample.json'));

const COMPARISONS = {
  '==': (value, other) => value === other,
  '>': (value, other) => value !== null && value > other,
  '>=': (value, other) => value >= other,
  '<=': (value, other) => value <= other,
  in: (value, others) => others.includes(value),
};

const recordAt = (documents, path) =>
  path in documents ? { ...documents[path], id: path.split('/').at(-1) } : null;

function find(documents, { collection, where = [], orderBy: [field, direction] = ['id'], limit }) {
  const records = Object.keys(documents)
    .filter((path) => path.startsWith(`${collection}/`))
    .map((path) => recordAt(documents, path))
    .filter((record) => where.every(([name, how, other]) => COMPARISONS[how](record[name], other)));
  return orderBy(records, [field], [direction ?? 'asc']).slice(0, limit);
}

function read(documents, source) {
  if (source.collection) return find(documents, source);
  if (source.document) return recordAt(documents, source.document);
  return compact(source.documents.map((path) => recordAt(documents, path)));
}

export const sampleRecords = (name, ...where) =>
  find(sample.documents, { collection: `companies/${sample.manager.companyId}/${name}`, where });

/** Serves the recorded sample company. `reportFor(source)` may answer a watch in its place. */
export function createFakeBackend({ account = null, replies = {}, reportFor }) {
  const answers = { getServerStatus: { minimum_app_version: '1.0.0' }, ...replies };
  const documents = { ...sample.documents };
  const watchers = new Map();
  let onAccount;
  return {
    watchAccount(listener) {
      onAccount = listener;
      listener(account);
    },
    watch(source, report) {
      const tell = () =>
        report(reportFor?.(source) ?? { status: 'live', data: read(documents, source) });
      watchers.set(tell, source.documents ?? [source.document ?? source.collection]);
      tell();
      return () => watchers.delete(tell);
    },
    /** Writes a document as the server would. */
    change(name, fields) {
      const path = `companies/${sample.manager.companyId}/${name}`;
      documents[path] = fields;
      for (const [tell, watched] of watchers) {
        if (watched.includes(path) || watched.includes(dirname(path))) tell();
      }
    },
    call: jest.fn(async (name) => ({ ...answers[name], server_time: Date.now() })),
    write: jest.fn(async () => {}),
    refreshToken: async () => {},
    signOut: async () => onAccount(null),
  };
}
