import { serverDocs } from '@tallydoor/functions/core/documents.js';
import { MINUTE } from '@tallydoor/functions/domain/time.js';
import { pairKiosk } from '../../dev/sample/actors.js';
import {
  adapters,
  contentsOf,
  emptyDatabase,
  local,
  newCompany,
  read,
  stranger,
} from '../support/server.js';

const NOON = local('2026-06-10 12:00');

let company, kiosk;

const newCode = async (time = NOON) =>
  (await company.manager.at(time).must('issuePairingCode', { id: kiosk.id })).code;
const tryCode = async (code, time = NOON, from = stranger()) =>
  (await from.at(time).call('pairKiosk', { code })).error;

beforeAll(async () => {
  await emptyDatabase();
  company = await newCompany();
});

beforeEach(async () => {
  kiosk = await company.addKiosk();
});

test('a kiosk gets two minutes of codes, is seen, and never learns its secret', async () => {
  const reply = await kiosk.at(NOON).must('getKioskCodes');
  const window = NOON / 30_000;
  expect(reply.codes.map((code) => code.window)).toEqual([0, 1, 2, 3].map((n) => window + n));
  expect(reply.codes[0].text).toMatch(`v1.${kiosk.id}.${window}.`);
  expect((await read(company.docs.kiosks.doc(kiosk.id))).last_seen).toBe(NOON);

  const { secret } = await read(serverDocs(adapters.db).kioskSecret(kiosk.id));
  expect(JSON.stringify([reply, await contentsOf(company)])).not.toContain(secret);
});

test('a pairing code works once, however it is typed', async () => {
  const code = await newCode();
  expect(await tryCode(` ${code.slice(0, 4)}-${code.slice(4)}`.toLowerCase())).toBeUndefined();
  expect(await tryCode(code)).toBe('pairing-code-wrong');
});

test('a pairing code ends after ten minutes, or with the next one', async () => {
  const first = await newCode();
  expect(await tryCode(await newCode(), NOON + 10 * MINUTE)).toBe('pairing-code-wrong');
  expect(await tryCode(first)).toBe('pairing-code-wrong');
});

test('guessing is cut off for ten minutes, for the guesser alone', async () => {
  const guesser = stranger();
  for (let guess = 0; guess < 10; guess += 1) await tryCode('AAAAAAAA', NOON, guesser);

  expect(await tryCode(await newCode(), NOON, guesser)).toBe('too-many-guesses');
  expect(await tryCode(await newCode())).toBeUndefined();
  const later = NOON + 10 * MINUTE;
  expect(await tryCode(await newCode(later), later, guesser)).toBeUndefined();
});

test('pairing a new tablet shuts the old one out', async () => {
  const replacement = await pairKiosk(adapters, await newCode(adapters.clock.now()));
  expect(await kiosk.call('getKioskCodes')).toEqual({ error: 'kiosk-revoked' });
  expect((await replacement.call('getKioskCodes')).codes).toHaveLength(4);
});

test('a revoked kiosk gets no codes and cannot be paired', async () => {
  const code = await newCode();
  await company.manager.must('revokeKiosk', { id: kiosk.id });
  expect(await kiosk.call('getKioskCodes')).toEqual({ error: 'kiosk-revoked' });
  expect(await tryCode(code)).toBe('pairing-code-wrong');
});
