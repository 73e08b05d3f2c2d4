import { mixed, object } from 'yup';
import { MOST_ATTACHMENTS } from '../attachments.js';
import { id, line, list } from './fields.js';

/** Left to `decodeFile`, which looks at the size before it looks at the text. */
export const base64 = () => mixed((value) => typeof value === 'string').required();

export const attachmentIds = () => list(id(), MOST_ATTACHMENTS).default([]);

export const uploadInput = object({ id: id(), name: line(255), data: base64() });
