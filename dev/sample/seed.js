// Harbour Bakery: two branches, and everything that its staff did since the start of last month.
import { randomUUID } from 'node:crypto';
import { refreshBoard } from '@tallydoor/functions/attendance/attendanceJobs.js';
import {
  firstOfMonth,
  monthOf,
  plusDays,
  plusMonths,
} from '@tallydoor/functions/domain/calendar.js';
import { dateAt, DAY } from '@tallydoor/functions/domain/time.js';
import { foundCompany } from './actors.js';
import { liveThroughShifts } from './attendance.js';
import { MANAGER_EMAIL, SAMPLE_KIOSK_ID } from './logins.js';
import { seedLeave, seedMessages } from './paperwork.js';
import { PEOPLE, TEMPLATES } from './people.js';

async function hireWithRota({ company, start }, { name, email, pay, rota }, branch) {
  const joined = plusDays(start, -200);
  const person = await company.hire({
    name,
    email,
    joined,
    branch_id: branch.id,
    pay: [{ from: joined, ...pay }],
  });
  for (const [template_id, weekdays] of Object.entries(rota)) {
    const range = { from: start, to: plusDays(company.today(), 27), weekdays };
    await company.manager.must('assignShifts', {
      request_id: randomUUID(),
      member_ids: [person.id],
      template_id,
      ...range,
    });
  }
  return person;
}

export async function seedSampleCompany(
  adapters,
  timezone = Intl.DateTimeFormat().resolvedOptions().timeZone,
) {
  const now = adapters.clock.now();
  const start = firstOfMonth(plusMonths(monthOf(dateAt(now, timezone)), -1));
  const company = await foundCompany(adapters, {
    email: MANAGER_EMAIL,
    manager_name: 'Maya Lindqvist',
    timezone,
    currency: 'EUR',
    kiosk: { id: SAMPLE_KIOSK_ID },
  });
  const { manager } = company;
  const story = { company, now, start };
  const founded = dateAt(now - 900 * DAY, timezone);
  await manager.must('saveMember', {
    id: manager.id,
    name: manager.name,
    email: MANAGER_EMAIL,
    role: 'manager',
    branch_id: company.branch.id,
    joined: founded,
    pay: [{ from: founded, hourly_rate: 22, base_salary: 3800 }],
  });

  const oldTown = await company.add('saveBranch', { name: 'Old Town', lat: 41.02, lng: 28.97 });
  const places = {
    Harbour: company,
    'Old Town': {
      branch: oldTown,
      kiosk: await company.addKiosk({ label: 'Back door', branch_id: oldTown.id }),
    },
  };
  for (const [id, template] of Object.entries(TEMPLATES)) {
    await company.add('saveTemplate', { id, ...template });
  }
  const staff = [];
  for (const person of PEOPLE) {
    staff.push(await hireWithRota(story, person, places[person.branch].branch));
  }

  await seedLeave(story, staff);
  await Promise.all(
    staff.map((person, seat) =>
      liveThroughShifts(story, person, seat, places[PEOPLE[seat].branch]),
    ),
  );
  await Promise.all(Object.values(places).map(({ kiosk }) => kiosk.must('getKioskCodes')));
  await refreshBoard({ ...adapters, docs: company.docs, now });
  await seedMessages(story, staff);
  return company;
}
