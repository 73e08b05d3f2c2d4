// A manager's changes to someone's time. Each is audited, and the member is told.
import { isEqual, pick } from 'es-toolkit';
import { managers } from '../core/access.js';
import { onceOnly } from '../core/onceOnly.js';
import { inTransaction } from '../core/transaction.js';
import { instantsOf } from '../domain/corrections.js';
import { markInput, sessionInput, voidInput } from '../domain/inputs/corrections.js';
import { withoutRecord } from '../domain/records.js';
import { refuse } from '../domain/refusal.js';
import { isOpen } from '../domain/spans.js';
import { notify } from '../notices/notify.js';
import { changeTimesheet } from '../timesheets/changeTimesheet.js';
import { applyTimes, auditSession, readOwnSession } from './sessionChanges.js';

async function report(txn, context, member, { before, after }) {
  const { caller, input } = context;
  if (isEqual(before, after)) return;
  await auditSession(txn, context, member, { before, after }, input.reason);
  if (member.id === caller.id) return;
  notify(txn, context, member, 'timeChanged', { date: (after ?? before).date, name: caller.name });
}

const correct = async (txn, context, member, changes) =>
  report(txn, context, member, await applyTimes(txn, context, member, changes));

export const saveSession = {
  access: managers,
  input: sessionInput,
  handle: inTransaction(async (txn, context) => {
    const { company, docs, input } = context;
    const { id, branch_id } = input;
    const member = await txn.readExisting(docs.members.doc(input.member_id));
    const times = instantsOf(
      input,
      await readOwnSession(txn, docs, id, member.id),
      company.timezone,
    );
    await correct(txn, context, member, { id, branch_id, ...times });
  }),
};

/** Checks someone in or out now, for when their phone cannot. */
export const markAttendance = {
  access: managers,
  input: markInput,
  handle: onceOnly(async (txn, context) => {
    const { docs, input, now } = context;
    const member = await txn.readExisting(docs.members.doc(input.member_id));
    if (await readOwnSession(txn, docs, input.id, member.id)) refuse('id-taken');
    const target = { memberId: member.id, around: [now] };
    const open = (await changeTimesheet(txn, context, target, (records) => records)).sessions.find(
      isOpen,
    );
    if (Boolean(open) === (input.action === 'check_in')) return;

    const changes = open
      ? { ...pick(open, ['id', 'branch_id', 'check_in']), check_out: now }
      : { ...pick(input, ['id', 'branch_id']), check_in: now, check_out: null };
    await correct(txn, context, member, changes);
  }),
};

/** The audit trail keeps the whole session. */
export const voidSession = {
  access: managers,
  input: voidInput,
  handle: inTransaction(async (txn, context) => {
    const { docs, input } = context;
    const [before] = await txn.read(docs.sessions.doc(input.id));
    if (!before) return;
    const member = await txn.readExisting(docs.members.doc(before.member_id));
    await changeTimesheet(
      txn,
      context,
      { memberId: member.id, around: [before.check_in] },
      (records) => withoutRecord(records, 'sessions', input.id),
    );
    await report(txn, context, member, { before });
  }),
};
