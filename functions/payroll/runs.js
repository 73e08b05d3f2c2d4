import { randomUUID } from 'node:crypto';
import { chunk, limitAsync } from 'es-toolkit';
import { closeForgottenSessions } from '../attendance/attendanceJobs.js';
import { managers } from '../core/access.js';
import { HEAVY_WORK } from '../core/heavyWork.js';
import { rehearse, transact } from '../core/transaction.js';
import { monthInput } from '../domain/inputs/common.js';
import { requireUnlocked } from '../domain/locks.js';
import { refuse } from '../domain/refusal.js';
import { differences, freshRows, rowsOfRun, storedRows } from './freshRows.js';
import { obstaclesToLock } from './obstacles.js';

const ROWS_PER_COMMIT = 250;
const COMMITS_AT_ONCE = 8;

/**
 * A run is 'calculating' until its last row is stored, so one that is cut off never looks whole.
 * Each commit checks that the run is still this attempt's, so two attempts never mix their rows.
 */
export const calculatePayroll = {
  access: managers,
  input: monthInput,
  ...HEAVY_WORK,
  async handle(context) {
    const { company, docs, now } = context;
    const { month } = context.input;
    const runRef = docs.payrollRuns.doc(month);
    const attempt = randomUUID();
    const commit = limitAsync(
      (write) =>
        transact(context, async (txn) => {
          if ((await txn.readExisting(runRef)).attempt !== attempt) refuse('run-replaced');
          write(txn);
        }),
      COMMITS_AT_ONCE,
    );

    await transact(context, async (txn) => {
      requireUnlocked(await txn.readExisting(docs.company), [month], now);
      txn.set(runRef, { month, attempt, status: 'calculating', currency: company.currency });
    });
    await closeForgottenSessions(context);
    const [stored, fresh] = await Promise.all([storedRows(docs, month), freshRows(context, month)]);
    const { changed, gone } = differences(stored, fresh);

    const writes = [
      ...changed.map((row) => (txn) => txn.set(docs.payrollRows.doc(row.id), row)),
      ...gone.map((row) => (txn) => txn.delete(docs.payrollRows.doc(row.id))),
    ];
    await Promise.all(
      chunk(writes, ROWS_PER_COMMIT).map((group) =>
        commit((txn) => group.forEach((write) => write(txn))),
      ),
    );
    await commit((txn) => txn.patch(runRef, { status: 'draft', calculated_at: now }));
    return { people: fresh.length };
  },
};

export const getPayroll = {
  access: managers,
  input: monthInput,
  ...HEAVY_WORK,
  handle(context) {
    const { docs } = context;
    const { month } = context.input;
    // One snapshot, so that the rows are those of the run.
    return rehearse(context, async (txn) => {
      const [run] = await txn.read(docs.payrollRuns.doc(month));
      if (!run || run.status === 'calculating') return { run, rows: [] };
      const rows = await txn.find(rowsOfRun(docs, month).select('member_id', 'summary'));
      return {
        run,
        rows: rows.map(({ member_id, summary }) => ({ id: member_id, ...JSON.parse(summary) })),
      };
    });
  },
};

export async function inspectDraft(context, month) {
  const [stored, fresh, obstacles] = await Promise.all([
    storedRows(context.docs, month),
    freshRows(context, month),
    obstaclesToLock(context, month),
  ]);
  return { is_outdated: differences(stored, fresh).isOutdated, obstacles };
}

/** Whether the draft is out of date, and what else is in the way of the lock. */
export const checkPayroll = {
  access: managers,
  input: monthInput,
  ...HEAVY_WORK,
  async handle(context) {
    await closeForgottenSessions(context);
    return inspectDraft(context, context.input.month);
  },
};
