import { Pill, Row } from '../../components/common';
import { PeopleFilter } from '../../components/fields';
import { ListScreen } from '../../components/layout';
import { useWords } from '../../hooks/common';
import { useBoard } from '../../hooks/manager/useBoard';
import { statusPill } from '../../utils/statusLooks';

export function Board() {
  const { t } = useWords();
  const { filter, rows } = useBoard();
  return (
    <ListScreen
      isFiltered
      live={rows}
      controls={<PeopleFilter filter={filter} />}
      renderRow={({ name, open }) => (
        <Row
          person={name}
          title={name}
          trailing={<Pill {...statusPill(t, open ? 'working' : 'off')} />}
        />
      )}
    />
  );
}
