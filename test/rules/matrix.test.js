import { companyDocs, serverDocs } from '@tallydoor/functions/core/documents.js';
import { everyKindOfCaller } from '../support/callers.js';
import { adapters, emptyDatabase } from '../support/server.js';
import { databaseOf, isAllowed } from './clients.js';
import { COMPANY_RULES, TOP_LEVEL_RULES } from './expectations.js';

let company, callers;

async function whoMay(act) {
  const allowed = [];
  for (const [kind, caller] of Object.entries(callers)) {
    caller.database ??= databaseOf(caller);
    if (await isAllowed(act(caller.database))) allowed.push(kind);
  }
  return allowed;
}

beforeAll(async () => {
  await emptyDatabase();
  ({ company, callers } = await everyKindOfCaller());
});

test('the matrix names every collection that the server uses', () => {
  const { company: root, ...collections } = companyDocs(adapters.db, 'any');
  const topLevel = Object.values(serverDocs(adapters.db)).map((refOf) => refOf('any').parent.id);
  expect(Object.keys(COMPANY_RULES).sort()).toEqual(Object.keys(collections).sort());
  expect(Object.keys(TOP_LEVEL_RULES).sort()).toEqual([root.parent.id, ...topLevel].sort());
});

describe.each(Object.entries({ ...TOP_LEVEL_RULES, ...COMPANY_RULES }))('%s', (name, rule) => {
  let path, id, fields;

  beforeAll(async () => {
    path = name in COMPANY_RULES ? `${company.docs.company.path}/${name}` : name;
    id = rule.id?.({ owner: callers.owner, company }) ?? 'sample';
    const ref = adapters.db.collection(path).doc(id);
    await ref.set(rule.only ?? { member_id: callers.owner.id, ...rule.fields }, { merge: true });
    fields = (await ref.get()).data();
  });

  const OPERATIONS = {
    get: (collection) => collection.doc(id).get(),
    list: (collection) => collection.get(),
    listOwn: (collection) => collection.where('member_id', '==', callers.owner.id).get(),
    create: (collection) => collection.doc('new').set(fields),
    update: (collection) => collection.doc(id).update(rule.change ?? { member_id: 'other' }),
    delete: (collection) => collection.doc(id).delete(),
  };

  test.each(Object.keys(OPERATIONS))('%s', async (operation) => {
    const allowed = await whoMay((database) => OPERATIONS[operation](database.collection(path)));
    expect(allowed).toEqual(rule[operation] ?? []);
  });
});
