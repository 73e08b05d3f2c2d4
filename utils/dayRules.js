import { isAbsent } from '@tallydoor/functions/domain/hours/days';
import { isOpen, minutesOf, spanOf } from '@tallydoor/functions/domain/spans';
import { mapValues, sumBy } from 'es-toolkit';

/** How a day's figures follow from its scans and shifts, as plain sentences. */
export function dayRules({ day, sessions, now }, { t, format }) {
  const { worked = 0, overtime, late, planned, leave } = day;
  const present = sumBy(sessions, (session) => minutesOf(spanOf(session)));
  const say = (rule, lengths = {}) =>
    t(`history.rules.${rule}`, mapValues(lengths, format.duration));
  const paidLeave = leave && Math.min(leave.paid, Math.max(0, leave.expected - worked));

  return [
    present > 0 && say('present', { present }),
    sessions.some(isOpen) && say('open'),
    sessions.some((session) => session.auto_closed) &&
      say(planned ? 'autoClosed' : 'autoClosedWithoutShift'),
    present > worked && say('break', { deducted: present - worked, worked }),
    worked > 0 && !planned && say('noShift'),
    worked > 0 && planned && (overtime > 0 ? say('overtime', { overtime }) : say('regular')),
    late > 0 &&
      say('late', { late, grace: sessions.find((one) => one.late_minutes > 0).grace_minutes }),
    paidLeave > 0 && say('paidLeave', { paidLeave }),
    (leave?.unpaid > 0 || leave?.unpaid_day) && say('unpaidLeave'),
    isAbsent(day, now) && say('absent'),
  ].filter(Boolean);
}
