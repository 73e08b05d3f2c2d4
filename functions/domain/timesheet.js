// A timesheet is one member's month: { shifts, sessions, leave } and the `days` figured from them.
// A work period that crosses a month's edge stands whole in both months, so each is right alone.
import { flatMap, groupBy, memoize, pickBy, sortBy, uniq, uniqBy } from 'es-toolkit';
import { firstOfMonth, lastOfMonth, monthOf, monthsFrom, plusDays } from './calendar.js';
import { closeForgotten, occupiedSpan } from './hours/autoClose.js';
import { dayFigures } from './hours/days.js';
import { lateMinutes } from './hours/late.js';
import { workPeriods } from './hours/periods.js';
import { workedShares } from './hours/worked.js';
import { withFields } from './records.js';
import { reviewMarker } from './review.js';
import { isOpen, overlaps } from './spans.js';

export const EMPTY_TIMESHEET = { shifts: [], sessions: [], leave: [], days: {} };

const inTimeOrder = ({ shifts, sessions, leave }) => ({
  shifts: sortBy(shifts, ['start']),
  sessions: sortBy(sessions, ['check_in', (session) => session.check_out ?? Infinity]),
  leave: sortBy(leave, ['start']),
});

/** The records of several months, each once. */
export function mergeRecords(timesheets) {
  const gather = (kind) =>
    uniqBy(
      flatMap(timesheets, (timesheet) => timesheet[kind]),
      (record) => record.id,
    );
  return inTimeOrder({
    shifts: gather('shifts'),
    sessions: gather('sessions'),
    leave: gather('leave'),
  });
}

function withFigures(period, records) {
  const shares = workedShares(period);
  const sessions = period.sessions.map((session, index) =>
    withFields(session, {
      date: period.date,
      late_minutes: lateMinutes(session, records),
      ...shares[index],
    }),
  );
  return { ...period, sessions };
}

const sessionsOf = (periods) => flatMap(periods, (period) => period.sessions);

/** Works out every figure from one member's records. */
export function calculate(unordered, timezone) {
  const records = inTimeOrder(unordered);
  const figured = workPeriods(records, timezone).map((period) => withFigures(period, records));
  const mark = reviewMarker(sessionsOf(figured));
  const periods = figured.map((period) => ({ ...period, sessions: period.sessions.map(mark) }));
  const marked = { ...records, sessions: sessionsOf(periods) };
  return { ...marked, periods, days: dayFigures(marked) };
}

/** The figures as they stand at `now`, whether or not the auto-close job has come by. */
export const standingAt = (now, timesheets, timezone) =>
  calculate(closeForgotten(mergeRecords(timesheets), now), timezone);

/** Only what is dated in the month, without its neighbours' records. */
export function withinMonth({ shifts, sessions, days }, month) {
  const isInside = (record) => monthOf(record.date) === month;
  return {
    shifts: shifts.filter(isInside),
    sessions: sessions.filter(isInside),
    days: pickBy(days, (_, date) => isInside({ date })),
  };
}

/** The next month holds the shifts of a month's last day too, since they can run into it. */
export const monthsHolding = memoize((date) => monthsFrom(date, plusDays(date, 1)));

/** The records of one date's periods, with the shifts that an open session may still run into. */
function bundleOf(periods, allShifts) {
  const sessions = sessionsOf(periods);
  const open = sessions.find(isOpen);
  const reach = open && occupiedSpan(open, allShifts);
  const shifts = [
    ...flatMap(periods, (period) => period.shifts),
    ...allShifts.filter((shift) => open && overlaps(reach, shift)),
  ];
  const months = uniq([periods[0], ...shifts].map(({ date }) => monthOf(date)));
  return { shifts, sessions, months };
}

/** Deals calculated records out to the timesheets that need them, by month. */
export function splitByMonth({ shifts, leave, periods, days }) {
  const byDate = Object.values(groupBy(periods, ({ date }) => date));
  const bundles = byDate.map((ofDate) => bundleOf(ofDate, shifts));
  // Leave after midnight bears on the night shift of the date before.
  const leaveReach = leave.map((entry) => ({ entry, from: plusDays(entry.from, -1) }));

  const timesheetOf = (month) => {
    const kept = bundles.filter((bundle) => bundle.months.includes(month));
    const joined = new Set(flatMap(kept, (bundle) => bundle.shifts));
    const keptShifts = shifts.filter(
      (shift) => monthsHolding(shift.date).includes(month) || joined.has(shift),
    );
    const dates = [firstOfMonth(month), lastOfMonth(month), ...keptShifts.map(({ date }) => date)];
    dates.sort();
    return {
      shifts: keptShifts,
      sessions: flatMap(kept, (bundle) => bundle.sessions),
      leave: leaveReach
        .filter(({ entry, from }) => from <= dates.at(-1) && dates[0] <= entry.to)
        .map(({ entry }) => entry),
      days: pickBy(days, (_, date) => monthOf(date) === month),
    };
  };

  const months = uniq([
    ...flatMap(shifts, (shift) => monthsHolding(shift.date)),
    ...flatMap(bundles, (bundle) => bundle.months),
    ...flatMap(leaveReach, ({ entry, from }) => monthsFrom(from, entry.to)),
  ]);
  return Object.fromEntries(months.map((month) => [month, timesheetOf(month)]));
}
