import { boardLine } from '@tallydoor/functions/domain/boardLine.js';
import { datesFrom } from '@tallydoor/functions/domain/calendar.js';
import { liveStatusAt } from '@tallydoor/functions/domain/hours/liveStatus.js';
import { BREAK_MODES } from '@tallydoor/functions/domain/shifts.js';
import { isOpen } from '@tallydoor/functions/domain/spans.js';
import { HOUR, MINUTE, SECOND } from '@tallydoor/functions/domain/time.js';
import { calculate, withinMonth } from '@tallydoor/functions/domain/timesheet.js';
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
const START = local('2026-06-28 06:00');

const date = fc.constantFrom('2026-06-15', ...datesFrom('2026-06-28', '2026-07-03'), '2026-07-15');
const clock = fc.constantFrom('00:00', '02:00', '06:00', '09:30', '14:00', '18:00', '22:00');
const pause = fc.oneof(fc.integer({ min: 1, max: 180 }), fc.integer({ min: 180, max: 1100 }));

const step = fc.oneof(
  { weight: 4, arbitrary: fc.record({ kind: fc.constant('scan'), pause }) },
  {
    weight: 3,
    arbitrary: fc.record({
      kind: fc.constant('shift'),
      date,
      start: clock,
      end: clock,
      replacing: fc.boolean(),
      break_mode: fc.constantFrom(...BREAK_MODES),
    }),
  },
  fc.record({ kind: fc.constant('clear'), date }),
  fc.record({ kind: fc.constant('leave'), date, start: clock, end: clock, allDay: fc.boolean() }),
  fc.record({ kind: fc.constant('job'), pause }),
);

let company;

const ACTIONS = {
  scan: (person, now) => person.at(now).scan(company.kiosk),
  job: (_, now) => runJob('closeForgottenSessions', now),
  async shift(person, now, { replacing, ...pattern }) {
    const replaces = replacing ? (await recordsOf(company.docs.shifts, person))[0]?.id : null;
    return company.manager.at(now).call('saveShift', {
      request_id: newId(),
      member_id: person.id,
      type: 'night',
      break_minutes: 45,
      replaces,
      ...pattern,
    });
  },
  clear: (person, now, { date: from }) =>
    company.manager
      .at(now)
      .call('clearShifts', { request_id: newId(), member_ids: [person.id], from, to: from }),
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

beforeAll(async () => {
  await emptyDatabase();
  company = await newCompany();
});

test('after any order of scans, edits and jobs, the stored figures equal a fresh calculation', async () => {
  const property = fc.asyncProperty(
    fc.array(step, { minLength: 15, maxLength: 30 }),
    async (steps) => {
      const person = await company.hire();
      let now = START;
      for (const { kind, pause: minutes = 0, ...details } of steps) {
        now += minutes * MINUTE + 7 * SECOND;
        await ACTIONS[kind](person, now, details);
      }

      const records = await storedRecords(person);
      const fresh = calculate(records, ZONE);
      expect(sortBy(records.sessions, ['check_in'])).toEqual(fresh.sessions);
      expect(sortBy(await recordsOf(company.docs.reviews, person), ['check_in'])).toMatchObject(
        fresh.sessions.filter((one) => one.needs_review),
      );
      for (const month of ['2026-06', '2026-07']) {
        const stored = await readTimesheet(company, person, month);
        expect(withinMonth(stored, month)).toEqual(withinMonth(fresh, month));
        // A screen reads only this one month.
        expect(withinMonth(calculate(stored, ZONE), month)).toEqual(withinMonth(fresh, month));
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
