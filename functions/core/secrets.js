import { randomInt, timingSafeEqual } from 'node:crypto';

export const randomCode = (alphabet, length) =>
  Array.from({ length }, () => alphabet[randomInt(alphabet.length)]).join('');

/** For two ASCII texts of one length. */
export const matchInConstantTime = (one, other) =>
  timingSafeEqual(Buffer.from(one), Buffer.from(other));
