import { WEEKDAYS } from '@tallydoor/functions/domain/calendar.js';
import { range, sortBy } from 'es-toolkit';
import {
  contentsOf,
  emptyDatabase,
  local,
  newCompany,
  read,
  readTimesheet,
  recordsOf,
} from '../support/server.js';
import {
  addShift,
  dayLeave,
  grantLeave,
  newId,
  noticesOf,
  scanAt,
  shiftForm,
} from '../support/steps.js';

const MORNING = { name: 'Early', type: 'morning', start: '09:00', end: '17:00', break_minutes: 30 };

let company, manager, person, template;

const shiftsOf = async (who = person) =>
  sortBy(await recordsOf(company.docs.shifts, who), ['start']);
const daysOf = async (month = '2026-06') => (await readTimesheet(company, person, month)).days;
const assignment = (extras) => ({
  request_id: newId(),
  template_id: template.id,
  member_ids: [person.id],
  from: '2026-06-08',
  to: '2026-06-14',
  weekdays: [1, 2, 3, 4, 5],
  ...extras,
});

beforeAll(emptyDatabase);

beforeEach(async () => {
  company = await newCompany();
  manager = company.manager;
  person = await company.hire();
  template = await company.add('saveTemplate', MORNING);
});

describe('bulk assign', () => {
  test('previews what it then does, skips conflicts, warns of leave and sends one notice', async () => {
    await addShift(company, person, '2026-06-08 22:00-09:30');
    await grantLeave(company, person, dayLeave('2026-06-12', '2026-06-15'));
    const before = await contentsOf(company);

    const preview = await manager.must('assignShifts', assignment({ preview: true }));
    expect(preview.results).toEqual([
      {
        member_id: person.id,
        count: 4,
        skipped: [{ date: '2026-06-09', reason: 'shift-conflict' }],
        on_leave: ['2026-06-12'],
      },
    ]);
    expect(await contentsOf(company)).toEqual(before);

    expect(await manager.must('assignShifts', assignment())).toEqual(preview);
    expect(await shiftsOf()).toHaveLength(5);
    expect(await noticesOf(company, person)).toEqual([
      'leaveApproved',
      'shiftAdded',
      'shiftsAdded',
    ]);
  });

  test('makes copies that a later change to the template leaves alone', async () => {
    await manager.must('assignShifts', assignment());
    await manager.must('saveTemplate', { ...template, start: '10:00', break_mode: 'automatic' });
    expect((await shiftsOf())[0]).toMatchObject({
      start: local('2026-06-08 09:00'),
      break_mode: 'scanned',
      branch_id: company.branch.id,
    });
  });

  test('finds a conflict across a month’s edge from either side, also far ahead', async () => {
    const early = manager.at(local('2026-03-02 09:00'));
    const night = await company.add('saveTemplate', { ...MORNING, start: '22:00', end: '09:30' });
    const lastNight = { template_id: night.id, from: '2026-06-30', to: '2026-06-30' };
    const firstMorning = { from: '2026-07-01', to: '2026-07-01' };
    const countOf = async (callable, dates) =>
      (await early.must(callable, assignment(dates))).results[0].count;

    expect([
      await countOf('assignShifts', lastNight),
      await countOf('assignShifts', firstMorning),
      await countOf('clearShifts', lastNight),
      await countOf('assignShifts', firstMorning),
      await countOf('assignShifts', lastNight),
    ]).toEqual([1, 0, 1, 1, 0]);
  });

  test('changes nobody when one of many people is unknown', async () => {
    const rows = range(30).map((number) => ({ name: 'Any', email: `${number}@example.com` }));
    const { results } = await manager.must('importStaff', { rows });
    const member_ids = [person.id, ...results.map(({ id }) => id), newId()];
    expect(await manager.call('assignShifts', assignment({ member_ids }))).toEqual({
      error: 'not-found',
    });
    expect(await shiftsOf()).toEqual([]);
  });

  test('takes 92 days and 500 people, and no more', async () => {
    const { results } = await manager.must(
      'assignShifts',
      assignment({ to: '2026-09-07', weekdays: WEEKDAYS }),
    );
    expect(results[0].count).toBe(92);
    const tooMuch = assignment({ to: '2026-09-08', member_ids: range(501).map(String) });
    expect((await manager.call('assignShifts', tooMuch)).problems).toEqual({
      to: { key: 'rangeTooLong', max: 92 },
      member_ids: { key: 'tooMany', max: 500 },
    });
  });
});

test('split and back-to-back shifts are allowed, and overlaps are not', async () => {
  for (const times of ['06:00-10:00', '10:00-12:00', '18:00-02:00']) {
    await addShift(company, person, `2026-06-30 ${times}`);
  }
  expect(await manager.call('saveShift', shiftForm(person, '2026-07-01 01:59-05:00'))).toEqual({
    error: 'shift-conflict',
  });
});

test('changing, giving away and deleting a shift recompute the day and tell those concerned', async () => {
  const colleague = await company.hire();
  const first = await addShift(company, person, '2026-06-10 09:00-17:00');
  await scanAt(company, person, '2026-06-10 09:25', '2026-06-10 18:00');
  expect((await daysOf())['2026-06-10']).toMatchObject({ late: 15, overtime: 35 });

  const moved = await addShift(company, person, '2026-06-10 09:30-18:00', { replaces: first });
  expect(await recordsOf(company.docs.sessions, person)).toMatchObject([
    { late_minutes: 0, overtime_minutes: 5 },
  ]);

  const given = await addShift(company, colleague, '2026-06-10 09:30-18:00', { replaces: moved });
  expect((await daysOf())['2026-06-10']).toMatchObject({ worked: 515, overtime: 0 });
  await manager.must('deleteShift', { id: given });

  expect([...(await shiftsOf()), ...(await shiftsOf(colleague))]).toEqual([]);
  expect(await noticesOf(company, person)).toEqual(['shiftAdded', 'shiftChanged', 'shiftRemoved']);
  expect(await noticesOf(company, colleague)).toEqual(['shiftAdded', 'shiftRemoved']);
});

test('a session keeps the grace period of its check-in', async () => {
  await scanAt(company, person, '2026-06-10 09:25');
  await manager.must('saveCompanySettings', {
    ...(await read(company.docs.company)),
    grace_minutes: 0,
  });
  await addShift(company, person, '2026-06-10 09:00-17:00');
  expect((await daysOf())['2026-06-10'].late).toBe(15);
});

test('a week copied across a change of the clocks keeps its hours, and a range can be cleared', async () => {
  company = await newCompany({ timezone: 'Europe/Berlin' });
  person = await company.hire();
  await addShift(company, person, '2026-10-17 22:00-06:00');
  const everyone = { request_id: newId(), member_ids: [person.id] };
  await company.manager.must('copyWeek', { ...everyone, from: '2026-10-14', to: '2026-10-19' });
  await company.manager.must('clearShifts', { ...everyone, from: '2026-10-01', to: '2026-10-23' });
  expect(await daysOf('2026-10')).toEqual({
    '2026-10-24': { planned: 540, absent_from: Date.parse('2026-10-25T06:00+01:00') },
  });
});

test('a leaver loses later shifts, however far ahead, and gets no new ones', async () => {
  for (const date of ['2026-06-10', '2026-06-11', '2026-12-15']) {
    await addShift(company, person, `${date} 09:00-17:00`);
  }
  await manager
    .at(local('2026-06-01 09:00'))
    .must('deactivateMember', { id: person.id, left: '2026-06-10' });
  expect(await shiftsOf()).toMatchObject([{ date: '2026-06-10' }]);
  expect(await manager.call('saveShift', shiftForm(person, '2026-06-11 09:00-17:00'))).toEqual({
    error: 'not-employed',
  });
});
