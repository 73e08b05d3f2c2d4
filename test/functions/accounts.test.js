import { randomUUID } from 'node:crypto';
import { serverDocs } from '@tallydoor/functions/core/documents.js';
import { DAY, MINUTE } from '@tallydoor/functions/domain/time.js';
import { signIn, uniqueEmail } from '../../dev/sample/actors.js';
import { PASSWORD } from '../../dev/sample/logins.js';
import {
  adapters,
  emptyDatabase,
  idTokenFor,
  local,
  newCompany,
  read,
  stranger,
} from '../support/server.js';

const NOON = local('2026-06-10 12:00');
const NEW_PASSWORD = 'a-new-password';
const COMPANY = { name: 'Mill', manager_name: 'Ada', timezone: 'Europe/Berlin', currency: 'EUR' };
const { mail } = adapters;

let company, email;

async function signUp() {
  await adapters.auth.createUser({ email, password: PASSWORD });
  return signIn(adapters, email);
}

async function invite(into = company) {
  const pay = [{ from: '2026-01-01', hourly_rate: 10 }];
  const form = { id: randomUUID(), name: 'Zoë', email, role: 'staff', joined: '2026-01-01', pay };
  const reply = await into.manager.at(NOON).must('saveMember', form);
  return { form, reply, code: mail.latestCode(email) };
}

const redeem = (name, code, time = NOON) =>
  stranger().at(time).call(name, { email, code, password: NEW_PASSWORD });

async function resetCode(time = NOON) {
  await stranger().at(time).must('sendResetCode', { email });
  return mail.latestCode(email);
}

beforeAll(async () => {
  await emptyDatabase();
  company = await newCompany();
});

beforeEach(() => {
  email = uniqueEmail();
});

describe('sign-up', () => {
  test('needs the mailed code before a company can be made', async () => {
    const person = await signUp();
    expect(await person.call('createCompany', COMPANY)).toEqual({ error: 'email-unconfirmed' });

    await person.must('sendSignUpCode');
    expect((await person.call('confirmSignUp', { code: 'AAAAAAAA' })).error).toBe('code-wrong');
    await person.must('confirmSignUp', { code: mail.latestCode(email) });
    await (await signIn(adapters, email)).must('createCompany', COMPANY);

    const { token } = await signIn(adapters, email);
    const root = adapters.db.doc(`companies/${token.company_id}`);
    expect(await read(root)).toMatchObject({ grace_minutes: 10, overtime_multiplier: 1.5 });
    expect((await read(root.collection('members').doc(token.member_id))).role).toBe('manager');
  });

  test('makes one company when sent twice at once', async () => {
    await adapters.auth.createUser({ email, password: PASSWORD, emailVerified: true });
    const person = await signIn(adapters, email);
    const [one, other] = await Promise.all([1, 2].map(() => person.must('createCompany', COMPANY)));
    expect(one).toEqual(other);
  });
});

describe('a mailed code', () => {
  beforeEach(signUp);

  test('is stored hashed, and works once', async () => {
    const code = await resetCode();
    const stored = JSON.stringify(await read(serverDocs(adapters.db).mailedCodes(email)));
    expect(stored).not.toContain(code.replace(' ', ''));

    expect(await redeem('resetPassword', code)).toEqual({});
    expect((await redeem('resetPassword', code)).error).toBe('code-wrong');
  });

  test('expires', async () => {
    const reply = await redeem('resetPassword', await resetCode(), NOON + 15 * MINUTE);
    expect(reply.error).toBe('code-wrong');
  });

  test('serves only its own purpose', async () => {
    expect((await redeem('acceptInvitation', await resetCode())).error).toBe('code-wrong');
  });

  test('dies after five wrong tries, and the address rests after twenty', async () => {
    for (let round = 0; round < 3; round += 1) {
      const code = await resetCode();
      for (let tries = 0; tries < 5; tries += 1) await redeem('resetPassword', 'AAAAAAAA');
      expect((await redeem('resetPassword', code)).error).toBe('code-wrong');
    }
    for (let tries = 0; tries < 2; tries += 1) await redeem('resetPassword', 'AAAAAAAA');
    expect((await redeem('resetPassword', await resetCode())).error).toBe('too-many-tries');
    expect(await redeem('resetPassword', await resetCode(NOON + DAY), NOON + DAY)).toEqual({});
  });

  test('is sent ten times a day at most, with the same replies for an unknown address', async () => {
    const repliesFor = async (address) => {
      const replies = [];
      while (replies.length < 11) {
        replies.push(await stranger().at(NOON).call('sendResetCode', { email: address }));
      }
      return replies;
    };
    const replies = await repliesFor(email);
    expect(replies).toEqual([...Array(10).fill({}), { error: 'too-many-codes' }]);
    expect(await repliesFor(uniqueEmail())).toEqual(replies);
  });
});

test('a password reset keeps the membership, and ends earlier sign-ins at once', async () => {
  const person = await company.hire({ email });
  person.token.auth_time -= 60;
  await redeem('resetPassword', await resetCode());

  expect(await idTokenFor(email, PASSWORD)).toBeUndefined();
  expect(await idTokenFor(email, NEW_PASSWORD)).toBeDefined();
  expect(await person.scan(company.kiosk)).toEqual({ error: 'signed-out' });
  expect((await (await signIn(adapters, email)).scan(company.kiosk)).action).toBe('check_in');
});

describe('an invitation', () => {
  test('goes only to the invitee, who sets a password with it within a week', async () => {
    const { reply, code } = await invite();
    expect(reply).toEqual({ invitation: 'sent' });
    expect((await redeem('acceptInvitation', code, NOON + 7 * DAY - 1)).error).toBeUndefined();
    expect(await idTokenFor(email, NEW_PASSWORD)).toBeDefined();
  });

  test('gives nothing to whoever opened an account with that address earlier', async () => {
    const squatter = await signUp();
    await redeem('acceptInvitation', (await invite()).code);

    expect(await idTokenFor(email, PASSWORD)).toBeUndefined();
    expect((await signIn(adapters, email)).token.uid).not.toBe(squatter.token.uid);
    expect(await squatter.scan(company.kiosk)).toEqual({ error: 'no-access' });
  });

  test('waits until the invitee has left their other company', async () => {
    const other = await newCompany();
    const person = await other.hire({ email });
    const { reply, code } = await invite();
    expect(reply).toEqual({ invitation: 'sent' });
    expect(await redeem('acceptInvitation', code)).toEqual({ error: 'member-elsewhere' });

    await other.manager.must('deactivateMember', { id: person.id, left: '2026-01-01' });
    expect(await redeem('acceptInvitation', code)).toEqual({});
    await other.manager.must('rehireMember', { id: person.id, joined: '2026-02-01' });
    expect(await person.scan(other.kiosk)).toEqual({ error: 'no-access' });
  });

  test('is void once it is sent again, or the address is corrected', async () => {
    const { form, code } = await invite();
    await company.manager.at(NOON).must('resendInvitation', form);
    expect((await redeem('acceptInvitation', code)).error).toBe('code-wrong');

    await company.manager.must('saveMember', { ...form, email: uniqueEmail() });
    expect((await redeem('acceptInvitation', mail.latestCode(email))).error).toBe('code-wrong');
  });
});
