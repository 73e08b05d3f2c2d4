import { withinMonth } from '@tallydoor/functions/domain/timesheet';
import { combineLive, mapLive } from '../../utils/live';
import { useMonth, useSubject, useTimesheet } from '../common';

export function useMonthSheet() {
  const pager = useMonth();
  const subject = useSubject();
  const parts = combineLive({
    member: subject.member,
    timesheet: useTimesheet(subject.id, pager.month),
  });
  const live = mapLive(parts, ({ member, timesheet }) => ({
    member,
    ...withinMonth(timesheet, pager.month),
  }));
  return { live, pager, subject };
}
