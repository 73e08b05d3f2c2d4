// Leave types, holidays, and each member's allowances.
import { isEqual, partition } from 'es-toolkit';
import { audit } from '../audit/audit.js';
import { managers } from '../core/access.js';
import { onceOnly } from '../core/onceOnly.js';
import { deleting, saving } from '../core/plainRecords.js';
import { inTransaction } from '../core/transaction.js';
import {
  allowanceInput,
  balanceAdjustmentInput,
  holidayInput,
  leaveTypeInput,
} from '../domain/inputs/leave.js';
import { nameOfLeaveType } from '../localization/translate.js';
import { readLedger } from './leaveStore.js';

export const ANNUAL_LEAVE = 'annual';

export function seedLeaveTypes(txn, docs, language) {
  for (const id of [ANNUAL_LEAVE, 'sick', 'marriage', 'unpaid', 'other']) {
    txn.set(docs.leaveTypes.doc(id), {
      name: nameOfLeaveType(id, language),
      paid: id !== 'unpaid',
      requires_document: id === 'sick',
      yearly_days: null,
      retired: false,
    });
  }
}

export const saveLeaveType = saving('leaveTypes', leaveTypeInput);

export const saveHoliday = saving('holidays', holidayInput, (holiday) => holiday.date);

export const deleteHoliday = deleting('holidays');

const readParties = (txn, { docs, input }) =>
  Promise.all([
    txn.readExisting(docs.members.doc(input.member_id)),
    txn.readExisting(docs.leaveTypes.doc(input.type_id)),
  ]);

/** With no `days`, the member goes back to the type's own allowance. */
export const setAllowance = {
  access: managers,
  input: allowanceInput,
  handle: inTransaction(async (txn, context) => {
    const { docs, input } = context;
    const [member, type] = await readParties(txn, context);
    const ledger = await readLedger(txn, docs, member.id);
    const [[earlier], others] = partition(ledger.allowances, ({ type_id }) => type_id === type.id);
    const [before, after] = [earlier?.days ?? null, input.days].map((days) => ({
      allowance: { type_name: type.name, days },
    }));
    if (isEqual(before, after)) return;

    const own = input.days === null ? [] : [{ type_id: type.id, days: input.days }];
    txn.set(docs.leaveLedgers.doc(member.id), { ...ledger, allowances: [...others, ...own] });
    await audit(txn, context, 'balance_allowance', { member, before, after });
  }),
};

export async function addToBalance(txn, context, member, type, { id, year, days, reason }) {
  const { docs } = context;
  const ledger = await readLedger(txn, docs, member.id);
  const adjustments = [...ledger.adjustments, { id, type_id: type.id, year, days, reason }];
  txn.set(docs.leaveLedgers.doc(member.id), { ...ledger, adjustments });
  const after = { allowance: { type_name: type.name, year, days } };
  await audit(txn, context, 'balance_adjusted', { member, after, reason });
}

export const adjustBalance = {
  access: managers,
  input: balanceAdjustmentInput,
  handle: onceOnly(async (txn, context) =>
    addToBalance(txn, context, ...(await readParties(txn, context)), context.input),
  ),
};
