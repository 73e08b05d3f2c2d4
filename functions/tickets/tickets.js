import { claimAttachments } from '../attachments/attachments.js';
import { managers, members, requireOwnerOrManager } from '../core/access.js';
import { onceOnly } from '../core/onceOnly.js';
import { inTransaction } from '../core/transaction.js';
import { idInput } from '../domain/inputs/common.js';
import { replyInput, ticketInput } from '../domain/inputs/messages.js';
import { notifyManagers } from '../members/managers.js';
import { notify } from '../notices/notify.js';

const valuesOf = ({ caller }, { id, subject }) => ({ id, subject, name: caller.name });

async function notifyRaiser(txn, context, ticket, kind) {
  const raiser = await txn.readExisting(context.docs.members.doc(ticket.member_id));
  notify(txn, context, raiser, kind, valuesOf(context, ticket));
}

/** A message carries the raiser's id, which is what lets them read it. */
function addMessage(txn, { caller, docs, input, now }, ticket, attachments = []) {
  txn.set(docs.ticketMessages.doc(input.id), {
    ticket_id: ticket.id,
    member_id: ticket.member_id,
    author_id: caller.id,
    author: caller.name,
    body: input.body,
    attachments,
    created_at: now,
  });
  const status = caller.id === ticket.member_id ? 'open' : 'answered';
  txn.set(docs.tickets.doc(ticket.id), { ...ticket, status, updated_at: now });
}

/** A ticket and its first message share their id. */
export const raiseTicket = {
  access: members,
  input: ticketInput,
  handle: onceOnly(async (txn, context) => {
    const { caller, docs, now } = context;
    const { id, subject, attachment_ids: ids } = context.input;
    const ticket = {
      id,
      subject,
      member_id: caller.id,
      member_name: caller.name,
      created_at: now,
    };
    addMessage(
      txn,
      context,
      ticket,
      await claimAttachments(txn, context, ids, docs.tickets.doc(id), caller),
    );
    await notifyManagers(txn, context, 'ticketRaised', valuesOf(context, ticket));
  }),
};

export const replyToTicket = {
  access: members,
  input: replyInput,
  handle: onceOnly(async (txn, context) => {
    const { caller, docs, input } = context;
    const ticket = await txn.readExisting(docs.tickets.doc(input.ticket_id));
    requireOwnerOrManager(caller, ticket.member_id);
    addMessage(txn, context, ticket);
    await (caller.id === ticket.member_id
      ? notifyManagers(txn, context, 'ticketReply', valuesOf(context, ticket))
      : notifyRaiser(txn, context, ticket, 'ticketReply'));
  }),
};

export const closeTicket = {
  access: managers,
  input: idInput,
  handle: inTransaction(async (txn, context) => {
    const ref = context.docs.tickets.doc(context.input.id);
    const ticket = await txn.readExisting(ref);
    if (ticket.status === 'closed') return;
    txn.patch(ref, { status: 'closed', updated_at: context.now });
    await notifyRaiser(txn, context, ticket, 'ticketClosed');
  }),
};
