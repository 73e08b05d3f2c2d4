import { readOpenBranch } from '../company/branches.js';
import { managers } from '../core/access.js';
import { findAll, readAll } from '../core/documents.js';
import { onceOnly } from '../core/onceOnly.js';
import { deleting } from '../core/plainRecords.js';
import { idInput } from '../domain/inputs/common.js';
import { ALL_STAFF, announcementInput } from '../domain/inputs/messages.js';
import { refuse } from '../domain/refusal.js';
import { tryToPush } from '../notices/notify.js';

function audienceOf(docs, { branch_id }) {
  const active = docs.members.where('active', '==', true);
  return branch_id ? active.where('branch_id', '==', branch_id) : active;
}

/** The announcement is its own notice, so it costs one write however many will read it. */
export const postAnnouncement = {
  access: managers,
  input: announcementInput,
  handle: onceOnly(async (txn, context) => {
    const { caller, docs, input, now } = context;
    const ref = docs.announcements.doc(input.id);
    if (input.branch_id) await readOpenBranch(txn, docs, input.branch_id);
    const origin = { author_id: caller.id, author: caller.name, created_at: now };
    txn.set(ref, { ...input, ...origin, audience: input.branch_id ?? ALL_STAFF });

    txn.afterCommit(async () => {
      const notice = { kind: 'announcement', values: { id: input.id, title: input.title } };
      const readers = await findAll(audienceOf(docs, input).select('push_token', 'language'));
      const others = readers.filter(({ id }) => id !== caller.id);
      await Promise.all(others.map((reader) => tryToPush(context, reader, notice)));
    });
  }),
};

export const deleteAnnouncement = deleting('announcements');

export const countReaders = {
  access: managers,
  input: idInput,
  async handle({ db, docs, input }) {
    const [announcement] = await readAll(db, docs.announcements.doc(input.id));
    if (!announcement) refuse('not-found');
    const [markers, members] = await Promise.all([
      findAll(docs.readMarkers.where('announcements', 'array-contains', input.id).select()),
      findAll(audienceOf(docs, announcement).select()),
    ]);
    // Its author, managers elsewhere and those who have left since may have read it too.
    const audience = new Set(members.map(({ id }) => id));
    audience.delete(announcement.author_id);
    return { read: markers.filter(({ id }) => audience.has(id)).length, audience: audience.size };
  },
};
