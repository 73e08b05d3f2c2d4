import { readFileSync } from 'node:fs';
import { initializeTestEnvironment } from '@firebase/rules-unit-testing';
import { companyDocs, serverDocs } from '@tallydoor/functions/core/documents.js';
import { setLogLevel } from 'firebase/firestore';
import { PROJECT_ID } from '../../dev/addresses.js';
import { everyKindOfCaller } from '../support/callers.js';
import { adapters, emptyDatabase } from '../support/server.js';
import { COMPANY_RULES, TOP_LEVEL_RULES } from './expectations.js';

let environment, company, callers;

const databaseOf = ({ token }) => {
  const { uid, ...claims } = token ?? {};
  const context = uid
    ? environment.authenticatedContext(uid, claims)
    : environment.unauthenticatedContext();
  return context.firestore();
};

const isAllowed = (request) =>
  request.then(
    () => true,
    (error) => (error.code === 'permission-denied' ? false : Promise.reject(error)),
  );

async function whoMay(act) {
  const allowed = [];
  for (const [kind, caller] of Object.entries(callers)) {
    caller.database ??= databaseOf(caller);
    if (await isAllowed(act(caller.database))) allowed.push(kind);
  }
  return allowed;
}

beforeAll(async () => {
  setLogLevel('silent');
  await emptyDatabase();
  const rules = readFileSync('firestore.rules', 'utf8');
  environment = await initializeTestEnvironment({ projectId: PROJECT_ID, firestore: { rules } });
  ({ company, callers } = await everyKindOfCaller());
});

afterAll(() => environment.cleanup());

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
    await ref.set({ member_id: callers.owner.id, ...rule.fields }, { merge: true });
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

describe("a member's own record", () => {
  const own = (caller) => databaseOf(caller).doc(company.docs.members.doc(caller.id).path);

  test.each([
    { role: 'manager' },
    { active: false },
    { pay: [] },
    { bound_device_id: 'another-phone' },
    { device_lock: true },
    { branch_id: null },
    { language: 'not a language' },
    { push_token: 'x'.repeat(2000) },
    { push_token: 7 },
  ])('refuses the change %#', async (change) => {
    expect(await isAllowed(own(callers.owner).update(change))).toBe(false);
  });

  test('closes to a deactivated member at once', async () => {
    expect(await isAllowed(own(callers.deactivated).get())).toBe(false);
  });

  test('is closed to another login with the same claims', async () => {
    const { owner } = callers;
    const impostor = { id: owner.id, token: { ...owner.token, uid: 'someone-else' } };
    expect(await isAllowed(own(impostor).get())).toBe(false);
  });

  test('is closed to a sign-in from before a password reset', async () => {
    const { colleague } = callers;
    const reset = { tokens_valid_from: colleague.token.auth_time + 1 };
    await company.docs.members.doc(colleague.id).update(reset);
    expect(await isAllowed(own(colleague).get())).toBe(false);
  });
});
