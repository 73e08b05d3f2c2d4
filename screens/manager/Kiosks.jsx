import { Row } from '../../components/common';
import { ListScreen } from '../../components/layout';
import { useGo, useWords } from '../../hooks/common';
import { useKiosks } from '../../hooks/manager/useKiosks';
import { dotted } from '../../utils/formats';
import { statusPill } from '../../utils/statusLooks';

export function Kiosks() {
  const { t, format } = useWords();
  const go = useGo();
  const add = { icon: 'add', label: t('kiosk.add'), onPress: () => go.to('KioskEdit') };
  return (
    <ListScreen
      live={useKiosks()}
      action={add}
      empty={{ icon: 'qr-code', ...t('kiosk.empty', { returnObjects: true }) }}
      renderRow={({ id, label, branch_id: branchId, last_seen: seen, status, revoked }) => (
        <Row
          icon="tablet-portrait"
          title={label}
          detail={dotted(
            format.branch(branchId),
            seen && t('kiosk.lastSeen', { when: format.moment(seen) }),
          )}
          status={statusPill(t, status)}
          onPress={revoked ? undefined : () => go.to('KioskEdit', { id })}
        />
      )}
    />
  );
}
