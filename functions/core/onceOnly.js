import { refuse } from '../domain/refusal.js';
import { digest } from './documents.js';
import { inTransaction } from './transaction.js';

/**
 * A handler that adds something under an id that the app chose, and keeps a receipt. Sent again, it
 * does nothing. Sent again with changes, it is refused, so nobody takes those changes for saved.
 */
export const onceOnly = (work) =>
  inTransaction(async (txn, context) => {
    const { caller, docs, input } = context;
    const ref = docs.receipts.doc(input.request_id ?? input.id);
    const sent = { sender_id: caller.id, digest: digest(JSON.stringify(input)) };
    const [receipt] = await txn.read(ref);
    if (receipt) {
      if (receipt.sender_id !== sent.sender_id) refuse('id-taken');
      if (receipt.digest !== sent.digest) refuse('already-sent');
      return;
    }
    txn.set(ref, sent);
    await work(txn, context);
  });
