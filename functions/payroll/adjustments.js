import { audit } from '../audit/audit.js';
import { managers } from '../core/access.js';
import { onceOnly } from '../core/onceOnly.js';
import { inTransaction } from '../core/transaction.js';
import { idInput } from '../domain/inputs/common.js';
import { payAdjustmentInput } from '../domain/inputs/payroll.js';
import { requireUnlocked } from '../domain/locks.js';
import { notify } from '../notices/notify.js';

async function report(txn, context, kind, side, { member_id, month, amount, reason }) {
  const { docs, now } = context;
  requireUnlocked(await txn.readExisting(docs.company), [month], now);
  const member = await txn.readExisting(docs.members.doc(member_id));
  await audit(txn, context, kind, { member, reason, [side]: { month, amount } });
  notify(txn, context, member, 'payAdjusted', { month });
}

export const addPayAdjustment = {
  access: managers,
  input: payAdjustmentInput,
  handle: onceOnly(async (txn, context) => {
    const { docs, input } = context;
    txn.set(docs.payAdjustments.doc(input.id), input);
    await report(txn, context, 'adjustment_added', 'after', input);
  }),
};

export const removePayAdjustment = {
  access: managers,
  input: idInput,
  handle: inTransaction(async (txn, context) => {
    const ref = context.docs.payAdjustments.doc(context.input.id);
    const [adjustment] = await txn.read(ref);
    if (!adjustment) return;
    txn.delete(ref);
    await report(txn, context, 'adjustment_removed', 'before', adjustment);
  }),
};
