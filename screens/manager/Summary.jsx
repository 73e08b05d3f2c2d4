import { MonthPager, Row } from '../../components/common';
import { PeopleFilter } from '../../components/fields';
import { PeopleTableScreen } from '../../components/layout';
import { SummaryFigures } from '../../components/stats/SummaryFigures';
import { useGo, useWords } from '../../hooks/common';
import { useSummary } from '../../hooks/manager/useSummary';
import { absencePill, latePill, overtimePill } from '../../utils/sessionPills';
import { BRANCH_COLUMN, figureColumn } from '../../utils/tableColumns';

const COLUMNS = [
  BRANCH_COLUMN,
  figureColumn('stats.planned', 'planned', 'duration'),
  figureColumn('stats.worked', 'worked', 'duration'),
  figureColumn('common.overtime', 'overtime', 'duration'),
  figureColumn('stats.lateCount', 'late_count', 'number'),
  figureColumn('stats.lateTime', 'late', 'duration'),
  figureColumn('stats.absentDays', 'absent_days', 'number'),
];

export function Summary() {
  const words = useWords();
  const go = useGo();
  const { pager, filter, totals } = useSummary();
  const linkOf = ({ id }) => ['MemberStats', { member: id, month: pager.month }];
  return (
    <PeopleTableScreen
      live={filter.people}
      columns={COLUMNS}
      linkOf={linkOf}
      controls={
        <>
          <MonthPager {...pager} />
          <PeopleFilter filter={filter} />
          {totals && <SummaryFigures summary={totals} />}
        </>
      }
      renderRow={(row) => (
        <Row
          person={row.name}
          title={row.name}
          pills={[
            overtimePill(row.overtime, words),
            latePill(row.late, words),
            absencePill(row.absent_days, words),
          ]}
          value={words.format.duration(row.worked)}
          onPress={() => go.to(...linkOf(row))}
        />
      )}
    />
  );
}
