import { object } from 'yup';
import { LIST_FIELDS } from '../staffList/columns.js';
import { language } from './accounts.js';
import { weekdays } from './common.js';
import { amount, choice, date, decimal, email, flag, id, line, list, optional } from './fields.js';
import { base64 } from './files.js';
import { LARGEST_AMOUNT, ROLES } from './members.js';

export const MOST_COLUMNS = 200;
export const ROWS_PER_IMPORT = 200;
export const INVITATIONS_PER_CALL = 20;

export const listFileInput = object({
  data: base64(),
  language,
  fields: optional(list(optional(choice(LIST_FIELDS)), MOST_COLUMNS)),
});

/** Null stands for a cell that is empty or absent, and leaves a known member's value alone. */
export const listRowInput = object({
  name: line(100),
  email: email(),
  role: optional(choice(ROLES)),
  branch: optional(line(100)),
  hourly_rate: optional(amount(0, LARGEST_AMOUNT)),
  base_salary: optional(amount(0, LARGEST_AMOUNT)),
  joined: optional(date()),
  leave_left: optional(amount(-366, 1000)),
  weekdays: optional(weekdays()),
  day_hours: optional(decimal(0.25, 24)),
});

export const importInput = object({
  rows: list(
    listRowInput.omit(['branch']).shape({ branch_id: optional(id()) }),
    ROWS_PER_IMPORT,
  ).min(1),
  pay_from: optional(date()),
});

export const invitationsInput = object({ member_ids: list(id(), INVITATIONS_PER_CALL).min(1) });

/** What a manager is asked before an import. */
export const importChoicesInput = (changesPay) =>
  object({ add_branches: flag(), pay_from: changesPay ? date() : optional(date()) });
