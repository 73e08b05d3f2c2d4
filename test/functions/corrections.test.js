import { sortBy } from 'es-toolkit';
import {
  emptyDatabase,
  local,
  newCompany,
  read,
  readTimesheet,
  recordsOf,
} from '../support/server.js';
import { addShift, noticesOf, scanAt, send, sessionForm } from '../support/steps.js';

const LATER = local('2026-06-20 12:00');

let company, manager, person;

const sessions = async () => sortBy(await recordsOf(company.docs.sessions, person), ['check_in']);
const trail = async (kind) =>
  (await recordsOf(company.docs.audit, person)).filter((entry) => entry.kind === kind);
const form = (from, to, extras) =>
  sessionForm(company, person, `2026-06-${from}`, `2026-06-${to}`, extras);
const workDay = () => scanAt(company, person, '2026-06-10 09:00:40', '2026-06-10 17:00');

beforeAll(emptyDatabase);

beforeEach(async () => {
  company = await newCompany();
  manager = company.manager.at(LATER);
  person = await company.hire();
});

test('an edit keeps the original scan, is audited, and tells the member', async () => {
  const { id, check_in, check_out } = await workDay();
  await manager.must('saveSession', form('10 09:00', '10 17:30', { id }));
  await manager.must('saveSession', form('10 09:00', '10 18:00', { id }));

  expect(await sessions()).toMatchObject([
    { check_in, worked_minutes: 540, original: { check_in, check_out } },
  ]);
  expect(await trail('session_edited')).toContainEqual(
    expect.objectContaining({
      actor_id: manager.id,
      reason: 'Phone was dead',
      before: { session: expect.objectContaining({ check_out }) },
    }),
  );
  expect(await noticesOf(company, person)).toEqual(['timeChanged', 'timeChanged']);
});

test('a voided session stops counting, and stays whole in the audit trail', async () => {
  const session = await workDay();
  await manager.must('voidSession', { id: session.id, reason: 'Scanned for someone else' });
  expect((await readTimesheet(company, person, '2026-06')).days).toEqual({});
  expect(await trail('session_voided')).toMatchObject([{ before: { session }, after: null }]);
});

test.each([
  ['10 16:59', '10 18:00', 'session-overlap'],
  ['20 11:00', '20 12:01', 'session-in-future'],
  ['11 12:00', '11 12:00', 'session-backwards'],
  ['11 12:00', '13 12:01', 'session-too-long'],
])('%s to %s is refused as %s, to a manager and to a member', async (from, to, error) => {
  await workDay();
  expect((await manager.call('saveSession', form(from, to))).error).toBe(error);
  expect((await person.at(LATER).call('requestCorrection', form(from, to))).error).toBe(error);
});

test('a manager checks someone in and out, also after a forgotten session', async () => {
  await scanAt(company, person, '2026-06-09 09:00');
  const mark = (action, time) =>
    send(manager.at(local(time)), 'markAttendance', {
      member_id: person.id,
      action,
      branch_id: company.branch.id,
      reason: 'Dead phone',
    });
  await mark('check_in', '2026-06-10 09:00');
  await mark('check_in', '2026-06-10 09:05');
  await mark('check_out', '2026-06-10 12:00');
  expect(await sessions()).toMatchObject([
    { auto_closed: true },
    { worked_minutes: 180, corrected: true },
  ]);
});

test('a manager who changes their own time or pay is reported to the others', async () => {
  person = await company.hire({ role: 'manager' });
  await person.at(LATER).must('saveSession', form('10 09:00', '10 17:00'));
  await person.must('saveMember', {
    ...person.form,
    pay: [{ from: '2020-01-01', hourly_rate: 900 }],
    reason: 'Raise',
  });
  expect(await noticesOf(company, manager)).toEqual(['ownChange', 'ownChange']);
  expect(await trail('pay_changed')).toMatchObject([
    { reason: 'Raise', before: { pay: [{ hourly_rate: 100 }] } },
  ]);
});

describe('a correction request', () => {
  test('shows when the kiosk was offline, and adds the session once approved', async () => {
    for (const time of ['08:40', '09:20', '09:21']) {
      await company.kiosk.at(local(`2026-06-10 ${time}`)).must('getKioskCodes');
    }
    const [during, before] = [form('10 09:00', '10 09:10'), form('10 06:00', '10 08:00')];
    for (const request of [during, before]) {
      await person.at(local('2026-06-10 09:22')).must('requestCorrection', request);
    }

    const outagesOf = async ({ id }) => (await read(company.docs.corrections.doc(id))).outages;
    expect(await outagesOf(during)).toEqual([
      { label: 'Front door', start: local('2026-06-10 08:40'), end: local('2026-06-10 09:20') },
    ]);
    expect([await outagesOf(before), await sessions()]).toEqual([[], []]);

    await manager.must('decideCorrection', { id: during.id, decision: 'approved' });
    await manager.must('decideCorrection', {
      id: before.id,
      decision: 'rejected',
      note: 'We were shut',
    });
    expect(await sessions()).toMatchObject([{ worked_minutes: 10 }]);
  });

  test('for a check-in leaves the check-out that was scanned since', async () => {
    const { id } = await scanAt(company, person, '2026-06-10 09:30');
    const request = form('10 09:00', '10 ', { session_id: id });
    await person.at(local('2026-06-10 10:00')).must('requestCorrection', request);
    await scanAt(company, person, '2026-06-10 17:00');
    await manager.must('decideCorrection', { id: request.id, decision: 'approved' });
    expect(await sessions()).toMatchObject([{ worked_minutes: 480 }]);
  });

  test('cannot be about a colleague’s session', async () => {
    const request = form('10 08:00', '10 17:00', { session_id: (await workDay()).id });
    expect((await (await company.hire()).at(LATER).call('requestCorrection', request)).error).toBe(
      'id-taken',
    );
  });
});

test('"I forgot to check out" checks in at that scan and asks about the earlier session', async () => {
  await addShift(company, person, '2026-06-10 18:00-23:00');
  await addShift(company, person, '2026-06-11 08:00-16:00');
  const doubtful = await scanAt(company, person, '2026-06-10 18:00', '2026-06-11 07:58');
  expect(doubtful.doubtful_check_out).toBe(true);

  const id = await send(person.at(local('2026-06-11 07:59')), 'reportForgottenCheckOut', {
    session_id: doubtful.id,
    reason: 'Forgot',
  });
  expect(await sessions()).toMatchObject([
    { check_out: local('2026-06-10 23:00'), overtime_minutes: 0, needs_review: true },
    { check_in: local('2026-06-11 07:58'), check_out: null, date: '2026-06-11' },
  ]);
  await company.manager
    .at(local('2026-06-11 09:00'))
    .must('decideCorrection', { id, decision: 'approved' });
  expect((await sessions())[0].needs_review).toBe(false);
});

test('accepting clears a flag and overtime, until the overtime grows', async () => {
  const replaces = await addShift(company, person, '2026-06-10 09:00-15:00');
  await person.at(local('2026-06-10 09:00')).scan(company.kiosk, { lat: 42, lng: 29 });
  const { id, ...session } = await scanAt(company, person, '2026-06-10 17:00');
  expect(session).toMatchObject({ needs_review: true, unreviewed_overtime: 120 });

  await manager.must('acceptSessions', { ids: [id] });
  expect(await sessions()).toMatchObject([{ needs_review: false, unreviewed_overtime: 0 }]);
  await addShift(company, person, '2026-06-10 09:00-14:00', { replaces });
  expect(await sessions()).toMatchObject([{ needs_review: true, unreviewed_overtime: 180 }]);
});
