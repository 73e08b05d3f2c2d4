import { difference, isEqual, pickBy } from 'es-toolkit';
import { timesheetRef } from '../core/documents.js';
import { closeForgotten } from '../domain/hours/autoClose.js';
import { requireUnlocked } from '../domain/locks.js';
import { refuse } from '../domain/refusal.js';
import {
  calculate,
  EMPTY_TIMESHEET,
  mergeRecords,
  splitByMonth,
  withinMonth,
} from '../domain/timesheet.js';
import { packTimesheet, unpackTimesheet } from '../domain/timesheetFormat.js';
import { monthsToRead } from './monthsToRead.js';
import { writeCopies } from './writeCopies.js';
import { writePresence } from './writePresence.js';

// Keeps a month well inside Firestore's 1 MiB a document.
const MOST_SESSIONS = 1000;

/** What `changeTimesheet` will read, for a caller who wants it all in one round trip. */
export const timesheetReads = ({ docs, now }, { memberId, ...reach }) => [
  docs.company,
  docs.presence.doc(memberId),
  ...monthsToRead(reach, now).map((month) => timesheetRef(docs, memberId, month)),
];

const hasWorkOrLeave = ({ sessions, leave }) => sessions.length + leave.length > 0;

function writeMonth(txn, { company, now }, { ref, memberId, month, before }, after) {
  if (isEqual(before, after)) return;
  if (after.sessions.length > MOST_SESSIONS) refuse('too-many-sessions');

  // A month also holds a few of its neighbours' records, which are not its to lock.
  if (!isEqual(withinMonth(before, month), withinMonth(after, month))) {
    requireUnlocked(company, [month], now);
  }
  txn.set(ref, { ...packTimesheet(after), member_id: memberId, month });
}

/**
 * The one way that sessions, shifts and approved leave change. `change(records)` is pure, and gets
 * the member's records near the instants in `around`, with forgotten sessions closed. Its result
 * is recalculated and written with every figure that it touches, and given back.
 */
export async function changeTimesheet(txn, context, target, change) {
  const { docs, now } = context;
  const { memberId } = target;
  const [company, presence] = await txn.read(...timesheetReads(context, target));

  async function applyTo(reach) {
    const months = monthsToRead(reach, now);
    const refs = months.map((month) => timesheetRef(docs, memberId, month));
    const loaded = (await txn.read(...refs)).map((stored, index) => {
      const before = unpackTimesheet(stored);
      return { ref: refs[index], memberId, month: months[index], before };
    });
    const before = mergeRecords(loaded.map((timesheet) => timesheet.before));
    const changed = closeForgotten(change(closeForgotten(before, now)), now);
    const after = calculate(changed, company.timezone);
    const byMonth = splitByMonth(after);

    // A long leave or work period can carry a change into a month that is not loaded yet.
    const beyond = difference(Object.keys(pickBy(byMonth, hasWorkOrLeave)), months);
    if (beyond.length > 0) {
      const earlier = splitByMonth(calculate(before, company.timezone));
      const reached = beyond.filter((month) => !isEqual(earlier[month], byMonth[month]));
      if (reached.length > 0) return applyTo({ months: [...months, ...reached] });
    }

    for (const one of loaded) {
      writeMonth(txn, { company, now }, one, byMonth[one.month] ?? EMPTY_TIMESHEET);
    }
    writeCopies(txn, context, memberId, before, after);
    writePresence(txn, { company, docs, now }, { memberId, presence, months }, after);
    return after;
  }

  const around = presence?.open ? [...target.around, presence.open.check_in] : target.around;
  return applyTo({ ...target, around });
}
