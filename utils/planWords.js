import { isHourly } from '@tallydoor/functions/domain/hours/leaveCover';

export const shiftName = (shift, { t }) => shift.name ?? t(`shifts.types.${shift.type}`);

export const breakWords = ({ break_minutes: minutes, break_mode: mode }, { t, format }) =>
  minutes > 0 && t(`shifts.breaks.${mode}`, { length: format.duration(minutes) });

export const leaveWhen = (leave, { format }) =>
  isHourly(leave)
    ? `${format.date(leave.from)}, ${format.span(leave)}`
    : format.dates(leave.from, leave.to);

export const timesWords = ({ check_in: start, check_out: end }, { format }) =>
  `${format.clock(start)}–${end === null ? '…' : format.clock(end)}`;

/** What a timesheet has planned for a date. */
export const planOn = ({ shifts, leave }, date) => ({
  shifts: shifts.filter((shift) => shift.date === date),
  leave: leave.filter(({ from, to }) => from <= date && date <= to),
});
