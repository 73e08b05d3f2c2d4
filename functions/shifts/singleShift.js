import { isEqual, pick } from 'es-toolkit';
import { readOpenBranch } from '../company/branches.js';
import { managers } from '../core/access.js';
import { onceOnly } from '../core/onceOnly.js';
import { inTransaction } from '../core/transaction.js';
import { idInput } from '../domain/inputs/common.js';
import { shiftInput } from '../domain/inputs/shifts.js';
import { withoutRecord, withRecord } from '../domain/records.js';
import { refuse } from '../domain/refusal.js';
import { obstacleTo, shiftFor, shiftOn } from '../domain/shifts.js';
import { changeTimesheet } from '../timesheets/changeTimesheet.js';
import { notifyOfShifts } from './shiftNotices.js';

const NOTICEABLE = ['start', 'end', 'type', 'break_minutes', 'break_mode', 'branch_id'];

async function takeAway(txn, context, shift) {
  const member = await txn.readExisting(context.docs.members.doc(shift.member_id));
  await changeTimesheet(txn, context, { memberId: member.id, around: [shift.start] }, (records) =>
    withoutRecord(records, 'shifts', shift.id),
  );
  notifyOfShifts(txn, context, member, 'Removed', [shift]);
}

async function give(txn, context, member, shift, replaced) {
  const around = [shift.start, (replaced ?? shift).start];
  await changeTimesheet(txn, context, { memberId: member.id, around }, (records) => {
    const others = withoutRecord(records, 'shifts', replaced?.id);
    const obstacle = obstacleTo(shift, member, others.shifts);
    return obstacle ? refuse(obstacle) : withRecord(others, 'shifts', shift);
  });
  if (isEqual(pick(replaced ?? {}, NOTICEABLE), pick(shift, NOTICEABLE))) return;
  notifyOfShifts(txn, context, member, replaced ? 'Changed' : 'Added', [shift]);
}

/** Adds a shift, or puts it in place of the one that it `replaces`, which may be someone else's. */
export const saveShift = {
  access: managers,
  input: shiftInput,
  handle: onceOnly(async (txn, context) => {
    const { company, docs, input } = context;
    const member = await txn.readExisting(docs.members.doc(input.member_id));
    const shift = shiftFor(member, shiftOn(input.date, input, company.timezone), input.request_id);

    const old = input.replaces && (await txn.readExisting(docs.shifts.doc(input.replaces)));
    if (input.branch_id && input.branch_id !== old?.branch_id) {
      await readOpenBranch(txn, docs, input.branch_id);
    }
    const isOwn = old?.member_id === member.id;
    if (old && !isOwn) await takeAway(txn, context, old);
    await give(txn, context, member, shift, isOwn ? old : null);
  }),
};

export const deleteShift = {
  access: managers,
  input: idInput,
  handle: inTransaction(async (txn, context) => {
    const [shift] = await txn.read(context.docs.shifts.doc(context.input.id));
    if (shift) await takeAway(txn, context, shift);
  }),
};
