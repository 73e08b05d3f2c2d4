import currencies from 'currency-codes';
import { object } from 'yup';
import { isTimeZone } from '../time.js';
import { language } from './accounts.js';
import {
  amount,
  choice,
  id,
  line,
  optional,
  optionalPosition,
  rule,
  wholeNumber,
} from './fields.js';

const company = {
  name: line(100),
  timezone: line(64).test(rule('invalid', isTimeZone)),
  currency: choice(currencies.codes()),
  grace_minutes: wholeNumber(0, 240),
};

export const newCompanyInput = object({
  ...company,
  grace_minutes: company.grace_minutes.default(10),
  manager_name: line(100),
  language,
});

export const companySettingsInput = object({
  ...company,
  overtime_multiplier: amount(1, 10),
  weekly_overtime_hours: optional(amount(1, 168)),
  review_overtime_minutes: wholeNumber(0, 1440),
});

export const branchInput = object({
  id: id(),
  name: line(100),
  ...optionalPosition(),
  radius_m: wholeNumber(10, 100_000).default(200),
});
