import { datesBearingOn } from '@tallydoor/functions/domain/pay/paidDates';
import { payStatement } from '@tallydoor/functions/domain/pay/statement';
import { combineLive, mapLive } from '../../utils/live';
import { useLive, useMembership, useMonth, useNow, useSubject, useTimesheet } from '../common';

const NOTHING_PAID = { totals: { gross: '0.00' }, lines: [] };

/** A locked month's statement is its stored row. Any other is worked out here, by the same rules. */
export function usePay() {
  const { company, sources } = useMembership();
  const now = useNow();
  const subject = useSubject();
  const pager = useMonth();
  const { month } = pager;
  const isLocked = company.locked_months.includes(month);

  const row = useLive(isLocked && sources.payrollRow(subject.id, month));
  const records = combineLive({
    member: subject.member,
    timesheet: useTimesheet(subject.id, datesBearingOn(month)[0], month),
    adjustments: useLive(sources.payAdjustments(subject.id, month)),
  });
  const live = isLocked
    ? mapLive(row, (stored) =>
        stored
          ? {
              totals: JSON.parse(stored.summary),
              lines: JSON.parse(stored.lines),
              currency: stored.currency,
            }
          : NOTHING_PAID,
      )
    : mapLive(
        records,
        ({ timesheet: { days }, ...given }) =>
          given.member && payStatement({ company, month, now, days, ...given }),
      );
  return { live, pager, subject, isLocked };
}
