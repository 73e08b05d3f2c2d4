import * as serverEn from '@tallydoor/functions/localization/en/index.js';
import * as serverTr from '@tallydoor/functions/localization/tr/index.js';
import { flattenObject, mapValues, uniq } from 'es-toolkit';
import { createInstance } from 'i18next';
import * as en from '../../localization/locales/en/index.js';
import * as tr from '../../localization/locales/tr/index.js';
import { createFormats } from '../../utils/formats.js';
import { subjectOf } from '../../utils/noticeSubjects.js';
import { findInProduct } from '../support/productSource.js';

const KEYS = Object.keys(flattenObject({ ...en }));
const exists = (key) =>
  KEYS.some((known) => known === key || known.startsWith(`${key}.`) || known === `${key}_other`);

const blanksOf = (texts) =>
  mapValues(flattenObject({ ...texts }), (text) => uniq(text.match(/\{\{.+?\}\}/g) ?? []).sort());

test('Turkish has every English text, with the same blanks', () => {
  expect(blanksOf(tr)).toEqual(blanksOf(en));
  expect(blanksOf(serverTr)).toEqual(blanksOf(serverEn));
});

test('every key that the code names has a text', () => {
  const named = findInProduct(
    new RegExp(`['"]((?:${Object.keys(en).join('|')})\\.[\\w.-]+)['"]`, 'g'),
  );
  expect(named.length).toBeGreaterThan(300);
  expect(named.filter((key) => !exists(key))).toEqual([]);
});

test('every refusal and every problem with a field has a text', () => {
  const keys = [
    ...findInProduct(/(?:refuse|Refusal|awaitOutside)\('([a-z]+-[a-z\d-]+)'/g).map(
      (code) => `refusals.${code}`,
    ),
    ...findInProduct(/(?:rule\(\s*|\{ key: )'(\w+)'/g, ['functions/domain']).map(
      (key) => `problems.${key}`,
    ),
  ];
  expect(keys.length).toBeGreaterThan(70);
  expect(keys.filter((key) => !exists(key))).toEqual([]);
});

test('every notice leads to its subject', () => {
  const screens = Object.keys(serverEn.notices).map(
    (kind) => subjectOf({ kind, values: {} }).link[0],
  );
  expect(screens.filter((name) => name === 'Notices' || !exists(`screens.${name}`))).toEqual([]);
});

test.each([
  ['en', en, ['Wednesday 10 June', '€16,750.50', '1,140h 31m', '45m', '1 day', '1.5 days']],
  ['tr', tr, ['10 Haziran Çarşamba', '€16.750,50', '1.140sa 31dk', '45dk', '1 gün', '1,5 gün']],
])('%s has its own dates and numbers', async (language, texts, expected) => {
  const t = await createInstance().init({
    lng: language,
    resources: { [language]: { translation: { ...texts } } },
  });
  const { date, money, duration, days } = createFormats({ t, language, currency: 'EUR' });
  expect([
    date('2026-06-10', 'long'),
    money('16750.50'),
    duration(68_431),
    duration(45),
    days(1),
    days(1.5),
  ]).toEqual(expected);
});
