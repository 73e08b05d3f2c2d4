import { object } from 'yup';
import { id, line, optional, paragraphs } from './fields.js';
import { attachmentIds } from './files.js';

const body = paragraphs(5000);

/** An announcement's `audience` is this or a branch's id. `firestore.rules` knows it too. */
export const ALL_STAFF = '*';

export const announcementInput = object({
  id: id(),
  title: line(120),
  body,
  branch_id: optional(id()),
});

export const ticketInput = object({
  id: id(),
  subject: line(120),
  body,
  attachment_ids: attachmentIds(),
});

export const replyInput = object({ id: id(), ticket_id: id(), body });
