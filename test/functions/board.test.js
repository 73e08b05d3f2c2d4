import { findAll } from '@tallydoor/functions/core/documents.js';
import { packPerson, unpackPerson } from '@tallydoor/functions/domain/pageFormat.js';
import { DAY, HOUR, MINUTE } from '@tallydoor/functions/domain/time.js';
import { range, sortBy } from 'es-toolkit';
import { adapters, emptyDatabase, local, newCompany, runJob } from '../support/server.js';
import { addShift, dayLeave, grantLeave, noticesOf, scanAt } from '../support/steps.js';
import { readEntries, storedLine, storedStatus } from '../support/storedPages.js';
import { playEveryCallable } from '../support/story.js';

let company, person;

const statusAt = async (time) => (await storedStatus(company, person, local(time))).status;

async function tickUntil(end, start = local('2026-06-01 00:00')) {
  for (const time of [...range(start, end, 6 * HOUR), end]) await runJob('refreshBoard', time);
}

beforeEach(async () => {
  await emptyDatabase();
  company = await newCompany();
  person = await company.hire();
});

test('a scan shows on the board with its commit', async () => {
  await addShift(company, person, '2026-06-10 09:00-17:00');
  await scanAt(company, person, '2026-06-10 09:25');
  expect(await storedStatus(company, person, local('2026-06-10 09:25'))).toMatchObject({
    status: 'working',
    open: { late: 15, branch_id: company.branch.id },
  });
  await scanAt(company, person, '2026-06-10 12:00');
  expect([await statusAt('2026-06-10 12:00'), await statusAt('2026-06-10 18:00')]).toEqual([
    'off',
    'off',
  ]);
});

test.each(['2026-06-10', '2026-07-01'])(
  'a shift on %s, planned long before, shows even if the job is a day late',
  async (date) => {
    await addShift(company, person, `${date} 00:30-08:00`);
    await tickUntil(local(`${date} 00:30`) - DAY);
    expect([await statusAt(`${date} 00:41`), await statusAt(`${date} 08:00`)]).toEqual([
      'late',
      'absent',
    ]);
  },
);

test('leave shows on each of its days, for someone who has no shifts and never scans', async () => {
  const manager = company.manager.at(local('2026-03-02 09:00'));
  await grantLeave({ manager }, person, dayLeave('2026-06-25', '2026-07-09'));
  const statuses = [];
  for (const time of ['06-24 23:59', '06-25 00:00', '07-09 23:59', '07-10 00:00']) {
    await tickUntil(local(`2026-${time}`));
    statuses.push(await statusAt(`2026-${time}`));
  }
  expect(statuses).toEqual(['off', 'leave', 'leave', 'off']);
});

test('a change to today’s shift shows at once, and one to a far month leaves the line alone', async () => {
  const manager = company.manager.at(local('2026-06-10 10:00'));
  const id = await addShift(company, person, '2026-06-10 09:00-17:00');
  const far = await addShift(company, person, '2026-09-10 09:00-17:00');
  await runJob('refreshBoard', local('2026-06-10 10:00'));

  await manager.must('deleteShift', { id: far });
  expect(await statusAt('2026-06-10 10:00')).toBe('late');
  await manager.must('deleteShift', { id });
  expect(await statusAt('2026-06-10 10:00')).toBe('off');
  expect(await storedLine(company, person)).toBeUndefined();
});

test('scanning all day does not make a line longer', async () => {
  const lengths = [];
  for (const turn of range(21)) {
    await person.at(local('2026-06-10 09:00') + turn * 2 * MINUTE).scan(company.kiosk);
    lengths.push(JSON.stringify(await findAll(company.docs.board)).length);
  }
  expect(lengths.at(-1)).toBe(lengths[0]);
});

test('whichever job finds a forgotten session first tells its member, once', async () => {
  await addShift(company, person, '2026-06-13 09:00-17:00');
  await scanAt(company, person, '2026-06-10 09:00');
  for (const job of ['refreshBoard', 'closeForgottenSessions']) {
    await runJob(job, local('2026-06-12 01:00'));
  }
  expect(await noticesOf(company, person)).toEqual(['autoClosed', 'shiftAdded']);
});

test('after every callable, the directory says what the members’ records say', async () => {
  await playEveryCallable(async (who, name, input) => {
    const reply = await who.must(name, input);
    const members = await findAll(adapters.db.collectionGroup('members'));
    const listed = await readEntries(adapters.db.collectionGroup('directory'), unpackPerson);
    const packed = (people) => sortBy(people, ['id']).map(packPerson);
    expect(packed(listed), name).toEqual(packed(members));
    return reply;
  });
});
