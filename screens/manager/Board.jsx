import { isEqual } from 'es-toolkit';
import { memo } from 'react';
import { StatusCounts } from '../../components/board/StatusCounts';
import { Pills, Row } from '../../components/common';
import { PeopleFilter } from '../../components/fields';
import { PeopleTableScreen } from '../../components/layout';
import { useGo, useWords } from '../../hooks/common';
import { useBoard } from '../../hooks/manager/useBoard';
import { dotted } from '../../utils/formats';
import { latePill } from '../../utils/sessionPills';
import { statusPill } from '../../utils/statusLooks';

const linkOf = ({ id }) => ['Person', { id }];

const COLUMNS = [
  {
    title: 'common.status',
    grow: 2,
    cell: (row, words) => (
      <Pills pills={[statusPill(words.t, row.status), latePill(row.open?.late, words)]} />
    ),
  },
  { title: 'common.branch', cell: (row, { format }) => format.branch(row.branch_id) },
  { title: 'screens.ShiftEdit', cell: ({ shift }, { format }) => shift && format.span(shift) },
  {
    title: 'scan.check_in',
    isFigure: true,
    cell: ({ open }, { format }) => open && format.clock(open.check_in),
  },
];

const BoardRow = memo(function BoardRow({ row }) {
  const words = useWords();
  const { t, format } = words;
  const go = useGo();
  const { name, status, shift, open } = row;
  const time = open
    ? t('common.since', { time: format.clock(open.check_in) })
    : shift && format.span(shift);
  return (
    <Row
      person={name}
      title={name}
      detail={dotted(format.branch(row.branch_id), time)}
      pills={[latePill(open?.late, words)]}
      status={statusPill(t, status)}
      onPress={() => go.to(...linkOf(row))}
    />
  );
}, isEqual);

export function Board() {
  const { filter, counts, status, rows } = useBoard();
  return (
    <PeopleTableScreen
      live={rows}
      columns={COLUMNS}
      linkOf={linkOf}
      renderRow={(row) => <BoardRow row={row} />}
      controls={
        <>
          <StatusCounts counts={counts} {...status} />
          <PeopleFilter filter={filter} />
        </>
      }
    />
  );
}
