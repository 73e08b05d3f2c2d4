import { boardLine } from '@tallydoor/functions/domain/boardLine.js';
import { datesFrom, WEEKDAYS } from '@tallydoor/functions/domain/calendar.js';
import { liveStatusAt } from '@tallydoor/functions/domain/hours/liveStatus.js';
import { BREAK_MODES } from '@tallydoor/functions/domain/shifts.js';
import { isOpen } from '@tallydoor/functions/domain/spans.js';
import { HOUR, MINUTE, SECOND } from '@tallydoor/functions/domain/time.js';
import { calculate, splitByMonth, withinMonth } from '@tallydoor/functions/domain/timesheet.js';
import { omit, sortBy } from 'es-toolkit';
import * as fc from 'fast-check';
import {
  emptyDatabase,
  local,
  newCompany,
  read,
  readTimesheet,
  recordsOf,
  runJob,
} from '../support/server.js';
import { dayLeave, hourLeave, newId } from '../support/steps.js';
import { storedStatus } from '../support/storedPages.js';

const ZONE = 'Europe/Istanbul';
// Plans are made well ahead as well as among the scans, since they read fewer months then.
const PLANNING = local('2026-06-01 06:00');
const START = local('2026-06-28 06:00');

const date = fc.constantFrom('2026-06-15', ...datesFrom('2026-06-28', '2026-07-03'), '2026-07-15');
const clock = fc.constantFrom('00:00', '02:00', '06:00', '09:30', '14:00', '18:00', '22:00');
const pause = fc.oneof(fc.integer({ min: 1, max: 180 }), fc.integer({ min: 180, max: 1100 }));

const pattern = { date, start: clock, end: clock, break_mode: fc.constantFrom(...BREAK_MODES) };
const stepOf = (kind, details) => fc.record({ kind: fc.constant(kind), ...details });

const plan = fc.oneof(
  { weight: 2, arbitrary: stepOf('shift', { ...pattern, replacing: fc.boolean() }) },
  { weight: 2, arbitrary: stepOf('assign', pattern) },
  stepOf('clear', { date }),
  stepOf('leave', { date, start: clock, end: clock, allDay: fc.boolean() }),
);
const step = fc.oneof(
  { weight: 5, arbitrary: plan },
  { weight: 4, arbitrary: stepOf('scan', { pause }) },
  stepOf('job', { pause }),
);

let company;

const oneDay = ({ id }, day) => ({ request_id: newId(), member_ids: [id], from: day, to: day });

const ACTIONS = {
  scan: (person, now) => person.at(now).scan(company.kiosk),
  job: (_, now) => runJob('closeForgottenSessions', now),
  async shift(person, now, { replacing, ...times }) {
    const replaces = replacing ? (await recordsOf(company.docs.shifts, person))[0]?.id : null;
    return company.manager.at(now).call('saveShift', {
      request_id: newId(),
      member_id: person.id,
      type: 'night',
      break_minutes: 45,
      replaces,
      ...times,
    });
  },
  async assign(person, now, { date: day, ...times }) {
    const template = await company.add('saveTemplate', { name: 'Any', type: 'night', ...times });
    const request = { ...oneDay(person, day), template_id: template.id, weekdays: WEEKDAYS };
    return company.manager.at(now).must('assignShifts', request);
  },
  clear: (person, now, { date: day }) =>
    company.manager.at(now).must('clearShifts', oneDay(person, day)),
  leave: (person, now, { allDay, date: day, start, end }) =>
    company.manager.at(now).call('enterLeave', {
      member_id: person.id,
      ...(allDay ? dayLeave(day) : hourLeave(day, start, end)),
    }),
};

async function storedRecords(person) {
  const stripped = async (name) =>
    (await recordsOf(company.docs[name], person)).map((record) =>
      omit(record, ['member_id', 'due_at']),
    );
  return {
    shifts: await stripped('shifts'),
    sessions: await stripped('sessions'),
    leave: await stripped('leaveRequests'),
  };
}

// Only a timesheet knows which request made a shift.
const shiftsOf = ({ shifts }) => shifts.map((shift) => omit(shift, ['request_id']));
const figuresOf = (records, month) => withinMonth({ ...records, shifts: shiftsOf(records) }, month);

beforeAll(async () => {
  await emptyDatabase();
  company = await newCompany();
});

test('after any order of scans, edits and jobs, the stored figures equal a fresh calculation', async () => {
  const property = fc.asyncProperty(
    fc.array(plan, { maxLength: 10 }),
    fc.array(step, { minLength: 15, maxLength: 30 }),
    async (plans, steps) => {
      const person = await company.hire();
      for (const { kind, ...details } of plans) await ACTIONS[kind](person, PLANNING, details);
      let now = START;
      for (const { kind, pause: minutes = 0, ...details } of steps) {
        now += minutes * MINUTE + 7 * SECOND;
        await ACTIONS[kind](person, now, details);
      }

      const records = await storedRecords(person);
      const fresh = calculate(records, ZONE);
      const edges = fresh.shifts.flatMap(({ start, end }) => [start, end]);
      expect(edges).toEqual(edges.toSorted((one, other) => one - other));
      expect(sortBy(records.sessions, ['check_in'])).toEqual(fresh.sessions);
      expect(sortBy(await recordsOf(company.docs.reviews, person), ['check_in'])).toMatchObject(
        fresh.sessions.filter((one) => one.needs_review),
      );
      for (const month of ['2026-06', '2026-07']) {
        const stored = await readTimesheet(company, person, month);
        expect(figuresOf(stored, month)).toEqual(figuresOf(fresh, month));
        expect(shiftsOf(stored)).toEqual(splitByMonth(fresh)[month]?.shifts ?? []);
        // A screen reads only this one month.
        expect(figuresOf(calculate(stored, ZONE), month)).toEqual(figuresOf(fresh, month));
      }
      const presence = await read(company.docs.presence.doc(person.id));
      expect(presence?.open?.id).toBe(fresh.sessions.find(isOpen)?.id);

      await runJob('refreshBoard', now);
      for (const later of [0, 5, 11, 17, 24].map((hours) => now + hours * HOUR)) {
        const statusOf = liveStatusAt(later, await read(company.docs.company));
        expect((await storedStatus(company, person, later)).status).toBe(
          statusOf(boardLine(fresh, later, ZONE)).status,
        );
      }
    },
  );
  await fc.assert(property, {
    seed: Number(process.env.SEED ?? 2026),
    numRuns: Number(process.env.RUNS ?? 40),
  });
}, 900_000);
