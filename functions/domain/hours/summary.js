import { sumBy } from 'es-toolkit';
import { isAbsent } from './days.js';

/** The totals of some days' figures. Lengths are in minutes. */
export function summarise(days, now) {
  const all = Object.values(days);
  const total = (figure) => sumBy(all, (day) => day[figure] ?? 0);
  return {
    worked: total('worked'),
    planned: total('planned'),
    overtime: total('overtime'),
    late: total('late'),
    late_count: total('late_count'),
    absent_days: all.filter((day) => isAbsent(day, now)).length,
  };
}
