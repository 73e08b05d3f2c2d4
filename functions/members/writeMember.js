import { writeEntry } from '../core/pages.js';
import { packPerson } from '../domain/pageFormat.js';

/** Writes a member together with their entry in the directory, which lists of people read. */
export function writeMember(txn, docs, member) {
  txn.set(docs.members.doc(member.id), member);
  writeEntry(txn, docs.directory, member.id, packPerson(member));
}
