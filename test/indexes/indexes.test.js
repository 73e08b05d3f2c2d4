// Runs after the function and rules tests, on the same emulator, which has noted their queries.
import { readFileSync } from 'node:fs';
import { intersection } from 'es-toolkit';
import { PROJECT_ID } from '../../dev/addresses.js';
import { askEmulator } from '../../dev/stack/emulators.js';
import { layout } from '../support/layout.js';
import { findInProduct } from '../support/productSource.js';

const { indexes, fieldOverrides } = JSON.parse(readFileSync('firestore.indexes.json'));

const spelled = (collection, { queryScope, fields }) =>
  [
    collection,
    queryScope,
    ...fields
      .filter(({ fieldPath }) => fieldPath !== '__name__')
      .map(({ fieldPath, order }) => `${fieldPath} ${order}`),
  ].join(', ');

test('firestore.indexes.json has exactly the indexes that the queries need', async () => {
  const database = `projects/${PROJECT_ID}/databases/(default)`;
  const { reports } = await askEmulator(layout.ports.firestore, `:indexUsage?database=${database}`);
  const needed = reports.map(({ index }) => spelled(index.name.split('/')[5], index));

  const declared = [
    ...indexes.map((index) => spelled(index.collectionGroup, index)),
    ...fieldOverrides.flatMap(({ collectionGroup, fieldPath, indexes: ofField }) =>
      ofField
        .filter(({ queryScope }) => queryScope === 'COLLECTION_GROUP')
        .map(({ queryScope, order }) =>
          spelled(collectionGroup, { queryScope, fields: [{ fieldPath, order }] }),
        ),
    ),
  ];
  expect(declared.sort()).toEqual(needed.sort());
});

test('no query filters by a field that is exempt from indexing', () => {
  const exempt = fieldOverrides
    .filter((override) => override.indexes.length === 0)
    .map(({ fieldPath }) => fieldPath);
  const filtered = findInProduct(/'([\w.]+)', '(?:==|[<>]=?|in|array-contains)'/g);
  expect(filtered).toContain('member_id');
  expect(intersection(filtered, exempt)).toEqual([]);
});
