import { MonthPager, Pill, Row } from '../../components/common';
import { PeopleFilter } from '../../components/fields';
import { PeopleTableScreen } from '../../components/layout';
import { RunPanel } from '../../components/pay/RunPanel';
import { useGo, useWords } from '../../hooks/common';
import { usePayroll } from '../../hooks/manager/usePayroll';
import { dotted } from '../../utils/formats';
import { absencePill, overtimePill } from '../../utils/sessionPills';
import { BRANCH_COLUMN, figureColumn } from '../../utils/tableColumns';

const ratePill = (row, { t }) =>
  row.lacks_rate && { tone: 'warning', icon: 'warning', label: t('pay.noRate') };

const moneyColumn = (title, field, currency) => ({
  title,
  isFigure: true,
  cell: (row, { format }) => format.money(row[field], currency),
});

const columnsIn = (currency) => [
  {
    ...BRANCH_COLUMN,
    cell: (row, words) =>
      row.lacks_rate ? <Pill {...ratePill(row, words)} /> : BRANCH_COLUMN.cell(row, words),
  },
  figureColumn('pay.lines.regular', 'regular_minutes', 'duration'),
  figureColumn('common.overtime', 'overtime_minutes', 'duration'),
  figureColumn('pay.lines.paid_leave', 'paid_leave_minutes', 'duration'),
  figureColumn('stats.absentDays', 'absent_days', 'number'),
  moneyColumn('pay.adjustments', 'adjustments', currency),
  moneyColumn('pay.gross', 'gross', currency),
];

export function Payroll() {
  const words = useWords();
  const { t, format } = words;
  const go = useGo();
  const payroll = usePayroll();
  const { pager, run, filter, calculate } = payroll;
  const isCalculated = run && run.status !== 'calculating';
  const linkOf = ({ id }) => ['MemberPay', { member: id, month: pager.month }];
  const invitation = {
    icon: 'calculator',
    ...t(run ? 'pay.cutOff' : 'pay.notCalculated', { returnObjects: true }),
    action: { kind: 'filled', label: t('pay.calculate'), ...calculate },
  };

  return (
    <PeopleTableScreen
      live={filter.people}
      columns={columnsIn(run?.currency)}
      linkOf={linkOf}
      empty={isCalculated ? undefined : invitation}
      controls={
        <>
          <MonthPager {...pager} />
          {isCalculated && <RunPanel payroll={payroll} />}
          {isCalculated && <PeopleFilter filter={filter} />}
        </>
      }
      renderRow={(row) => (
        <Row
          title={row.name}
          detail={dotted(format.branch(row.branch_id), format.duration(row.regular_minutes))}
          pills={[
            overtimePill(row.overtime_minutes, words),
            absencePill(row.absent_days, words),
            ratePill(row, words),
          ]}
          value={format.money(row.gross, run.currency)}
          onPress={() => go.to(...linkOf(row))}
        />
      )}
    />
  );
}
