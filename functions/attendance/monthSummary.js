import { managers } from '../core/access.js';
import { HEAVY_WORK } from '../core/heavyWork.js';
import { summarise } from '../domain/hours/summary.js';
import { monthInput } from '../domain/inputs/common.js';
import { timesheetsOfMonth } from '../timesheets/timesheetsOfMonth.js';
import { closeForgottenSessions } from './attendanceJobs.js';

export const getMonthSummary = {
  access: managers,
  input: monthInput,
  ...HEAVY_WORK,
  async handle(context) {
    const { docs, input, now } = context;
    await closeForgottenSessions(context);
    const summaries = {};
    for await (const { member_id, days } of timesheetsOfMonth(docs, input.month, 'days')) {
      summaries[member_id] = summarise(days, now);
    }
    return { summaries };
  },
};
