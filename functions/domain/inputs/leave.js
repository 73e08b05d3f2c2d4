import { mapValues } from 'es-toolkit';
import { mixed, object } from 'yup';
import { MIDNIGHT } from '../leave.js';
import { dateRange, decision, reason } from './common.js';
import {
  amount,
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
import { attachmentIds } from './files.js';

const LONGEST_LEAVE = 366;

const onlyFor = (unit, fields) =>
  mapValues(fields, (field) =>
    field.when('unit', { is: unit, otherwise: () => mixed().nullable().strip() }),
  );

const isAfterStart = (end, { start }) => end > start || (end === MIDNIGHT && start !== MIDNIGHT);

const ticks = list(object({ date: date(), counted: flag() }), LONGEST_LEAVE);

export const leavePeriodInput = object({
  unit: choice(['day', 'hour']),
  ...onlyFor('day', dateRange(LONGEST_LEAVE)),
  ...onlyFor('hour', {
    date: date(),
    start: clock(),
    end: clock().test(rule('sameDayEnd', isAfterStart)),
  }),
});

export const leaveRequestInput = leavePeriodInput.shape({
  id: id(),
  type_id: id(),
  reason: optional(reason()),
  ticks: ticks.default([]),
  attachment_ids: attachmentIds(),
  // Counts only in a manager's entry.
  allow_overdraft: flag(),
});

export const enteredLeaveInput = leaveRequestInput.shape({
  member_id: id(),
});

export const leaveDecisionInput = object({
  ...decision(),
  ticks: optional(ticks),
  allow_overdraft: flag(),
});

export const withdrawalInput = object({ id: id(), note: reason() });

export const leavePlanInput = object({ member_id: id(), ...dateRange(LONGEST_LEAVE) });

export const leaveTypeInput = object({
  id: id(),
  name: line(60),
  paid: flag(),
  requires_document: flag(),
  yearly_days: optional(amount(0, 366)),
  retired: flag(),
});

export const holidayInput = object({ date: date(), name: line(100) });

export const allowanceInput = object({
  member_id: id(),
  type_id: id(),
  days: optional(amount(0, 366)),
});

export const balanceAdjustmentInput = object({
  id: id(),
  member_id: id(),
  type_id: id(),
  year: wholeNumber(2000, 2099),
  days: amount(-1000, 1000).test(rule('notZero', (days) => days !== 0)),
  reason: line(200),
});
