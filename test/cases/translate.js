// Translates a case into the product's records, and the product's figures into a case's result.
import { inDateOrder } from '@tallydoor/functions/domain/employment.js';
import { countedDays, leaveDays, leavePeriod } from '@tallydoor/functions/domain/leave.js';
import { newMember } from '@tallydoor/functions/domain/members.js';
import { payStatement } from '@tallydoor/functions/domain/pay/statement.js';
import { newSession } from '@tallydoor/functions/domain/sessions.js';
import { shiftOn } from '@tallydoor/functions/domain/shifts.js';
import { standingAt, withinMonth } from '@tallydoor/functions/domain/timesheet.js';
import { mapValues, pick, pickBy } from 'es-toolkit';

function recordsOf(
  { company, shifts: patterns = [], sessions = [], leave = [], holidays = [] },
  member,
) {
  const shifts = patterns.map((pattern, id) => ({
    id,
    ...shiftOn(
      pattern.date,
      { break_minutes: 0, break_mode: 'scanned', ...pattern },
      company.timezone,
    ),
  }));
  return {
    shifts,
    sessions: sessions.map((session, id) => ({
      ...newSession({ id, time: Date.parse(session.in), company }),
      check_out: session.out ? Date.parse(session.out) : null,
    })),
    leave: leave.map((request, id) => {
      const period = leavePeriod(request, company.timezone);
      const days = countedDays(leaveDays(period, { member, shifts, holidays }));
      return { id, paid: request.paid, ...period, days };
    }),
  };
}

export function resultOf(given) {
  const { company, month } = given;
  const now = Date.parse(given.now);
  const member = newMember({ ...given.member, pay: inDateOrder(given.member.pay) });
  const figures = standingAt(now, [recordsOf(given, member)], company.timezone);
  const { days, sessions } = withinMonth(figures, month);
  const { totals } = payStatement({ company, member, month, now, days: figures.days });
  const worked = pickBy(days, (day) => 'worked' in day);
  return {
    days: mapValues(worked, (day) => pick(day, ['worked', 'late', 'overtime'])),
    auto_closed: sessions.filter((session) => session.auto_closed).length,
    ...pick(totals, [
      'absent_days',
      'regular_minutes',
      'overtime_minutes',
      'paid_leave_minutes',
      'gross',
    ]),
  };
}
