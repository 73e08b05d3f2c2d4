import { Row } from '../../components/common';
import { ListScreen } from '../../components/layout';
import { useGo, useWords } from '../../hooks/common';
import { useBranches } from '../../hooks/manager/useBranches';

export function Branches() {
  const { t, format } = useWords();
  const go = useGo();
  const add = { icon: 'add', label: t('branches.add'), onPress: () => go.to('BranchEdit') };
  return (
    <ListScreen
      live={useBranches()}
      action={add}
      empty={{ icon: 'storefront', ...t('branches.empty', { returnObjects: true }) }}
      renderRow={({ id, name, lat, radius_m: radius }) => (
        <Row
          icon="storefront"
          title={name}
          detail={
            lat === null
              ? t('branches.noPosition')
              : t('branches.within', { radius: format.number(radius) })
          }
          onPress={() => go.to('BranchEdit', { id })}
        />
      )}
    />
  );
}
