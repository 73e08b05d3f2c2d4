import { randomUUID } from 'node:crypto';
import { chunk, isEqual, keyBy, round, uniq } from 'es-toolkit';
import { readOpenBranch } from '../company/branches.js';
import { managers } from '../core/access.js';
import { decodeFile } from '../core/decodeFile.js';
import { inTransaction } from '../core/transaction.js';
import { importInput, listFileInput } from '../domain/inputs/staffImport.js';
import { balanceOf, yearOf } from '../domain/leaveBalance.js';
import { PATIENCE } from '../domain/patience.js';
import { codeOfRefusal, refuse } from '../domain/refusal.js';
import { applyRow } from '../domain/staffList/applyRow.js';
import { dateAt } from '../domain/time.js';
import { readLedger } from '../leave/leaveStore.js';
import { addToBalance, ANNUAL_LEAVE } from '../leave/policy.js';
import { importedBalanceReason } from '../localization/translate.js';
import { storeMember } from '../members/storeMember.js';

// Firestore's limit for an `in` filter.
const ADDRESSES_PER_QUERY = 30;

export const previewStaffList = {
  access: managers,
  input: listFileInput,
  options: { concurrency: 1 },
  async handle({ input }) {
    const bytes = decodeFile(input.data);
    // Loaded here, so that no other function starts slower for the parsers.
    const { readStaffList } = await import('./readStaffList.js');
    return readStaffList(bytes, input);
  },
};

async function setLeaveLeft(txn, context, member, days, today) {
  const { caller, docs } = context;
  const type = await txn.readExisting(docs.leaveTypes.doc(ANNUAL_LEAVE));
  const { year, allowance, used, pending, left } = balanceOf(
    await readLedger(txn, docs, member.id),
    type,
    yearOf(today),
  );
  if (left === days) return false;
  const difference = round(days - (allowance - used - pending), 4);
  const reason = importedBalanceReason(caller.language);
  await addToBalance(txn, context, member, type, {
    id: randomUUID(),
    year,
    days: difference,
    reason,
  });
  return true;
}

async function importRow(txn, context, { row, known, id }) {
  const { caller, company, docs, input, now } = context;
  const today = dateAt(now, company.timezone);
  if (known && !known.active) refuse('former-member');
  if (row.branch_id) await readOpenBranch(txn, docs, row.branch_id);

  const member = {
    ...applyRow(known, row, { today, payFrom: input.pay_from, language: caller.language }),
    id,
  };
  const isChanged = !isEqual(known, member);
  if (isChanged) await storeMember(txn, context, known, member);
  const isRebalanced =
    row.leave_left !== null && (await setLeaveLeft(txn, context, member, row.leave_left, today));
  if (!known) return 'added';
  return isChanged || isRebalanced ? 'updated' : 'unchanged';
}

/** Adds or updates people by e-mail address. A row that is refused holds up no other. */
export const importStaff = {
  access: managers,
  input: importInput,
  patience: PATIENCE.long,
  handle: inTransaction(async (txn, context) => {
    const { docs, input } = context;
    const addresses = input.rows.map(({ email }) => email);
    if (uniq(addresses).length < addresses.length) refuse('email-taken');
    const found = await Promise.all(
      chunk(addresses, ADDRESSES_PER_QUERY).map((some) =>
        txn.find(docs.members.where('email', 'in', some)),
      ),
    );
    const byEmail = keyBy(found.flat(), ({ email }) => email);
    const people = input.rows.map((row) => ({
      row,
      known: byEmail[row.email],
      id: byEmail[row.email]?.id ?? randomUUID(),
    }));
    const withLeave = people.filter(({ row }) => row.leave_left !== null);
    await txn.read(...withLeave.map(({ id }) => docs.leaveLedgers.doc(id)));

    const results = [];
    for (const person of people) {
      results.push({
        id: person.id,
        outcome: await importRow(txn, context, person).catch(codeOfRefusal),
      });
    }
    return { results };
  }),
};
