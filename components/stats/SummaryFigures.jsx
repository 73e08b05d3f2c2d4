import { useIsDesk, useWords } from '../../hooks/common';
import { Figures, Panel } from '../common';

export function SummaryFigures({ summary }) {
  const { t, format } = useWords();
  const length = (key, label) => ({ label: t(label), value: format.duration(summary[key]) });
  const count = (key, label) => ({ label: t(label), value: format.number(summary[key]) });
  return (
    <Panel>
      <Figures
        columns={useIsDesk() ? 6 : 3}
        figures={[
          length('worked', 'stats.worked'),
          length('planned', 'stats.planned'),
          length('overtime', 'common.overtime'),
          count('late_count', 'stats.lateCount'),
          length('late', 'stats.lateTime'),
          count('absent_days', 'stats.absentDays'),
        ]}
      />
    </Panel>
  );
}
