// Each of these answers with `results`: { member_id, count, skipped, on_leave } for every member.
import { partition } from 'es-toolkit';
import { managers } from '../core/access.js';
import { readAll } from '../core/documents.js';
import { HEAVY_WORK } from '../core/heavyWork.js';
import {
  datesFrom,
  daysBetween,
  mondayOf,
  plusDays,
  weekdayOf,
  weekOf,
} from '../domain/calendar.js';
import { assignInput, clearInput, copyWeekInput } from '../domain/inputs/shifts.js';
import { refuse } from '../domain/refusal.js';
import { fitShifts, isHitByLeave, patternOf, shiftFor, shiftOn } from '../domain/shifts.js';
import { changeMany } from '../timesheets/changeMany.js';
import { changeTimesheet } from '../timesheets/changeTimesheet.js';
import { reachOfShiftsOn } from '../timesheets/monthsToRead.js';
import { notifyOfShifts } from './shiftNotices.js';

/** `plan(records, member)` gives the member's new `shifts`, those `changed`, and their result. */
async function changeRota(context, { dates, change }, plan) {
  const { member_ids: memberIds, preview } = context.input;
  const reach = reachOfShiftsOn(dates, context.now);
  const scope = { memberIds, preview, reach, recordsEach: dates.length };
  const results = await changeMany(context, scope, async (txn, member) => {
    let planned;
    await changeTimesheet(txn, context, { memberId: member.id, ...reach }, (records) => {
      planned = plan(records, member);
      return { ...records, shifts: planned.shifts };
    });
    notifyOfShifts(txn, context, member, change, planned.changed);
    return { member_id: member.id, skipped: [], on_leave: [], ...planned.result };
  });
  return { results };
}

const addShifts = (context, dates, wantedFor) =>
  changeRota(context, { dates, change: 'Added' }, (records, member) => {
    const wanted = wantedFor(records).map((shift) =>
      shiftFor(member, shift, context.input.request_id),
    );
    const { fitting, added, skipped } = fitShifts(wanted, member, records.shifts);
    const onLeave = fitting.filter((shift) => isHitByLeave(shift, records.leave));
    return {
      shifts: [...records.shifts, ...added],
      changed: added,
      result: { count: fitting.length, skipped, on_leave: onLeave.map(({ date }) => date) },
    };
  });

export const assignShifts = {
  access: managers,
  input: assignInput,
  ...HEAVY_WORK,
  async handle(context) {
    const { company, db, docs } = context;
    const { template_id, branch_id, from, to, weekdays } = context.input;
    const refs = [docs.templates.doc(template_id), branch_id && docs.branches.doc(branch_id)];
    const [template, branch] = await readAll(db, ...refs.filter(Boolean));
    if (!template) refuse('not-found', { field: 'template_id' });
    if (branch === null || branch?.closed) refuse('branch-unknown', { field: 'branch_id' });

    const dates = datesFrom(from, to).filter((date) => weekdays.includes(weekdayOf(date)));
    const pattern = { ...template, template_id, branch_id };
    const shifts = dates.map((date) => shiftOn(date, pattern, company.timezone));
    return addShifts(context, dates, () => shifts);
  },
};

/** Copies clock times, so a copy across a change of the clocks starts at the same hour. */
export const copyWeek = {
  access: managers,
  input: copyWeekInput,
  ...HEAVY_WORK,
  handle(context) {
    const { from, to } = context.input;
    const { timezone } = context.company;
    const source = weekOf(from);
    const distance = daysBetween(mondayOf(from), mondayOf(to));
    if (distance === 0) refuse('same-week', { field: 'to' });

    return addShifts(context, [...source, ...weekOf(to)], ({ shifts }) =>
      shifts
        .filter((shift) => source.includes(shift.date))
        .map((shift) =>
          shiftOn(plusDays(shift.date, distance), patternOf(shift, timezone), timezone),
        ),
    );
  },
};

export const clearShifts = {
  access: managers,
  input: clearInput,
  ...HEAVY_WORK,
  handle(context) {
    const dates = datesFrom(context.input.from, context.input.to);
    return changeRota(context, { dates, change: 'Removed' }, (records) => {
      const [changed, shifts] = partition(records.shifts, ({ date }) => dates.includes(date));
      return { shifts, changed, result: { count: changed.length } };
    });
  },
};
