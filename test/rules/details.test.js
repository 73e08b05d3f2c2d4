import { uniq } from 'es-toolkit';
import { createDatabaseService } from '../../services/database.service.js';
import { sourcesFor } from '../../services/sources.service.js';
import { everyKindOfCaller } from '../support/callers.js';
import { emptyDatabase } from '../support/server.js';
import { databaseOf, isAllowed } from './clients.js';

vi.mock('../../services/crashReports.service.js', () => ({}));

let company, callers;

beforeAll(async () => {
  await emptyDatabase();
  ({ company, callers } = await everyKindOfCaller());
});

test('every source of the app is open to those who watch it, and a manager’s to no staff', async () => {
  const { id } = callers.owner;
  const [day, month] = ['2026-06-10', '2026-06'];
  const forStaff = [
    ['all', 'leaveTypes'],
    ['announcements', ['*', company.branch.id]],
    ['audit', id],
    ['branches'],
    ['company'],
    ['corrections', id, day],
    ['member', id],
    ['messages', { id: 't', member_id: id }],
    ['notices'],
    ['ownLeave'],
    ['payAdjustments', id, month],
    ['payrollRow', id, month],
    ['readMarkers'],
    ['record', 'leaveLedgers', id],
    ['tickets', id],
    ['timesheet', id, month],
    ['decidedLeave', id],
  ];
  const forManagers = [
    ['all', 'directory'],
    ['announcements'],
    ['announcements', ['*', 'another-branch']],
    ['approvedLeave', day, day],
    ['board'],
    ['audit'],
    ['decidedLeave'],
    ['openTickets'],
    ['pending', 'corrections'],
    ['shifts', day, day, company.branch.id],
    ['tickets'],
  ];
  const sourcesOf = (caller) => sourcesFor({ companyId: company.id, memberId: caller.id });
  async function statusesFor(caller, uses) {
    const { watch } = createDatabaseService(databaseOf(caller));
    const statusOf = ([name, ...args]) =>
      new Promise((resolve) => {
        const stop = watch(sourcesOf(caller)[name](...args), ({ status }) => {
          if (status === 'offline') return;
          stop();
          resolve(status);
        });
      });
    return uniq(await Promise.all(uses.map(statusOf)));
  }

  expect(uniq([...forStaff, ...forManagers].map(([name]) => name)).sort()).toEqual(
    Object.keys(sourcesOf({})).sort(),
  );
  expect(await statusesFor(callers.owner, forStaff)).toEqual(['live']);
  expect(await statusesFor(callers.manager, forManagers)).toEqual(['live']);
  expect(await statusesFor(callers.owner, forManagers)).toEqual(['denied']);
});

test('another branch’s announcement cannot be opened by its id', async () => {
  const { path } = await company.docs.announcements.add({ audience: 'another-branch' });
  expect(await isAllowed(databaseOf(callers.owner).doc(path).get())).toBe(false);
});

test('a member starts their own read markers, and puts nothing else there', async () => {
  const markers = databaseOf(callers.owner).doc(
    company.docs.readMarkers.doc(callers.owner.id).path,
  );
  expect(await isAllowed(markers.set({ announcements: ['a'], role: 'manager' }))).toBe(false);
  expect(await isAllowed(markers.set({ announcements: ['a'] }))).toBe(true);
});

describe("a member's own record", () => {
  const own = (caller) => databaseOf(caller).doc(company.docs.members.doc(caller.id).path);

  test.each([
    { role: 'manager' },
    { active: false },
    { pay: [] },
    { bound_device_id: 'another-phone' },
    { device_lock: true },
    { branch_id: null },
    { language: 'not a language' },
    { push_token: 'x'.repeat(2000) },
    { push_token: 7 },
  ])('refuses the change %#', async (change) => {
    expect(await isAllowed(own(callers.owner).update(change))).toBe(false);
  });

  test('closes to a deactivated member at once', async () => {
    expect(await isAllowed(own(callers.deactivated).get())).toBe(false);
  });

  test('is closed to another login with the same claims', async () => {
    const { owner } = callers;
    const impostor = { id: owner.id, token: { ...owner.token, uid: 'someone-else' } };
    expect(await isAllowed(own(impostor).get())).toBe(false);
  });

  test('is closed to a sign-in from before a password reset', async () => {
    const { colleague } = callers;
    const reset = { tokens_valid_from: colleague.token.auth_time + 1 };
    await company.docs.members.doc(colleague.id).update(reset);
    expect(await isAllowed(own(colleague).get())).toBe(false);
  });
});
