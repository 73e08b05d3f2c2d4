import { object } from 'yup';
import { decision, reason } from './common.js';
import { choice, clock, date, id, list, optional } from './fields.js';

const times = { in_date: date(), in_time: clock(), out_date: date(), out_time: optional(clock()) };

export const sessionInput = object({
  id: id(),
  member_id: id(),
  branch_id: id(),
  ...times,
  reason: reason(),
});

export const voidInput = object({ id: id(), reason: reason() });

export const markInput = object({
  id: id(),
  member_id: id(),
  action: choice(['check_in', 'check_out']),
  branch_id: id(),
  reason: reason(),
});

export const correctionInput = object({
  id: id(),
  session_id: optional(id()),
  branch_id: id(),
  ...times,
  reason: reason(),
});

export const questionInput = object({ id: id(), date: date(), reason: reason() });

export const forgottenInput = object({ id: id(), session_id: id(), reason: reason() });

export const correctionDecisionInput = object(decision());

export const MOST_ACCEPTED = 200;

export const acceptanceInput = object({ ids: list(id(), MOST_ACCEPTED).min(1) });
