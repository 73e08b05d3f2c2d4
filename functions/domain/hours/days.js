import { groupBy, sumBy } from 'es-toolkit';
import { datesFrom } from '../calendar.js';
import { overlaps } from '../spans.js';
import { occupiedSpan } from './autoClose.js';
import { dayLeaveOn, isHourly, isWhollyCovered } from './leaveCover.js';
import { netMinutes } from './worked.js';

function workFigures(sessions) {
  return {
    worked: sumBy(sessions, (session) => session.worked_minutes),
    late: sumBy(sessions, (session) => session.late_minutes),
    late_count: sessions.filter((session) => session.late_minutes > 0).length,
    overtime: sumBy(sessions, (session) => session.overtime_minutes),
  };
}

function isUnattended(shiftsOfDate, occupied, leave) {
  return (
    shiftsOfDate.some((shift) => !isWhollyCovered(shift, leave)) &&
    !shiftsOfDate.some((shift) => occupied.some((span) => overlaps(span, shift)))
  );
}

function leaveFigures(date, leave) {
  const counted = leave.flatMap(({ paid, days }) =>
    days.filter((day) => day.date === date).map((day) => ({ ...day, paid })),
  );
  const allDay = dayLeaveOn(date, leave);
  return {
    expected: Math.max(0, ...counted.map((day) => day.expected)),
    paid: sumBy(counted, (day) => (day.paid ? day.taken : 0)),
    unpaid: sumBy(counted, (day) => (day.paid ? 0 : day.taken)),
    unpaid_day: allDay?.paid === false,
  };
}

const datesOfLeave = (entry) =>
  isHourly(entry) ? entry.days.map((day) => day.date) : datesFrom(entry.from, entry.to);

/**
 * Figures by date, in minutes. A date has `worked`, `late` and `overtime` if it has a work period,
 * `planned` if it has shifts, `absent_from` if nobody has come to them, and `leave` if it has any.
 */
export function dayFigures({ shifts, sessions, leave }) {
  const days = {};
  const note = (date, figures) => Object.assign((days[date] ??= {}), figures);
  const byDate = (records) => Object.entries(groupBy(records, (record) => record.date));
  const occupied = sessions.map((session) => occupiedSpan(session, shifts));

  for (const [date, ofDate] of byDate(sessions)) note(date, workFigures(ofDate));
  for (const [date, ofDate] of byDate(shifts)) {
    if (!days[date] && isUnattended(ofDate, occupied, leave)) {
      note(date, { absent_from: ofDate.at(-1).end });
    }
    note(date, { planned: sumBy(ofDate, netMinutes) });
  }
  for (const date of leave.flatMap(datesOfLeave)) note(date, { leave: leaveFigures(date, leave) });
  return days;
}

/** Absence is read off the records and the clock, so nothing has to count it up or take it back. */
export const isAbsent = (day, now) => day?.absent_from <= now;
