import { FieldValue } from 'firebase-admin/firestore';
import { entryField, PAGE_COUNTS } from '../domain/pageFormat.js';
import { digest } from './documents.js';

const pageOf = (pages, memberId) =>
  pages.doc(String(parseInt(digest(memberId).slice(0, 4), 16) % PAGE_COUNTS[pages.id]));

/** Null removes the entry. The page is not read, so it is locked only during the commit. */
export const writeEntry = (txn, pages, memberId, text) =>
  txn.patch(pageOf(pages, memberId), { [entryField(memberId)]: text ?? FieldValue.delete() });
