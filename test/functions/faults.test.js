import { countOf } from '@tallydoor/functions/core/documents.js';
import { rehearse } from '@tallydoor/functions/core/transaction.js';
import { WEEKDAYS } from '@tallydoor/functions/domain/calendar.js';
import { PATIENCE } from '@tallydoor/functions/domain/patience.js';
import { sumMoneyTexts } from '@tallydoor/functions/domain/pay/money.js';
import { chunk, countBy, delay, range, uniq } from 'es-toolkit';
import { codeOnScreen, uniqueEmail } from '../../dev/sample/actors.js';
import { databaseRelay } from '../support/databaseRelay.js';
import { adapters, emptyDatabase, local, newCompany, recordsOf } from '../support/server.js';
import {
  addShift,
  callAndKill,
  newId,
  noticesOf,
  payrollOf,
  uploadForm,
} from '../support/steps.js';

const month = '2026-06';
const time = local('2026-07-08 12:00');
const FAULTS = {
  fails: () => Promise.reject(new Error('Down')),
  hangs: () => new Promise(() => {}),
};

const people = (count) =>
  range(count).map((number) => ({
    name: `Person ${number}`,
    email: uniqueEmail(),
    joined: '2026-01-01',
    base_salary: 1000,
  }));

let company, manager;

// A transaction that was cut off keeps its locks for up to a minute.
const onceLocksExpire = (call) => vi.waitFor(call, { timeout: 150_000, interval: 1000 });

async function importAll(rows) {
  const replies = await Promise.all(
    chunk(rows, 200).map((part) => manager.must('importStaff', { rows: part })),
  );
  return replies.flatMap(({ results }) => results);
}

describe('when a function is killed half-way', () => {
  beforeEach(async () => {
    await emptyDatabase();
    company = await newCompany();
    manager = company.manager.at(time);
  });

  test('bulk assign leaves each member whole or untouched, and sending it again finishes it', async () => {
    const ids = (await importAll(people(250))).map(({ id }) => id);
    const template = await company.add('saveTemplate', {
      name: 'Day',
      type: 'morning',
      start: '09:00',
      end: '17:00',
    });
    const request = {
      request_id: newId(),
      member_ids: ids,
      template_id: template.id,
      from: '2026-06-08',
      to: '2026-06-12',
      weekdays: WEEKDAYS,
    };
    const written = ['shifts', 'timesheets', 'notices'];

    await callAndKill(manager, 'assignShifts', request, { time, commits: 1 });
    // One snapshot, since commits that were already sent may still be landing.
    const [shifts, timesheets, notices] = await rehearse(adapters, (txn) =>
      Promise.all(
        written.map(async (name) =>
          countBy(await txn.find(company.docs[name]), (record) => record.member_id),
        ),
      ),
    );
    expect(uniq(Object.values(shifts))).toEqual([5]);
    expect(Object.keys(shifts).length).toBeLessThan(250);
    expect(Object.keys(timesheets)).toEqual(Object.keys(shifts));
    expect(notices).toEqual(timesheets);

    const { results } = await onceLocksExpire(() => manager.must('assignShifts', request));
    expect(results).toMatchObject(ids.map(() => ({ count: 5, skipped: [] })));
    expect(await Promise.all(written.map((name) => countOf(company.docs[name])))).toEqual([
      1250, 250, 250,
    ]);
  });

  test('an import can be run again, and duplicates nobody', async () => {
    const rows = people(40);
    await callAndKill(manager, 'importStaff', { rows: rows.slice(0, 20) }, { time, commits: 1 });
    expect(countBy(await importAll(rows), ({ outcome }) => outcome)).toEqual({
      unchanged: 20,
      added: 20,
    });
  });

  test('payroll shows no rows, cannot be locked, and is whole after the next run', async () => {
    await importAll(people(200));
    await importAll(people(100));
    await callAndKill(manager, 'calculatePayroll', { month }, { time, commits: 2 });

    // The rows go in two commits at once, and either or both may have landed.
    expect([50, 250, 300]).toContain(await countOf(company.docs.payrollRows));
    expect(await manager.must('getPayroll', { month })).toMatchObject({
      run: { status: 'calculating' },
      rows: [],
    });
    expect(await manager.call('lockPayroll', { month })).toEqual({ error: 'draft-outdated' });
    const rows = await onceLocksExpire(() => payrollOf(company, month));
    expect(sumMoneyTexts(Object.values(rows).map(({ gross }) => gross))).toBe('300000.00');
  });
});

describe.concurrent('when the connection to the database is cut', () => {
  /** Sends a scan while the database is away for `length`, and another one after that. */
  async function scanAcrossOutage(length) {
    const own = await newCompany();
    const { db, cut, restore } = await databaseRelay();
    const person = (await own.hire()).with({ db });
    const scan = async () => person.scanText(await codeOnScreen(adapters, own.kiosk.id));
    await person.must('exportMyData');

    cut();
    const [during] = await Promise.all([scan(), delay(length).then(restore)]);
    const stored = await recordsOf(own.docs.sessions, person);
    return { during, stored, after: await scan().finally(cut) };
  }

  test('for a moment, a scan waits and is recorded once', async () => {
    expect(await scanAcrossOutage(200)).toMatchObject({
      during: { action: 'check_in' },
      stored: [{ check_out: null }],
      after: { action: 'ignored' },
    });
  });

  test('until the app has given up, the scan does not turn up later', async () => {
    expect(await scanAcrossOutage(PATIENCE.scan)).toMatchObject({
      during: { error: 'busy' },
      stored: [],
      after: { action: 'check_in' },
    });
  });
});

// Each waits out a real time limit, so they run side by side.
describe.concurrent.each(Object.entries(FAULTS))('when a service %s', (_, fault) => {
  test('a member is saved without mail, and can be invited later', async () => {
    const { manager: own } = await newCompany();
    const form = {
      id: newId(),
      ...people(1)[0],
      role: 'staff',
      pay: [{ from: '2026-01-01', hourly_rate: 1 }],
    };
    expect(await own.with({ mail: { send: fault } }).call('saveMember', form)).toEqual({
      invitation: 'mail-failed',
    });
    expect(await own.call('inviteMembers', { member_ids: [form.id] })).toEqual({
      results: ['sent'],
    });
  });

  test('a shift and its notice are saved without push', async () => {
    const own = await newCompany();
    const person = await own.hire();
    await own.docs.members.doc(person.id).update({ push_token: 'ios:abc' });
    await addShift(
      { manager: own.manager.with({ push: { send: fault } }) },
      person,
      '2026-06-10 09:00-17:00',
    );
    expect(await noticesOf(own, person)).toEqual(['shiftAdded']);
  });

  test('an upload is refused without the file store, cannot be attached, and works when sent again', async () => {
    const person = await (await newCompany()).hire();
    const file = uploadForm(Buffer.from('%PDF-1.7'));
    const ticket = {
      id: newId(),
      subject: 'Help',
      body: 'See the file',
      attachment_ids: [file.id],
    };
    expect(await person.with({ files: { save: fault } }).call('uploadAttachment', file)).toEqual({
      error: 'file-store-failed',
    });
    expect((await person.call('raiseTicket', ticket)).error).toBe('attachment-gone');
    await person.must('uploadAttachment', file);
    expect(await person.call('raiseTicket', ticket)).toEqual({});
  });
});
