import { SECOND } from './time.js';

export const WINDOW_LENGTH = 30 * SECOND;

/** After this long without a call, a kiosk's codes have run out. */
export const KIOSK_SILENCE = 4 * WINDOW_LENGTH;

const CODE = /^v1\.([A-Za-z\d][\w-]{0,99})\.([1-9]\d{0,11})\.([\w-]{22})$/;

export const windowAt = (instant) => Math.floor(instant / WINDOW_LENGTH);

export const writeKioskCode = ({ kioskId, window, signature }) =>
  `v1.${kioskId}.${window}.${signature}`;

/** Gives null for any text that no kiosk could have drawn. */
export function readKioskCode(text) {
  const [, kioskId, window, signature] = CODE.exec(text) ?? [];
  return kioskId ? { kioskId, window: Number(window), signature } : null;
}
