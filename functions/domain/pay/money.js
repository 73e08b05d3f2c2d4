// Money is an exact fraction until it is shown, and then text with two decimals.
import { Fraction } from 'fraction.js';

export const ZERO = new Fraction(0);

/** Through text, so that 0.1 is one tenth and not the float nearest to it. */
export const exact = (amount) => new Fraction(String(amount));

export const sumExact = (amounts) => amounts.reduce((total, amount) => total.add(amount), ZERO);

/** Half a cent rounds away from zero. */
export function toMoneyText(amount) {
  const cents = amount.abs().mul(100).round().toString();
  const digits = cents.padStart(3, '0');
  return `${amount.lt(0) && cents !== '0' ? '-' : ''}${digits.slice(0, -2)}.${digits.slice(-2)}`;
}

export const sumMoneyTexts = (texts) => toMoneyText(sumExact(texts.map(exact)));
