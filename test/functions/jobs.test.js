import { findAll } from '@tallydoor/functions/core/documents.js';
import { timesheetId } from '@tallydoor/functions/domain/timesheetFormat.js';
import { range } from 'es-toolkit';
import { GrpcStatus } from 'firebase-admin/firestore';
import {
  adapters,
  emptyDatabase,
  local,
  newCompany,
  recordsOf,
  runJob,
} from '../support/server.js';
import { addShift, dayLeave, grantLeave, newId, noticesOf, scanAt } from '../support/steps.js';

let company, person;

const kinds = async (who = person) =>
  (await noticesOf(company, who)).filter((kind) => !/^(shift|leave)/.test(kind));
const runTwiceAtOnce = (name, time) => Promise.all([1, 2].map(() => runJob(name, local(time))));

beforeEach(async () => {
  await emptyDatabase();
  company = await newCompany();
  person = await company.hire();
});

describe('a reminder', () => {
  test('goes out once, an hour before, in the member’s language', async () => {
    const token = newId();
    await addShift(company, person, '2026-06-10 09:00-17:00');
    await company.docs.members.doc(person.id).update({ push_token: token, language: 'tr' });
    await runJob('followShifts', local('2026-06-10 07:59'));
    expect(await kinds()).toEqual([]);

    await runTwiceAtOnce('followShifts', '2026-06-10 08:00');
    expect(await kinds()).toEqual(['reminder']);
    expect(adapters.push.sentTo(token)).toMatchObject([
      { memberId: person.id, body: '10 Haz Çar, 09:00–17:00' },
    ]);
  });

  test('follows a changed shift', async () => {
    const replaces = await addShift(company, person, '2026-06-10 09:00-17:00');
    await addShift(company, person, '2026-06-10 12:00-20:00', { replaces });
    await runJob('followShifts', local('2026-06-10 08:00'));
    expect(await kinds()).toEqual([]);
    await runJob('followShifts', local('2026-06-10 11:00'));
    expect(await kinds()).toEqual(['reminder']);
  });

  test('is not sent again for a shift that keeps its times, and an absence still follows', async () => {
    const replaces = await addShift(company, person, '2026-06-10 09:00-17:00');
    await runJob('followShifts', local('2026-06-10 08:00'));
    await addShift(company, person, '2026-06-10 09:00-17:00', { replaces, type: 'evening' });
    for (const time of ['08:30', '17:00']) {
      await runJob('followShifts', local(`2026-06-10 ${time}`));
    }
    expect(await kinds()).toEqual(['absent', 'reminder']);
  });

  test('is dropped when the job is a day late, or the member is on leave', async () => {
    await addShift(company, person, '2026-06-10 09:00-17:00');
    await addShift(company, person, '2026-06-11 09:00-17:00');
    await grantLeave(company, person, dayLeave('2026-06-11'));
    await runJob('followShifts', local('2026-06-11 08:00'));
    expect(await kinds()).toEqual(['absent']);
  });
});

test.each(['2026-06-11 01:00', '2026-06-12 01:00'])(
  'auto-close at %s closes at the shift’s end, once',
  async (time) => {
    await addShift(company, person, '2026-06-10 09:00-17:00');
    await scanAt(company, person, '2026-06-10 09:00');
    await runJob('closeForgottenSessions', local('2026-06-11 00:59'));
    expect(await kinds()).toEqual([]);

    await runTwiceAtOnce('closeForgottenSessions', time);
    expect(await recordsOf(company.docs.sessions, person)).toMatchObject([
      { check_out: local('2026-06-10 17:00'), auto_closed: true, needs_review: true },
    ]);
    expect(await kinds()).toEqual(['autoClosed']);
  },
);

test('an absence is reported once, after the date’s last shift', async () => {
  const present = await company.hire();
  for (const who of [person, present]) {
    await addShift(company, who, '2026-06-10 09:00-12:00');
    await addShift(company, who, '2026-06-10 18:00-21:00');
  }
  await scanAt(company, present, '2026-06-10 18:00');
  await runJob('followShifts', local('2026-06-10 20:59'));
  expect(await kinds()).toEqual([]);

  await runTwiceAtOnce('followShifts', '2026-06-11 21:00');
  expect([await kinds(), await kinds(present)]).toEqual([['absent'], []]);
});

test('one member’s bad record does not stop the others', async () => {
  const broken = await company.hire();
  await scanAt(company, broken, '2026-06-10 08:00');
  await scanAt(company, person, '2026-06-10 09:00');
  await company.docs.timesheets.doc(timesheetId(broken.id, '2026-06')).update({ sessions: '{' });

  await expect(runJob('closeForgottenSessions', local('2026-06-12 09:00'))).rejects.toThrow(
    SyntaxError,
  );
  expect([await kinds(), await kinds(broken)]).toEqual([['autoClosed'], []]);
});

test('an export fails, and shows no open session, when a forgotten one cannot be closed', async () => {
  await scanAt(company, person, '2026-06-10 09:00');
  const db = Object.create(adapters.db);
  db.runTransaction = () =>
    Promise.reject(Object.assign(new Error(), { code: GrpcStatus.ABORTED }));
  const manager = company.manager.at(local('2026-06-12 09:00')).with({ db });
  const day = { from: '2026-06-10', to: '2026-06-10' };
  expect(await manager.call('exportSessions', day)).toEqual({ error: 'busy' });
});

test('reminders for more people than share a commit go out once each, from two runs at once', async () => {
  const rows = range(60).map((number) => ({
    name: 'Any',
    email: `${number}@example.com`,
    joined: '2026-01-01',
  }));
  const manager = company.manager.at(local('2026-06-01 09:00'));
  const ids = (await manager.must('importStaff', { rows })).results.map(({ id }) => id);
  await Promise.all(ids.map((id) => addShift(company, { id }, '2026-06-10 09:00-17:00')));

  await runTwiceAtOnce('followShifts', '2026-06-10 08:00');
  const reminders = await findAll(company.docs.notices.where('kind', '==', 'reminder'));
  expect(reminders.map((notice) => notice.member_id).sort()).toEqual(ids.sort());
});
