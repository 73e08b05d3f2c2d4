import { pick, uniq } from 'es-toolkit';
import { members, requireOwnerOrManager } from '../core/access.js';
import { decodeFile } from '../core/decodeFile.js';
import { digest, readAll } from '../core/documents.js';
import { forEachDue } from '../core/dueRecords.js';
import { HEAVY_WORK } from '../core/heavyWork.js';
import { awaitOutside } from '../core/outsideWork.js';
import { transact } from '../core/transaction.js';
import { PDF, PHOTO_TYPES } from '../domain/attachments.js';
import { idInput } from '../domain/inputs/common.js';
import { uploadInput } from '../domain/inputs/files.js';
import { refuse } from '../domain/refusal.js';
import { DAY } from '../domain/time.js';

const MOST_UNCLAIMED = 30;

const summaryOf = (attachment) => pick(attachment, ['id', 'name', 'mime', 'size']);

/** Goes by the content. The name gets the matching ending, and nothing that makes a path. */
async function describe(bytes, givenName) {
  const { fileTypeFromBuffer } = await import('file-type');
  const type = await fileTypeFromBuffer(bytes).catch(() => null);
  if (![PDF, ...PHOTO_TYPES].includes(type?.mime)) refuse('file-type');
  const stem = givenName.replace(/\.\w{1,5}$/, '').replace(/[\\/:*?"<>|%#\p{Cf}]/gu, '_');
  const name = `${[...stem].slice(0, 60).join('')}.${type.ext}`;
  return { name, mime: type.mime, size: bytes.length, sha256: digest(bytes) };
}

export const uploadAttachment = {
  access: members,
  input: uploadInput,
  ...HEAVY_WORK,
  async handle(context) {
    const { caller, docs, files, input, now } = context;
    const bytes = decodeFile(input.data);
    const ref = docs.attachments.doc(input.id);
    const file = { ...(await describe(bytes, input.name)), id: ref.id, path: ref.path };

    // The record comes first, so that the sweep knows of every file.
    const isStored = await transact(context, async (txn) => {
      const [earlier] = await txn.read(ref);
      if (earlier) {
        const isSame = earlier.member_id === caller.id && earlier.sha256 === file.sha256;
        return isSame ? earlier.stored : refuse('id-taken');
      }
      const own = docs.attachments.where('member_id', '==', caller.id);
      const unclaimed = await txn.find(own.where('owner_id', '==', null).select());
      if (unclaimed.length >= MOST_UNCLAIMED) refuse('too-many-uploads');
      const unowned = { owner_table: null, owner_id: null, sweep_at: now + DAY };
      txn.set(ref, { ...file, ...unowned, member_id: caller.id, stored: false });
      return false;
    });
    if (!isStored) {
      await awaitOutside('file-store-failed', () => files.save(file.path, bytes, file.mime));
      await ref.update({ stored: true });
    }
    return summaryOf(file);
  },
};

/** Hands the caller's uploads to the record at `ownerRef`, which is about `member`. */
export async function claimAttachments(txn, { caller, docs }, ids, ownerRef, member) {
  const refs = uniq(ids).map((id) => docs.attachments.doc(id));
  const claim = { owner_table: ownerRef.parent.id, owner_id: ownerRef.id, member_id: member.id };
  return (await txn.read(...refs)).map((file, index) => {
    if (!file?.stored || file.member_id !== caller.id || file.owner_id) {
      refuse('attachment-gone', { field: 'attachment_ids' });
    }
    txn.patch(refs[index], { ...claim, sweep_at: null });
    return summaryOf(file);
  });
}

export const downloadAttachment = {
  access: members,
  input: idInput,
  ...HEAVY_WORK,
  async handle({ caller, db, docs, files, input }) {
    const [file] = await readAll(db, docs.attachments.doc(input.id));
    if (!file?.stored) refuse('not-found');
    requireOwnerOrManager(caller, file.member_id);
    const bytes = await awaitOutside('file-store-failed', () => files.read(file.path));
    return { ...summaryOf(file), data: bytes.toString('base64') };
  },
};

/** The record goes last, so a file that could not be removed is tried again. */
export const sweepAttachments = (adapters) =>
  forEachDue(
    adapters,
    { collection: 'attachments', field: 'sweep_at' },
    (txn, { docs, files }, file) => {
      const ref = docs.attachments.doc(file.id);
      txn.patch(ref, { stored: false });
      txn.afterCommit(async () => {
        await awaitOutside('file-store-failed', () => files.remove(file.path));
        await ref.delete();
      });
    },
  );
