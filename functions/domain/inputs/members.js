import { object } from 'yup';
import { USUAL_WEEK } from '../members.js';
import { reason, weekdays } from './common.js';
import {
  amount,
  choice,
  date,
  email,
  flag,
  id,
  line,
  list,
  optional,
  rule,
  wholeNumber,
} from './fields.js';

export const ROLES = ['staff', 'manager'];

export const LARGEST_AMOUNT = 1_000_000_000;

const payInput = object({
  from: date(),
  hourly_rate: amount(0, LARGEST_AMOUNT),
  base_salary: optional(amount(0.01, LARGEST_AMOUNT)),
});

const usualWeekInput = object({
  weekdays: weekdays().default(USUAL_WEEK.weekdays),
  minutes: wholeNumber(1, 1440).default(USUAL_WEEK.minutes),
});

const hasOnePerDate = (pay) => new Set(pay.map((entry) => entry?.from)).size === pay.length;

export const memberInput = object({
  // Shorter than other ids, since those of the member's shifts start with it.
  id: id().max(64),
  name: line(100),
  email: email(),
  role: choice(ROLES),
  branch_id: optional(id()),
  device_lock: flag(),
  joined: date(),
  left: optional(date()).test(rule('leftBeforeJoining', (left, { joined }) => left >= joined)),
  usual_week: usualWeekInput,
  reason: optional(reason()),
  pay: list(payInput, 200).min(1).test(rule('onePayPerDate', hasOnePerDate)),
});

export const leavingInput = object({ id: id(), left: date() });

export const rejoiningInput = object({ id: id(), joined: date() });
