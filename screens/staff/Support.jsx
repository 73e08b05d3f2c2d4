import { Row } from '../../components/common';
import { ListScreen } from '../../components/layout';
import { useGo, useMembership, useWords } from '../../hooks/common';
import { useTickets } from '../../hooks/staff/useTickets';
import { dotted } from '../../utils/formats';
import { statusPill } from '../../utils/statusLooks';

export function Support() {
  const { t, format } = useWords();
  const { isManager } = useMembership();
  const go = useGo();
  return (
    <ListScreen
      live={useTickets()}
      action={{ icon: 'add', label: t('screens.TicketNew'), onPress: () => go.to('TicketNew') }}
      empty={{ icon: 'help-buoy', ...t('messages.noTickets', { returnObjects: true }) }}
      renderRow={({ id, subject, status, member_name: name, updated_at: at }) => (
        <Row
          icon="help-buoy"
          title={subject}
          detail={dotted(isManager && name, format.moment(at))}
          pills={[statusPill(t, status)]}
          onPress={() => go.to('Ticket', { id })}
        />
      )}
    />
  );
}
