// People and kiosks that use the real functions from inside this process. The sample company and
// the tests are both built with them, so neither holds a record that the product could not make.
import { randomUUID } from 'node:crypto';
import * as callables from '@tallydoor/functions/callables.js';
import { createCallable } from '@tallydoor/functions/core/callable.js';
import { companyDocs, readAll, serverDocs } from '@tallydoor/functions/core/documents.js';
import { windowAt, writeKioskCode } from '@tallydoor/functions/domain/kioskCode.js';
import { dateAt } from '@tallydoor/functions/domain/time.js';
import { signWindow } from '@tallydoor/functions/kiosks/signature.js';
import { PASSWORD } from './logins.js';

/** What a kiosk would be showing now. */
export async function codeOnScreen({ clock, db }, kioskId) {
  const [kiosk] = await readAll(db, serverDocs(db).kioskSecret(kioskId));
  const window = windowAt(clock.now());
  return writeKioskCode({ kioskId, window, signature: signWindow(kiosk, window) });
}

/** `call` gives any reply, `must` throws on a refusal, and `at` acts at another time. */
export function actor(adapters, token, details = {}) {
  const { address = randomUUID() } = details;
  const self = {
    ...details,
    token,
    async call(name, data) {
      const request = { data, auth: token && { token }, rawRequest: { headers: {}, ip: address } };
      const definition = { ...callables }[name];
      const { server_time, ...reply } = await createCallable(definition, adapters).run(request);
      return reply;
    },
    async must(name, data) {
      const reply = await self.call(name, data);
      if (reply.error) throw new Error(`${name} was refused: ${JSON.stringify(reply)}`);
      return reply;
    },
    with: (others) => actor({ ...adapters, ...others }, token, { ...details, address }),
    at: (time) => self.with({ clock: { now: () => new Date(time).getTime() } }),
    scan: async (kiosk, extras) => self.scanText(await codeOnScreen(adapters, kiosk.id), extras),
    scanText: (code, extras) =>
      self.call('recordScan', { code, requestId: randomUUID(), deviceId: 'phone', ...extras }),
  };
  return self;
}

export async function signIn(adapters, email, details) {
  const { uid, emailVerified, customClaims } = await adapters.auth.getUserByEmail(email);
  const signedInAt = Math.floor(Date.now() / 1000);
  const token = {
    uid,
    email,
    email_verified: emailVerified,
    auth_time: signedInAt,
    iat: signedInAt,
  };
  const id = customClaims?.member_id;
  return actor(adapters, { ...token, ...customClaims }, { ...details, id, email });
}

export const uniqueEmail = () => `${randomUUID().slice(0, 13)}@example.com`;

async function hire(adapters, manager, fields) {
  const form = {
    id: randomUUID(),
    name: 'Sam Staff',
    email: uniqueEmail(),
    role: 'staff',
    joined: '2020-01-01',
    pay: [{ from: '2020-01-01', hourly_rate: 100 }],
    ...fields,
  };
  const { email, name } = form;
  await manager.must('saveMember', form);
  const code = adapters.mail.latestCode(email);
  await actor(adapters).must('acceptInvitation', { email, code, password: PASSWORD });
  return signIn(adapters, email, { name, form });
}

export const pairKiosk = async (adapters, code) =>
  kioskWith(adapters, (await actor(adapters).must('pairKiosk', { code })).token);

export function kioskWith(adapters, customToken) {
  const { uid, claims } = JSON.parse(Buffer.from(customToken.split('.')[1], 'base64url'));
  return actor(adapters, { uid, ...claims }, { id: claims.kiosk_id });
}

/** A company with its manager, one branch and one paired kiosk. */
export async function foundCompany(adapters, { email = uniqueEmail(), ...options } = {}) {
  const { branch, kiosk, ...settings } = {
    name: 'Harbour Bakery',
    manager_name: 'Maya Manager',
    timezone: 'Europe/Istanbul',
    currency: 'TRY',
    ...options,
  };
  await adapters.auth.createUser({ email, password: PASSWORD, emailVerified: true });
  const { company_id: id } = await (await signIn(adapters, email)).must('createCompany', settings);
  const manager = await signIn(adapters, email, { name: settings.manager_name });

  const add = async (callable, fields) => {
    const record = { id: randomUUID(), ...fields };
    await manager.must(callable, record);
    return record;
  };
  const company = {
    id,
    manager,
    add,
    docs: companyDocs(adapters.db, id),
    today: () => dateAt(adapters.clock.now(), settings.timezone),
    branch: await add('saveBranch', { name: 'Harbour', lat: 41, lng: 29, ...branch }),
    hire: (fields) => hire(adapters, manager, { branch_id: company.branch.id, ...fields }),
    async addKiosk(fields) {
      const defaults = { label: 'Front door', branch_id: company.branch.id };
      const added = await add('saveKiosk', { ...defaults, ...fields });
      return pairKiosk(adapters, (await manager.must('issuePairingCode', added)).code);
    },
  };
  return { ...company, kiosk: await company.addKiosk(kiosk) };
}
