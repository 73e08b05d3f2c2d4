import { object } from 'yup';
import { daysBetween, isDate } from '../calendar.js';
import {
  choice,
  date,
  id,
  list,
  month,
  optional,
  paragraphs,
  rule,
  wholeNumber,
} from './fields.js';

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

export const reason = () => paragraphs(1000);

/** A rejection needs a note. */
export const decision = () => ({
  id: id(),
  decision: choice(['approved', 'rejected']),
  note: optional(reason()).test({
    name: 'note',
    message: { key: 'noteNeeded' },
    test: (note, { parent }) => Boolean(note) || parent.decision !== 'rejected',
  }),
});

export const weekdays = () => list(wholeNumber(1, 7), 7);
