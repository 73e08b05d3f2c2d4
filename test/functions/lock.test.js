import * as callables from '@tallydoor/functions/callables.js';
import { WEEKDAYS } from '@tallydoor/functions/domain/calendar.js';
import { MINUTE } from '@tallydoor/functions/domain/time.js';
import { delay } from 'es-toolkit';
import { codeOnScreen } from '../../dev/sample/actors.js';
import { adapters, contentsOf, emptyDatabase, local, newCompany, read } from '../support/server.js';
import {
  addShift,
  callAndKill,
  dayLeave,
  grantLeave,
  hourLeave,
  newId,
  payrollOf,
  scanAt,
  send,
  sessionForm,
  shiftForm,
} from '../support/steps.js';

const month = '2026-06';
const JULY = local('2026-07-08 12:00');

// These have no way to write a month's sessions, shifts, leave or pay.
const BESIDE_THE_MONTH =
  /^(get|export|count|check|download|preview|send)|Kiosk|Pairing|Ticket|Announcement|Invit|invite|Password|SignUp|SignIns|Login|Attachment|Device|createCompany/;

let company, manager, person;

beforeEach(async () => {
  await emptyDatabase();
  company = await newCompany();
  manager = company.manager.at(JULY);
  person = (await company.hire()).at(JULY);
});

async function monthAsStored() {
  const ofMonth = ([path]) =>
    /\/(sessions|shifts|leaveRequests|corrections|payAdjustments|payroll\w+)\/|_2026-06$/.test(
      path,
    );
  return Object.entries(await contentsOf(company)).filter(ofMonth);
}

test('no function changes a locked month', async () => {
  const shift = await addShift(company, person, '2026-06-30 09:00-12:00');
  const session = await scanAt(company, person, '2026-06-30 09:00', '2026-06-30 17:00');
  const [leave, correction] = [
    dayLeave('2026-06-15'),
    sessionForm(company, person, '2026-06-02 09:00', '2026-06-02 10:00'),
  ];
  await grantLeave(company, person, leave);
  await person.must('requestCorrection', correction);
  await manager.must('decideCorrection', { id: correction.id, decision: 'rejected', note: 'No' });
  const bonus = { member_id: person.id, month, amount: 5, reason: 'Bonus' };
  const adjustment = await send(manager, 'addPayAdjustment', bonus);
  const template = await company.add('saveTemplate', {
    name: 'Day',
    type: 'morning',
    start: '09:00',
    end: '17:00',
  });
  await manager.must('acceptSessions', { ids: [session.id] });
  const second = (await company.hire({ role: 'manager', joined: '2026-07-01' })).at(JULY);
  await payrollOf(company, month, JULY);
  await manager.must('lockPayroll', { month });
  const before = await monthAsStored();

  const bulk = { request_id: newId(), member_ids: [person.id] };
  const whose = { member_id: person.id, type_id: 'annual' };
  const missing = sessionForm(company, person, '2026-06-03 09:00', '2026-06-03 10:00');
  const lastEvening = local('2026-06-30 23:00');
  const LOCKED = 'month-locked';
  const attempts = {
    acceptSessions: [second, { ids: [session.id] }, LOCKED],
    addPayAdjustment: [manager, { ...bonus, id: newId() }, LOCKED],
    assignShifts: [
      manager,
      {
        ...bulk,
        template_id: template.id,
        from: '2026-06-29',
        to: '2026-07-03',
        weekdays: WEEKDAYS,
      },
      LOCKED,
    ],
    calculatePayroll: [manager, { month }, LOCKED],
    clearShifts: [manager, { ...bulk, from: '2026-06-01', to: '2026-07-31' }, LOCKED],
    copyWeek: [manager, { ...bulk, from: '2026-06-30', to: '2026-06-23' }, LOCKED],
    deactivateMember: [manager, { id: person.id, left: '2026-06-20' }, LOCKED],
    deleteShift: [manager, { id: shift }, LOCKED],
    enterLeave: [manager, { ...dayLeave('2026-06-16'), ...whose }, LOCKED],
    markAttendance: [manager.at(lastEvening), { ...missing, action: 'check_in' }, LOCKED],
    questionDay: [person, { id: newId(), date: '2026-06-30', reason: 'Why?' }, LOCKED],
    recordScan: [
      person.at(lastEvening),
      {
        code: await codeOnScreen(
          { ...adapters, clock: { now: () => lastEvening } },
          company.kiosk.id,
        ),
        requestId: 'r',
        deviceId: 'd',
      },
      LOCKED,
    ],
    removePayAdjustment: [manager, { id: adjustment }, LOCKED],
    reportForgottenCheckOut: [
      person.at(lastEvening),
      { id: newId(), session_id: session.id, reason: 'Forgot' },
      LOCKED,
    ],
    requestCorrection: [person, missing, LOCKED],
    requestLeave: [person, dayLeave('2026-06-29', '2026-07-02'), LOCKED],
    saveSession: [
      manager,
      sessionForm(company, person, '2026-07-06 09:00', '2026-07-06 10:00', { id: session.id }),
      LOCKED,
    ],
    saveShift: [manager, shiftForm(person, '2026-07-20 09:00-17:00', { replaces: shift }), LOCKED],
    voidSession: [manager, { id: session.id, reason: 'No' }, LOCKED],
    withdrawLeave: [manager, { id: leave.id, note: 'No' }, LOCKED],
    cancelCorrection: [person, correction, 'already-decided'],
    cancelLeave: [person, leave, 'already-decided'],
    decideCorrection: [manager, { id: correction.id, decision: 'approved' }, 'already-decided'],
    decideLeave: [manager, { id: leave.id, decision: 'rejected', note: 'No' }, 'already-decided'],
    closeBranch: [manager, company.branch, 'branch-in-use'],
    // These go through, and leave the month as it is.
    adjustBalance: [manager, { ...whose, id: newId(), year: 2026, days: 2, reason: 'More' }],
    deleteHoliday: [manager, { id: '2026-06-16' }],
    lockPayroll: [second, { month }],
    rehireMember: [manager, { id: person.id, joined: '2026-06-20' }],
    saveBranch: [manager, { ...company.branch, name: 'Quay', radius_m: 10 }],
    saveCompanySettings: [
      manager,
      {
        ...(await read(company.docs.company)),
        currency: 'EUR',
        overtime_multiplier: 3,
        grace_minutes: 0,
      },
    ],
    saveHoliday: [manager, { date: '2026-06-15', name: 'Holiday' }],
    saveLeaveType: [manager, { id: 'annual', name: 'Holiday', paid: false }],
    saveMember: [
      manager,
      { ...person.form, name: 'Renamed', pay: [{ from: '2020-01-01', hourly_rate: 1 }] },
    ],
    importStaff: [
      manager,
      { rows: [{ name: 'Again', email: person.email, hourly_rate: 2 }], pay_from: '2026-06-01' },
    ],
    saveTemplate: [manager, { ...template, end: '18:00' }],
    deleteTemplate: [manager, template],
    setAllowance: [manager, { ...whose, days: 0 }],
  };

  expect(Object.keys(attempts).sort()).toEqual(
    Object.keys(callables)
      .filter((name) => !BESIDE_THE_MONTH.test(name))
      .sort(),
  );
  for (const [name, [who, input, refusal]] of Object.entries(attempts)) {
    expect([name, (await who.call(name, input)).error]).toEqual([name, refusal]);
  }
  expect(await monthAsStored()).toEqual(before);
});

test('the day after a locked month is still open', async () => {
  await scanAt(company, person, '2026-06-30 09:00', '2026-06-30 17:00');
  await payrollOf(company, month, JULY);
  await manager.must('lockPayroll', { month });
  await grantLeave(company, person, hourLeave('2026-07-01', '00:00', '02:00'));
  expect((await scanAt(company, person, '2026-07-01 09:00')).date).toBe('2026-07-01');
});

test.each([0, 20, 40, 70, 110])(
  'a lock and an edit %i ms after it cannot both succeed',
  async (lag) => {
    await payrollOf(company, month, JULY);
    const edit = sessionForm(company, person, '2026-06-03 09:00', '2026-06-03 10:00');
    const replies = await Promise.all([
      manager.call('lockPayroll', { month }),
      delay(lag).then(() => manager.call('saveSession', edit)),
    ]);
    expect(replies.filter(({ error }) => !error)).toHaveLength(1);
  },
);

test('a lock that dies half-way locks nothing, and lets go by itself', async () => {
  await payrollOf(company, month, JULY);
  await callAndKill(manager, 'lockPayroll', { month }, { time: JULY, commits: 1 });
  const edit = sessionForm(company, person, '2026-06-03 09:00', '2026-06-03 10:00');
  expect((await manager.call('saveSession', edit)).error).toBe('month-locking');
  expect(await manager.at(JULY + 6 * MINUTE).call('saveSession', edit)).toEqual({});
});
