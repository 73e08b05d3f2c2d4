import { refuse } from './refusal.js';

/** The one guard of payroll's lock. A month is also shut for the moments that locking it takes. */
export function requireUnlocked(company, months, now) {
  for (const month of months) {
    if (company.locked_months.includes(month)) refuse('month-locked', { month });
    if (company.locking?.month === month && now < company.locking.until) {
      refuse('month-locking', { month });
    }
  }
}
