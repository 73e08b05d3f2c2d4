import { FieldPath } from 'firebase-admin/firestore';
import { managers } from '../core/access.js';
import { countOf, findAll, readAll, timesheetRef } from '../core/documents.js';
import { HEAVY_WORK } from '../core/heavyWork.js';
import { monthsFrom } from '../domain/calendar.js';
import { csvLines, sessionCells } from '../domain/csv.js';
import { exportInput } from '../domain/inputs/payroll.js';
import { mergeRecords } from '../domain/timesheet.js';
import { unpackTimesheet } from '../domain/timesheetFormat.js';
import { closeForgottenSessions } from './attendanceJobs.js';

const TIMESHEETS_PER_PAGE = 1000;
// At four bytes a character, still half of the 32 MB that a reply may have.
const CHARACTERS_PER_PAGE = 4_000_000;

function linesOf(member, timesheets, { company, input: { from, to, branch_id } }) {
  const isWanted = (session) =>
    from <= session.date && session.date <= to && (!branch_id || session.branch_id === branch_id);
  const sessions = mergeRecords(timesheets.map(unpackTimesheet)).sessions.filter(isWanted);
  return csvLines(sessions.map((session) => sessionCells(member.name, session, company.timezone)));
}

/** One page of an export: each member's CSV lines. Ask again with `after` until it is null. */
export const exportSessions = {
  access: managers,
  input: exportInput,
  ...HEAVY_WORK,
  async handle(context) {
    const { db, docs, input } = context;
    if (!input.after) await closeForgottenSessions(context);
    const months = monthsFrom(input.from, input.to);
    const size = Math.floor(TIMESHEETS_PER_PAGE / months.length);
    const byId = docs.members.orderBy(FieldPath.documentId()).select('name').limit(size);
    const [members, total] = await Promise.all([
      findAll(input.after ? byId.startAfter(input.after) : byId),
      countOf(docs.members),
    ]);
    if (members.length === 0) return { people: [], total, after: null };

    const refs = members.flatMap(({ id }) => months.map((month) => timesheetRef(docs, id, month)));
    const timesheets = await readAll(db, ...refs, { fieldMask: ['sessions'] });
    const people = [];
    let characters = 0;
    for (const member of members) {
      const lines = linesOf(member, timesheets.splice(0, months.length), context);
      people.push({ name: member.name, lines });
      characters += lines.length;
      if (characters > CHARACTERS_PER_PAGE || people.length === size) {
        return { people, total, after: member.id };
      }
    }
    return { people, total, after: null };
  },
};
