import { countOf } from '@tallydoor/functions/core/documents.js';
import { WEEKDAYS } from '@tallydoor/functions/domain/calendar.js';
import { sumMoneyTexts } from '@tallydoor/functions/domain/pay/money.js';
import { chunk, countBy, range } from 'es-toolkit';
import { GrpcStatus } from 'firebase-admin/firestore';
import { uniqueEmail } from '../../dev/sample/actors.js';
import { emptyDatabase, local, newCompany } from '../support/server.js';
import { addShift, dyingAfter, newId, noticesOf, payrollOf, uploadForm } from '../support/steps.js';

const month = '2026-06';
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

async function importAll(rows) {
  const replies = await Promise.all(
    chunk(rows, 200).map((part) => manager.must('importStaff', { rows: part })),
  );
  return replies.flatMap(({ results }) => results);
}

describe('when a function dies half-way', () => {
  beforeEach(async () => {
    await emptyDatabase();
    company = await newCompany();
    manager = company.manager.at(local('2026-07-08 12:00'));
  });

  test('bulk assign leaves each member whole or untouched, and sending it again finishes it', async () => {
    const ids = (await importAll(people(60))).map(({ id }) => id);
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
    const counts = () =>
      Promise.all(['shifts', 'timesheets', 'notices'].map((name) => countOf(company.docs[name])));

    await expect(manager.with(dyingAfter(1)).call('assignShifts', request)).rejects.toThrow('died');
    expect(await counts()).toEqual([125, 25, 25]);
    const { results } = await manager.must('assignShifts', request);
    expect(
      results.filter(({ count, skipped }) => count === 5 && skipped.length === 0),
    ).toHaveLength(60);
    expect(await counts()).toEqual([300, 60, 60]);
  });

  test('an import can be run again, and duplicates nobody', async () => {
    const rows = people(40);
    const dying = manager.with(dyingAfter(1));
    await dying.must('importStaff', { rows: rows.slice(0, 20) });
    await expect(dying.call('importStaff', { rows: rows.slice(20) })).rejects.toThrow('died');
    expect(countBy(await importAll(rows), ({ outcome }) => outcome)).toEqual({
      unchanged: 20,
      added: 20,
    });
  });

  test('payroll shows no rows, cannot be locked, and is whole after the next run', async () => {
    await importAll(people(200));
    await importAll(people(100));
    await expect(manager.with(dyingAfter(2)).call('calculatePayroll', { month })).rejects.toThrow(
      'died',
    );

    expect(await countOf(company.docs.payrollRows)).toBe(250);
    expect(await manager.must('getPayroll', { month })).toMatchObject({
      run: { status: 'calculating' },
      rows: [],
    });
    expect(await manager.call('lockPayroll', { month })).toEqual({ error: 'draft-outdated' });
    expect(
      sumMoneyTexts(Object.values(await payrollOf(company, month)).map(({ gross }) => gross)),
    ).toBe('300000.00');
  });

  test('a database that is away refuses a scan visibly, and nothing turns up later', async () => {
    const person = await company.hire();
    const away = dyingAfter(0, Object.assign(new Error('Away'), { code: GrpcStatus.UNAVAILABLE }));
    expect(await person.with(away).scan(company.kiosk)).toEqual({ error: 'busy' });
    expect((await person.scan(company.kiosk)).action).toBe('check_in');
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
