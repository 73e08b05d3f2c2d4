import * as callables from '@tallydoor/functions/callables.js';
import { companyDocs, findAll } from '@tallydoor/functions/core/documents.js';
import { difference, mapValues, omit } from 'es-toolkit';
import auditTexts from '../../localization/locales/en/audit.json';
import { adapters, contentsOf, emptyDatabase } from '../support/server.js';
import { playEveryCallable } from '../support/story.js';

// A code works once, so its second use is refused.
const SPENT = {
  acceptInvitation: 'code-wrong',
  pairKiosk: 'pairing-code-wrong',
  resetPassword: 'code-wrong',
};

async function everything() {
  const companies = await adapters.db.collection('companies').listDocuments();
  const contents = await Promise.all(
    companies.map(({ id }) => contentsOf({ docs: companyDocs(adapters.db, id) })),
  );
  return contents.map((documents) => mapValues(documents, (fields) => omit(fields, ['attempt'])));
}

beforeAll(emptyDatabase);

test('any call sent again, as after a lost reply, changes nothing more', async () => {
  const played = new Set();
  await playEveryCallable(async (who, name, input) => {
    played.add(name);
    const first = await who.must(name, input);
    const afterFirst = await everything();
    const second = await who.call(name, input);

    expect([name, second.error]).toEqual([name, SPENT[name]]);
    expect(await everything(), name).toEqual(afterFirst);
    return second.error ? first : second;
  });
  expect([...played].sort()).toEqual(Object.keys(callables).sort());

  const trail = await findAll(adapters.db.collectionGroup('audit'));
  expect(
    difference(
      trail.map(({ kind }) => kind),
      Object.keys(auditTexts.kinds),
    ),
  ).toEqual([]);
});
