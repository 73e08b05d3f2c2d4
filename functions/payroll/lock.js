import { randomUUID } from 'node:crypto';
import { closeForgottenSessions } from '../attendance/attendanceJobs.js';
import { audit } from '../audit/audit.js';
import { managers } from '../core/access.js';
import { HEAVY_WORK } from '../core/heavyWork.js';
import { transact } from '../core/transaction.js';
import { monthInput } from '../domain/inputs/common.js';
import { refuse } from '../domain/refusal.js';
import { MINUTE } from '../domain/time.js';
import { obstaclesToLock } from './obstacles.js';
import { inspectDraft } from './runs.js';

// If the function dies, the month opens again by itself, but never while the function may live.
const LONGEST_HOLD = HEAVY_WORK.patience + MINUTE;

async function stopWrites(txn, { docs, now }, hold) {
  const [company, run] = await txn.read(docs.company, docs.payrollRuns.doc(hold.month));
  if (company.locking?.until > now) refuse('month-locking', { month: company.locking.month });
  if (run?.status !== 'draft') refuse('draft-outdated');
  txn.patch(docs.company, { locking: hold });
}

async function seal(txn, context, hold) {
  const { caller, clock, docs, now } = context;
  const { month } = hold;
  const company = await txn.readExisting(docs.company);
  if (company.locking?.id !== hold.id || clock.now() >= hold.until) refuse('busy');
  txn.patch(docs.company, { locking: null, locked_months: [...company.locked_months, month] });
  txn.patch(docs.payrollRuns.doc(month), {
    status: 'locked',
    locked_at: now,
    locked_by: caller.name,
  });
  await audit(txn, context, 'month_locked', { after: { month } });
}

async function letGo(txn, { docs }, hold) {
  const company = await txn.readExisting(docs.company);
  if (company.locking?.id === hold.id) txn.patch(docs.company, { locking: null });
}

/** Stops writes first and compares second, so a lock and an edit cannot both succeed. */
export const lockPayroll = {
  access: managers,
  input: monthInput,
  ...HEAVY_WORK,
  async handle(context) {
    const { company, now } = context;
    const { month } = context.input;
    if (company.locked_months.includes(month)) return;
    await closeForgottenSessions(context);
    // Also checked before the hold, which would otherwise turn away scans in a running month.
    if ((await obstaclesToLock(context, month)).length > 0) refuse('lock-blocked');

    const hold = { id: randomUUID(), month, until: now + LONGEST_HOLD };
    await transact(context, (txn) => stopWrites(txn, context, hold));
    try {
      const { is_outdated, obstacles } = await inspectDraft(context, month);
      if (obstacles.length > 0) refuse('lock-blocked');
      if (is_outdated) refuse('draft-outdated');
      await transact(context, (txn) => seal(txn, context, hold));
    } catch (error) {
      await transact(context, (txn) => letGo(txn, context, hold));
      throw error;
    }
  },
};
