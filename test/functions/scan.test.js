import { randomUUID } from 'node:crypto';
import { MINUTE, SECOND } from '@tallydoor/functions/domain/time.js';
import { countBy } from 'es-toolkit';
import { Transaction } from 'firebase-admin/firestore';
import {
  callOverHttp,
  contentsOf,
  emptyDatabase,
  idTokenFor,
  local,
  newCompany,
  read,
  readTimesheet,
  recordsOf,
} from '../support/server.js';

const NINE = local('2026-06-10 09:00');

let company, kiosk, person;

const sessions = () => recordsOf(company.docs.sessions, person);
const codesAt = async (time, from = kiosk) =>
  (await from.at(time).must('getKioskCodes')).codes.map((code) => code.text);

beforeAll(async () => {
  await emptyDatabase();
  company = await newCompany();
  kiosk = company.kiosk;
});

beforeEach(async () => {
  person = await company.hire();
});

afterEach(() => vi.restoreAllMocks());

test('a scan checks in, and the next checks out', async () => {
  const [arrival, leaving] = [local('2026-06-10 09:00:40'), local('2026-06-10 17:30:10')];
  expect(await person.at(arrival).scan(kiosk)).toMatchObject({ action: 'check_in', time: arrival });
  expect((await read(company.docs.presence.doc(person.id))).open.check_in).toBe(arrival);

  expect(await person.at(leaving).scan(kiosk)).toMatchObject({
    action: 'check_out',
    time: leaving,
  });
  expect(await sessions()).toMatchObject([{ check_in: arrival, check_out: leaving }]);
  expect((await read(company.docs.presence.doc(person.id))).open).toBeNull();
  expect((await readTimesheet(company, person, '2026-06')).days).toEqual({
    '2026-06-10': { worked: 510, late: 0, late_count: 0, overtime: 0 },
  });
});

test.each(['2026-06-15 09:00', '2026-06-30 22:00'])(
  'a scan at %s is one read by id, in and out',
  async (time) => {
    const reads = vi.spyOn(Transaction.prototype, 'getAll');
    const queries = vi.spyOn(Transaction.prototype, 'get');
    await person.at(local(time)).scan(kiosk);
    await person.at(local(time) + 480 * MINUTE).scan(kiosk);

    expect(await sessions()).toMatchObject([{ worked_minutes: 480 }]);
    expect(reads).toHaveBeenCalledTimes(2);
    expect(queries).not.toHaveBeenCalled();
  },
);

describe('the code', () => {
  test('works until the end of the next window', async () => {
    const [code] = await codesAt(NINE);
    expect(await person.at(NINE + MINUTE).scanText(code)).toEqual({ error: 'code-expired' });
    expect((await person.at(NINE + MINUTE - 1).scanText(code)).action).toBe('check_in');
  });

  test('of a future window is refused', async () => {
    const [, next] = await codesAt(NINE);
    expect(await person.at(NINE).scanText(next)).toEqual({ error: 'code-early' });
  });

  test('of a revoked kiosk says so, even when it has also expired', async () => {
    const revoked = await company.addKiosk();
    const [code] = await codesAt(NINE, revoked);
    await company.manager.must('revokeKiosk', { id: revoked.id });
    expect(await person.at(NINE + 5 * MINUTE).scanText(code)).toEqual({ error: 'code-revoked' });
  });

  test('of another company is refused', async () => {
    const other = await newCompany();
    expect(await person.scan(other.kiosk)).toEqual({ error: 'code-other-company' });
  });

  test('that is foreign or altered is refused, and changes nothing', async () => {
    const [version, id, window, signature] = (await codesAt(NINE))[0].split('.');
    const before = await contentsOf(company);
    for (const text of [
      'https://example.com/menu',
      'BEGIN:VCARD\nFN:Şule\nEND:VCARD',
      ['v2', id, window, signature].join('.'),
      [version, id, window - 1, signature].join('.'),
      [version, id, window, 'A'.repeat(22)].join('.'),
      [version, '__id__', window, signature].join('.'),
      [version, randomUUID(), window, signature].join('.'),
    ]) {
      expect(await person.at(NINE).scanText(text)).toEqual({ error: 'code-unknown' });
    }
    expect(await contentsOf(company)).toEqual(before);
  });
});

describe('repeated scans', () => {
  test('are ignored for 60 seconds from the last accepted one', async () => {
    await person.at(NINE).scan(kiosk);
    expect(await person.at(NINE + 59 * SECOND).scan(kiosk)).toMatchObject({
      action: 'ignored',
      standing: { action: 'check_in', time: NINE },
    });
    expect((await person.at(NINE + 60 * SECOND).scan(kiosk)).action).toBe('check_out');
  });

  test('sent again after a lost reply get the first answer, and change nothing', async () => {
    const [code] = await codesAt(NINE);
    const first = await person.at(NINE).scanText(code, { requestId: 'once' });
    const before = await contentsOf(company);

    expect(await person.at(NINE + 5 * MINUTE).scanText(code, { requestId: 'once' })).toEqual(first);
    expect(await contentsOf(company)).toEqual(before);
  });

  test('that were ignored stay ignored when sent again', async () => {
    await person.at(NINE).scan(kiosk);
    const first = await person.at(NINE + 50 * SECOND).scan(kiosk, { requestId: 'early' });
    expect(await person.at(NINE + 70 * SECOND).scan(kiosk, { requestId: 'early' })).toEqual(first);
    expect(await sessions()).toMatchObject([{ check_out: null }]);
  });

  test('twenty at once open one session', async () => {
    const replies = await Promise.all(
      Array.from({ length: 20 }, () => person.at(NINE).scan(kiosk)),
    );
    expect(countBy(replies, (reply) => reply.action)).toEqual({ check_in: 1, ignored: 19 });
    expect(await sessions()).toMatchObject([{ check_out: null }]);
  });
});

test('a scan works over HTTP with a signed-in token, and not without', async () => {
  await callOverHttp('recordScan', {});
  const [code] = await codesAt((await callOverHttp('getServerStatus', {})).server_time);
  const scan = { code, requestId: 'http', deviceId: 'phone' };
  expect((await callOverHttp('recordScan', scan)).error).toBe('signed-out');
  const idToken = await idTokenFor(person.email);
  expect((await callOverHttp('recordScan', scan, idToken)).action).toBe('check_in');
});

test('the device lock binds the first phone until a manager resets it', async () => {
  person = await company.hire({ device_lock: true });
  const scanFrom = (deviceId, minutes) =>
    person.at(NINE + minutes * MINUTE).scan(kiosk, { deviceId });
  await person.at(NINE).scanText('not a code', { deviceId: 'phone-b' });
  await scanFrom('phone-a', 0);

  expect(await scanFrom('phone-b', 5)).toEqual({ error: 'device-locked' });
  await company.manager.must('resetDevice', { id: person.id });
  expect((await scanFrom('phone-b', 10)).action).toBe('check_out');
  expect(await scanFrom('phone-a', 15)).toEqual({ error: 'device-locked' });
});

test("a session takes the kiosk's branch, and measures the position against it", async () => {
  const mill = await company.add('saveBranch', { name: 'Mill', lat: 39, lng: 30 });
  const millKiosk = await company.addKiosk({ branch_id: mill.id });
  await company.manager.must('saveBranch', { ...mill, lat: 40 });

  await person.at(NINE).scan(millKiosk, { lat: 40.001, lng: 30 });
  await person.at(NINE + 5 * MINUTE).scan(millKiosk, { lat: 40.01, lng: 30 });
  const [session] = await sessions();
  expect(session).toMatchObject({ branch_id: mill.id, in_lat: 40.001, in_outside_m: null });
  expect(session.out_outside_m).toBeCloseTo(1112, -1);
});

test('a missing position is recorded as missing', async () => {
  await person.at(NINE).scan(kiosk);
  expect(await sessions()).toMatchObject([{ in_lat: null, in_lng: null, in_outside_m: null }]);
});

test('a scan closes a session forgotten months ago, and checks in', async () => {
  await person.at(NINE).scan(kiosk);
  expect((await person.at(local('2026-09-15 09:00')).scan(kiosk)).action).toBe('check_in');
  expect((await readTimesheet(company, person, '2026-06')).sessions).toMatchObject([
    { check_in: NINE, check_out: NINE, auto_closed: true },
  ]);
});

test('a check-in before the joining date is refused, since it would go unpaid', async () => {
  person = await company.hire({ joined: '2026-06-11' });
  expect(await person.at(NINE).scan(kiosk)).toEqual({ error: 'not-employed' });
  expect(await sessions()).toEqual([]);
});

test.each([{ lat: 91, lng: 0 }, { lat: 41 }, { deviceId: 7 }, { requestId: 'a/b' }, { code: [] }])(
  'a scan with %j is refused by name',
  async (fault) => {
    expect((await person.scan(kiosk, fault)).error).toBe('invalid-input');
  },
);
