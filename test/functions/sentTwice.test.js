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

const ADDITIONS = [
  'addPayAdjustment',
  'adjustBalance',
  'enterLeave',
  'markAttendance',
  'postAnnouncement',
  'questionDay',
  'raiseTicket',
  'replyToTicket',
  'reportForgottenCheckOut',
  'requestCorrection',
  'requestLeave',
  'saveShift',
];

async function everything() {
  const companies = await adapters.db.collection('companies').listDocuments();
  const contents = await Promise.all(
    companies.map(({ id }) => contentsOf({ docs: companyDocs(adapters.db, id) })),
  );
  return contents.map((documents) => mapValues(documents, (fields) => omit(fields, ['attempt'])));
}

beforeEach(emptyDatabase);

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

test('a new record that is edited and sent again is never confirmed without its changes', async () => {
  const refused = new Set();
  await playEveryCallable(async (who, name, input) => {
    const first = await who.must(name, input);
    if (!ADDITIONS.includes(name)) return first;
    const afterFirst = await everything();
    const edited = { ...input, reason: 'Edited', body: 'Edited', break_minutes: 5 };

    expect([name, await who.call(name, edited)]).toEqual([name, { error: 'already-sent' }]);
    expect(await everything(), name).toEqual(afterFirst);
    refused.add(name);
    return first;
  });
  expect([...refused].sort()).toEqual(ADDITIONS);
});
