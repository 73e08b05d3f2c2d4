// How a timesheet is stored. Each part is JSON text, which Firestore's SDKs move many times
// faster than nested maps, and which a reader can ask for alone.
import { mapValues } from 'es-toolkit';
import { EMPTY_TIMESHEET } from './timesheet.js';

const TIMESHEET_FORMAT = 1;

export const timesheetId = (memberId, month) => `${memberId}_${month}`;

export const packTimesheet = (timesheet) => ({
  format: TIMESHEET_FORMAT,
  ...mapValues(EMPTY_TIMESHEET, (_, part) => JSON.stringify(timesheet[part])),
});

export const unpackTimesheet = (stored) =>
  mapValues(EMPTY_TIMESHEET, (empty, part) => (stored?.[part] ? JSON.parse(stored[part]) : empty));
