import { object } from 'yup';
import { daysBetween, isDate } from '../calendar.js';
import { date, id, month, rule } from './fields.js';

export const noInput = object({});

export const idInput = object({ id: id() });

export const monthInput = object({ month: month() });

const sinceFrom =
  (holds) =>
  (to, { from }) =>
    !isDate(from) || !isDate(to) || holds(daysBetween(from, to));

export const dateRange = (max) => ({
  from: date(),
  to: date()
    .test(
      rule(
        'endBeforeStart',
        sinceFrom((days) => days >= 0),
      ),
    )
    .test(
      rule(
        'rangeTooLong',
        sinceFrom((days) => days < max),
        { max },
      ),
    ),
});
