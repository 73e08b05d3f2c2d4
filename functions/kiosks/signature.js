import { createHmac } from 'node:crypto';

// 128 bits cannot be guessed, and keep the QR code coarse enough to scan from across a counter.
const SIGNATURE_BYTES = 16;

export const signWindow = (kiosk, window) =>
  createHmac('sha256', kiosk.secret)
    .update(`${kiosk.id}.${window}`)
    .digest()
    .toString('base64url', 0, SIGNATURE_BYTES);
