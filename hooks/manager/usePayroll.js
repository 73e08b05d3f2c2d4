import { payrollCsv } from '@tallydoor/functions/domain/csv';
import { useMemo } from 'react';
import { shareFile } from '../../services/files.service';
import { combineLive } from '../../utils/live';
import { byName } from '../../utils/search';
import {
  PATIENTLY,
  useAction,
  useCall,
  useMonth,
  useReply,
  useRetryOnReturn,
  useWords,
} from '../common';
import { usePeopleFilter } from './usePeople';

function useRunActions(month, refresh) {
  const { t, format } = useWords();
  const call = useCall();
  const send = (callable) => () => call(callable, { month }, PATIENTLY).finally(refresh);
  const { done, ...question } = t('pay.lock', {
    returnObjects: true,
    month: format.date(month, 'month'),
  });
  return {
    calculate: useAction(send('calculatePayroll')),
    lock: useAction(send('lockPayroll'), { question, done }),
  };
}

/** Opens on last month, which is the one to close. */
export function usePayroll() {
  const { format } = useWords();
  const pager = useMonth(1);
  const { month } = pager;
  const payroll = useReply('getPayroll', { month });
  const run = payroll.data?.run;
  // The rows show at once. Checking them against the records takes longer.
  const check = useReply(
    'checkPayroll',
    run?.status === 'draft' && { month, attempt: run.attempt },
  );
  useRetryOnReturn(payroll);
  useRetryOnReturn(check);

  const sorted = useMemo(() => payroll.data && byName(payroll.data.rows), [payroll.data]);
  const filter = usePeopleFilter({ ...payroll, data: sorted });
  const rows = filter.people.data ?? [];
  const share = useAction(() =>
    shareFile({
      name: `payroll-${month}.csv`,
      mime: 'text/csv',
      text: payrollCsv(run, rows, format.branch),
    }),
  );
  return {
    pager,
    run,
    check,
    filter,
    rows,
    share,
    ...useRunActions(month, combineLive({ payroll, check }).retry),
  };
}
