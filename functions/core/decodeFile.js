import { LARGEST_FILE } from '../domain/attachments.js';
import { refuse } from '../domain/refusal.js';

export const decodeFile = (base64) =>
  Buffer.byteLength(base64, 'base64') > LARGEST_FILE
    ? refuse('file-too-large')
    : Buffer.from(base64, 'base64');
