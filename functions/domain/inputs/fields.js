// The building blocks of every input. A form and its function check the same schema.
// A problem is { key, ...values }, which the app puts into words.
import { array, boolean, mixed, number, setLocale, string } from 'yup';
import { isDate } from '../calendar.js';

const REQUIRED = { key: 'required' };
const INVALID = { key: 'invalid' };

setLocale({
  mixed: { required: REQUIRED, notNull: REQUIRED, oneOf: INVALID, notType: INVALID },
  string: {
    min: ({ min }) => ({ key: 'tooShort', min }),
    max: ({ max }) => ({ key: 'tooLong', max }),
    matches: INVALID,
  },
  number: {
    min: ({ min }) => ({ key: 'tooSmall', min }),
    max: ({ max }) => ({ key: 'tooLarge', max }),
    integer: { key: 'wholeNumber' },
  },
  array: { min: { key: 'chooseOne' }, max: ({ max }) => ({ key: 'tooMany', max }) },
});

/** A Yup test that passes over empty values, which `required` speaks for. */
export const rule = (key, holds, values) => ({
  name: key,
  message: { key, ...values },
  skipAbsent: true,
  test: (value, { parent }) => holds(value, parent),
});

// Yup would turn a number into text; here a wrong type stays wrong.
const tidied = (tidy) =>
  string()
    .transform((_, typed) => (typeof typed === 'string' ? tidy(typed) : typed))
    .required();

const trimmed = () => tidied((typed) => typed.trim());

const UNPRINTABLE = /[\p{Cc}\p{Cs}]/u;

export const line = (max) =>
  trimmed()
    .max(max)
    .test(rule('unprintable', (text) => !UNPRINTABLE.test(text)));

export const paragraphs = (max) =>
  trimmed()
    .max(max)
    .test(rule('unprintable', (text) => !UNPRINTABLE.test(text.replace(/\s/g, ''))));

export const id = () => trimmed().matches(/^[A-Za-z\d][\w-]{0,99}$/);

export const email = () =>
  tidied((typed) => typed.trim().toLowerCase())
    .max(254)
    .email({ key: 'email' })
    .matches(/^[^.]+(\.[^.]+)*@.+\..{2,}$/, { message: { key: 'email' } });

export const password = () => tidied((typed) => typed).max(128);

export const newPassword = () => password().min(8);

/** A code as people type it: in groups, and in either case. */
export const typedCode = (length) =>
  tidied((typed) => typed.replace(/[\s-]/g, '').toUpperCase()).test(
    rule('codeLength', (code) => code.length === length, { length }),
  );

export const choice = (values) =>
  mixed()
    .required()
    .oneOf(values, ({ value }) => (value === '' ? REQUIRED : INVALID));

export const flag = () =>
  boolean()
    .transform((_, given) => given)
    .default(false);

export const date = () => trimmed().test(rule('date', isDate));

export const month = () => trimmed().test(rule('invalid', (text) => isDate(`${text}-01`)));

export const clock = () =>
  trimmed().matches(/^([01]\d|2[0-3]):[0-5]\d$/, { message: { key: 'clock' } });

/** A number, or its text with a decimal point or comma, as a phone's keypad gives it. */
const typedNumber = (pattern, key) =>
  number()
    .transform((_, typed) =>
      typeof typed === 'string' && pattern.test(typed.trim())
        ? Number(typed.replace(',', '.'))
        : typed,
    )
    .typeError(({ originalValue }) => (originalValue === '' ? REQUIRED : { key }))
    .required();

export const decimal = (min, max) =>
  typedNumber(/^-?\d+([.,]\d+)?$/, 'number')
    .min(min)
    .max(max);

export const wholeNumber = (min, max) =>
  typedNumber(/^-?\d+$/, 'wholeNumber')
    .integer()
    .min(min)
    .max(max);

/** Two decimals at most, so that "1,250" is questioned and never read as one and a quarter. */
export const amount = (min, max) =>
  typedNumber(/^-?\d+([.,]\d{1,2})?$/, 'amount')
    .min(min)
    .max(max)
    .test(rule('amount', (value) => Number(value.toFixed(2)) === value));

/** An overlong list is cut to just too long, so that refusing it is quick. */
export const list = (item, max) =>
  array(item)
    .transform((items) => (Array.isArray(items) ? items.slice(0, max + 1) : items))
    .required()
    .max(max);

/** Left out or left blank, it is null. */
export const optional = (schema) =>
  schema
    .transform((value, typed) => (typeof typed === 'string' && !typed.trim() ? null : value))
    .notRequired()
    .default(null);

const needsOther = (other) => ({
  name: 'position',
  message: { key: 'wholePosition' },
  test: (value, { parent }) => value !== null || parent[other] === null,
});

export const optionalPosition = () => ({
  lat: optional(decimal(-90, 90)).test(needsOther('lng')),
  lng: optional(decimal(-180, 180)).test(needsOther('lat')),
});
