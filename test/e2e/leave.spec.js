import { readFileSync } from 'node:fs';
import { countOf } from '@tallydoor/functions/core/documents.js';
import { LARGEST_FILE } from '@tallydoor/functions/domain/attachments.js';
import { samplePdf } from '../../dev/sample/paperwork.js';
import { adapters, read } from '../support/server.js';
import { addShift, dayLeave } from '../support/steps.js';
import { expect, test } from './support/fixtures.js';

test('check 6: sick leave is blocked without a document, and pending with a PDF', async ({
  company,
  open,
}) => {
  const phone = await open(await company.hire());
  const report = await samplePdf('Three days of rest');
  await phone.tap('Leave');
  await phone.tap('New request');
  await phone.select('Type', 'Sick (report)');
  await phone.fill({ To: '2026-06-14' });
  await phone.sees('3 days');
  await phone.tap('Submit request');
  await phone.sees('This type of leave needs a document.');

  await phone.choose('PDF', 'report.pdf', report);
  await phone.sees('1 kB');
  await phone.picture('LeaveForm');
  await phone.tap('Submit request');
  await phone.sees('Pending');

  const manager = await open(company.manager, { path: '/leave-inbox' });
  await manager.tap(/Sam Staff/);
  await manager.tap(/report\.pdf/);
  expect(report.equals(await manager.download('Open or save'))).toBe(true);
});

test('check 7: a rejection needs a note, and reaches the member’s phone as a push', async ({
  company,
  open,
}) => {
  const person = await company.hire();
  const [phone, manager] = [
    await open(person),
    await open(company.manager, { path: '/leave-inbox' }),
  ];
  await manager.sees('Nothing to decide');
  await person.must('requestLeave', dayLeave('2026-06-15'));

  await manager.tap(/Sam Staff.*Annual/);
  await manager.tap('Reject');
  await manager.sees('A rejection needs a note.');
  await manager.fill({ Note: 'We are short that day.' });
  await manager.tap('Reject');

  await phone.tap(/Leave rejected/);
  await phone.sees('Rejected');
  await phone.sees(/We are short that day\./);
  const { push_token: token } = await read(company.docs.members.doc(person.id));
  expect(adapters.push.sentTo(token)).toMatchObject([{ title: 'Leave rejected' }]);
});

test('files are refused clearly, and a failed upload keeps the form', async ({ company, open }) => {
  const phone = await open(await company.hire(), { path: '/leave-new' });
  const pdf = await samplePdf('A petition');
  await phone.fill({ Reason: 'Typed before the upload' });
  await phone.choose('PDF', 'large.pdf', Buffer.alloc(LARGEST_FILE + 1));
  await phone.sees('This file is over 10 MB.');
  await phone.choose('PDF', 'program.pdf', Buffer.from('MZ program'));
  await phone.sees(/this file is neither/);
  await phone.tap('Remove program.pdf');

  await phone.page.route('**/api-uploadAttachment', (route) => route.abort(), { times: 1 });
  await phone.choose('PDF', 'one.pdf', pdf);
  await phone.tap('Try again');
  await expect(phone.field('Reason')).toHaveValue('Typed before the upload');
  await phone.choose('PDF', 'two.pdf', pdf);
  await phone.choose('Photos', 'three.png', readFileSync('assets/badge.png'), 'image/png');
  await expect(phone.text(/^\d+ kB$/)).toHaveCount(3);
  await phone.tap('PDF');
  await phone.sees('You can attach three files at most.');
  await phone.tap(/^three\.png/);
  await expect(phone.page.getByRole('img', { name: 'three.png' })).toBeAttached();
});

test('a manager sets an allowance, enters leave over it, and withdraws it', async ({
  company,
  open,
}) => {
  const person = await company.hire();
  await addShift(company, person, '2026-06-10 09:00-17:00');
  const phone = await open(person, { path: '/calendar' });
  const manager = await open(company.manager, { path: `/balances?member=${person.id}` });
  await manager.tap(/Annual 2026/);
  await manager.fill({ 'Days to add': '0,5', Reason: 'Opening balance' });
  await manager.tap('Adjust the balance');
  await manager.sees('Opening balance');

  await manager.page.goto('/leave-inbox');
  for (const name of ['Enter leave for someone', /^Person, /]) await manager.tap(name);
  await manager.pick('Sam Staff');
  await manager.select('Type', 'Annual');
  await manager.sees('This goes 0.5 days over the allowance for 2026.');
  await manager.page.getByRole('switch', { name: /Allow going over/ }).click();
  await manager.tap('Enter as approved');
  await phone.sees('On leave');

  await manager.pick('Decided');
  for (const name of [/Sam Staff/, 'Withdraw leave']) await manager.tap(name);
  await manager.fill({ Note: 'Wrong day' });
  await manager.tap('Withdraw');
  await manager.sees('Withdrawn');
  await phone.sees('09:00–17:00');
});

test('an announcement is sent, shows as unread, is read and is counted', async ({
  company,
  open,
}) => {
  const phone = await open(await company.hire());
  const manager = await open(company.manager, { path: '/announcements' });
  await manager.tap('New announcement');
  await manager.fill({ Title: 'New <b>oven</b>', Message: 'From Monday.' });
  await manager.select('Send to', 'Harbour');
  await manager.tap('Send');

  await phone.sees('New <b>oven</b>');
  await phone.tap('Announcements, 1 unread');
  await phone.tap(/New <b>oven.*Harbour/);
  await phone.sees('From Monday.');
  await expect.poll(() => countOf(company.docs.readMarkers)).toBe(1);
  await manager.tap(/New <b>oven/);
  await manager.sees('Read by 1 of 1');
});

test('a ticket is raised with a file, answered, closed and opened again', async ({
  company,
  open,
}) => {
  const phone = await open(await company.hire(), { path: '/support' });
  const manager = await open(company.manager, { path: '/support' });
  await phone.tap('New ticket');
  await phone.fill({ Subject: 'Locker', Message: 'It is stuck.' });
  await phone.choose('PDF', 'note.pdf', await samplePdf('Locker 12'));
  await phone.sees('1 kB');
  await phone.tap('Send');
  await phone.tap(/Locker.*Open/);

  await manager.tap(/Locker.*Open/);
  await manager.sees('note.pdf');
  await manager.fill({ Reply: 'Take number 4.' });
  await manager.tap('Send');
  for (const text of ['Maya Manager replied', 'Take number 4.', 'Answered']) await phone.sees(text);
  await manager.tap('Close ticket');
  await phone.sees('Closed');

  await phone.fill({ Reply: 'That one too.' });
  await phone.tap('Send');
  for (const text of ['That one too.', 'Open']) await manager.sees(text);
});
