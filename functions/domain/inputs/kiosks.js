import { object } from 'yup';
import { id, line, optional, optionalPosition, paragraphs, typedCode } from './fields.js';

export const PAIRING_CODE_LENGTH = 8;

const LONGEST_QR_TEXT = 7089;

export const kioskInput = object({ id: id(), label: line(100), branch_id: id() });

export const pairingInput = object({ code: typedCode(PAIRING_CODE_LENGTH) });

export const scanInput = object({
  code: paragraphs(LONGEST_QR_TEXT),
  requestId: id(),
  deviceId: id(),
  deviceName: optional(line(100)),
  ...optionalPosition(),
});
