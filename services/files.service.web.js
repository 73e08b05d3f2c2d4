import { MINUTE } from '@tallydoor/functions/domain/time';
import { fromByteArray, toByteArray } from 'base64-js';

export const sizeOf = ({ file }) => file.size;

export const readBase64 = async ({ file }) =>
  fromByteArray(new Uint8Array(await file.arrayBuffer()));

/** Downloads `text`, or `data` in base64, as a file. */
export async function shareFile({ name, mime, text, data }) {
  const href = URL.createObjectURL(new Blob([data ? toByteArray(data) : text], { type: mime }));
  Object.assign(document.createElement('a'), { href, download: name }).click();
  setTimeout(() => URL.revokeObjectURL(href), MINUTE);
}

/** A page keeps no files. */
export function forgetFiles() {}
