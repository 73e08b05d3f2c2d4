import { object } from 'yup';
import { dateRange } from './common.js';
import { amount, id, line, month, optional, rule } from './fields.js';
import { LARGEST_AMOUNT } from './members.js';

export const exportInput = object({
  ...dateRange(366),
  branch_id: optional(id()),
  after: optional(id()),
});

export const payAdjustmentInput = object({
  id: id(),
  member_id: id(),
  month: month(),
  amount: amount(-LARGEST_AMOUNT, LARGEST_AMOUNT).test(rule('notZero', (value) => value !== 0)),
  reason: line(200),
});
