import { object } from 'yup';
import { BREAK_MODES, SHIFT_TYPES, shiftOn } from '../shifts.js';
import { minutesOf } from '../spans.js';
import { dateRange, weekdays } from './common.js';
import {
  choice,
  clock,
  date,
  flag,
  id,
  line,
  list,
  optional,
  rule,
  wholeNumber,
} from './fields.js';

const MOST_MEMBERS = 500;
const MOST_DAYS = 92;

function fitsInShift(breakMinutes, { start, end }) {
  const areTimes = [start, end].every((time) => clock().isValidSync(time));
  return !areTimes || breakMinutes < minutesOf(shiftOn('2024-01-01', { start, end }, 'UTC'));
}

const pattern = {
  type: choice(SHIFT_TYPES),
  start: clock(),
  end: clock(),
  break_minutes: wholeNumber(0, 1440).default(0).test(rule('breakTooLong', fitsInShift)),
  // A form starts with '', which has to become a choice once there is a break.
  break_mode: choice(BREAK_MODES)
    .default('scanned')
    .when('break_minutes', {
      is: 0,
      then: (mode) => mode.transform((given) => given || undefined),
    }),
};

const bulk = { request_id: id(), member_ids: list(id(), MOST_MEMBERS).min(1), preview: flag() };

export const templateInput = object({ id: id(), name: line(60), ...pattern });

export const shiftInput = object({
  request_id: id(),
  replaces: optional(id()),
  member_id: id(),
  date: date(),
  branch_id: optional(id()),
  template_id: optional(id()),
  name: optional(line(60)),
  ...pattern,
});

export const assignInput = object({
  ...bulk,
  ...dateRange(MOST_DAYS),
  template_id: id(),
  weekdays: weekdays().min(1),
  branch_id: optional(id()),
});

export const clearInput = object({ ...bulk, ...dateRange(MOST_DAYS) });

/** Any date stands for its week. */
export const copyWeekInput = object({ ...bulk, from: date(), to: date() });
