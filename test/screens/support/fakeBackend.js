import { readFileSync } from 'node:fs';
import { orderBy } from 'es-toolkit';

export const sample = JSON.parse(readFileSync('.local/sample.json'));

const COMPARISONS = {
  '==': (value, other) => value === other,
  '>': (value, other) => value !== null && value > other,
  '>=': (value, other) => value >= other,
  '<=': (value, other) => value <= other,
  in: (value, others) => others.includes(value),
};

const recordAt = (path) =>
  path in sample.documents ? { ...sample.documents[path], id: path.split('/').at(-1) } : null;

function find({ collection, where = [], orderBy: [field, direction] = ['id'], limit }) {
  const records = Object.keys(sample.documents)
    .filter((path) => path.startsWith(`${collection}/`))
    .map(recordAt)
    .filter((record) => where.every(([name, how, other]) => COMPARISONS[how](record[name], other)));
  return orderBy(records, [field], [direction ?? 'asc']).slice(0, limit);
}

export const sampleRecords = (name, ...where) =>
  find({ collection: `companies/${sample.manager.companyId}/${name}`, where });

/** Serves the recorded sample company. `reportFor(source)` may answer a watch in its place. */
export function createFakeBackend({ account = null, replies = {}, reportFor }) {
  const answers = { getServerStatus: { minimum_app_version: '1.0.0' }, ...replies };
  let onAccount;
  return {
    watchAccount(listener) {
      onAccount = listener;
      listener(account);
    },
    watch(source, report) {
      const data = source.document ? recordAt(source.document) : find(source);
      report(reportFor?.(source) ?? { status: 'live', data });
    },
    call: jest.fn(async (name) => ({ ...answers[name], server_time: Date.now() })),
    write: jest.fn(async () => {}),
    refreshToken: async () => {},
    signOut: async () => onAccount(null),
  };
}
