import { dotted } from './formats';
import { leaveWhen, timesWords } from './planWords';

const each = (items, describe) => items.map(describe).join('; ');

// How each field that the audit trail records reads.
const DESCRIBERS = {
  session: (session, words) =>
    dotted(
      `${words.format.date(session.date)}, ${timesWords(session, words)}`,
      words.format.branch(session.branch_id),
    ),
  leave: (leave, words) => dotted(leave.type_name, leaveWhen(leave, words)),
  allowance: ({ type_name: type, year, days }, { t, format }) =>
    dotted(type, year, days === null ? t('audit.usualAllowance') : format.days(days)),
  pay: (pay, { t, format }) =>
    each(pay, ({ from, hourly_rate: rate, base_salary: salary }) =>
      t(salary ? 'audit.salaryFrom' : 'audit.rateFrom', {
        date: format.date(from, 'full'),
        rate: format.money(rate),
        salary: format.money(salary),
      }),
    ),
  role: (role, { t }) => t(`staff.roles.${role}`),
  spells: (spells, { format }) =>
    each(
      spells,
      ({ joined, left }) =>
        `${format.date(joined, 'full')} – ${left ? format.date(left, 'full') : '…'}`,
    ),
  usual_week: ({ weekdays, minutes }, { format }) =>
    dotted(weekdays.map((day) => format.weekday(day)).join(' '), format.duration(minutes)),
  email: (email) => email,
  bound_device_name: (name) => name,
  month: (month, { format }) => format.date(month, 'month'),
  amount: (amount, { format }) => format.money(amount),
  settings: (settings, { t }) =>
    each(
      Object.entries(settings),
      ([key, value]) => `${t(`company.fields.${key}`)}: ${value ?? '–'}`,
    ),
};

/** One side, `before` or `after`, of an entry in the audit trail. */
export const auditWords = (side, words) =>
  dotted(
    ...Object.entries(DESCRIBERS).map(
      ([field, describe]) => side?.[field] && describe(side[field], words),
    ),
  );
