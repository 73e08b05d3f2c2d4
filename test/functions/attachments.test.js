import { randomBytes } from 'node:crypto';
import { LARGEST_FILE } from '@tallydoor/functions/domain/attachments.js';
import { DAY } from '@tallydoor/functions/domain/time.js';
import {
  adapters,
  callOverHttp,
  emptyDatabase,
  idTokenFor,
  newCompany,
  read,
  recordsOf,
  runJob,
} from '../support/server.js';
import { dayLeave, uploadForm } from '../support/steps.js';

const padded = (start, size) => Buffer.concat([start, randomBytes(size - start.length)]);
const PDF_START = Buffer.from('%PDF-1.7\n');

let company, person;

const upload = async (bytes = padded(PDF_START, 500), name) =>
  person.call('uploadAttachment', uploadForm(bytes, name));
const sickLeave = (ids, date = '2026-06-10') =>
  dayLeave(date, date, { type_id: 'sick', attachment_ids: ids });

beforeAll(async () => {
  await emptyDatabase();
  company = await newCompany();
});

beforeEach(async () => {
  person = await company.hire();
});

test('10 MB come back byte for byte over HTTP, and one byte more is refused', async () => {
  const idToken = await idTokenFor(person.email);
  const bytes = padded(PDF_START, LARGEST_FILE);
  const { id } = await callOverHttp('uploadAttachment', uploadForm(bytes), idToken);
  const { data } = await callOverHttp('downloadAttachment', { id }, idToken);
  expect(Buffer.from(data, 'base64').equals(bytes)).toBe(true);
  expect(await upload(padded(PDF_START, LARGEST_FILE + 1))).toEqual({ error: 'file-too-large' });
});

test('the type goes by the content, not the name', async () => {
  const heic = padded(Buffer.from('00000018667479706865696300000000', 'hex'), 500);
  expect(await upload(heic, '../IMG_0042.JPG')).toMatchObject({
    mime: 'image/heic',
    name: '.._IMG_0042.heic',
  });
  for (const start of ['MZ', '\x7fELF', '<svg onload="x">', '']) {
    expect(await upload(Buffer.from(start), 'report.pdf')).toEqual({ error: 'file-type' });
  }
});

test('a fourth file is refused', async () => {
  const ids = [];
  while (ids.length < 4) ids.push((await upload()).id);
  expect((await person.call('requestLeave', sickLeave(ids))).problems).toEqual({
    attachment_ids: { key: 'tooMany', max: 3 },
  });
});

test('a report opens only for its owner and their managers', async () => {
  const [colleague, other, { id }] = await Promise.all([company.hire(), newCompany(), upload()]);
  expect((await colleague.call('requestLeave', sickLeave([id]))).error).toBe('attachment-gone');
  await person.must('requestLeave', sickLeave([id]));

  const replies = await Promise.all(
    [person, company.manager, colleague, other.manager].map((who) =>
      who.call('downloadAttachment', { id }),
    ),
  );
  expect(replies.map(({ error }) => error)).toEqual([
    undefined,
    undefined,
    'no-access',
    'not-found',
  ]);
  const swap = { ...uploadForm(padded(PDF_START, 90)), id };
  expect(await person.call('uploadAttachment', swap)).toEqual({ error: 'id-taken' });
});

test('files that no record took are swept after a day, also if the first try fails', async () => {
  const [taken, left] = [await upload(), await upload()];
  await person.must('requestLeave', sickLeave([taken.id]));
  const { path } = await read(company.docs.attachments.doc(left.id));
  const tomorrow = adapters.clock.now() + DAY;
  const files = { remove: () => Promise.reject(new Error('Down')) };
  await expect(runJob('sweepAttachments', tomorrow, { files })).rejects.toThrow(
    'file-store-failed',
  );
  await runJob('sweepAttachments', tomorrow);

  expect(await recordsOf(company.docs.attachments, person)).toMatchObject([{ id: taken.id }]);
  await expect(adapters.files.read(path)).rejects.toThrow('ENOENT');
});
