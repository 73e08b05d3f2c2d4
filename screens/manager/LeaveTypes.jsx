import { Row } from '../../components/common';
import { ListScreen } from '../../components/layout';
import { useGo, useNamed, useWords } from '../../hooks/common';
import { dotted } from '../../utils/formats';

export function LeaveTypes() {
  const { t, format } = useWords();
  const go = useGo();
  return (
    <ListScreen
      isFiltered
      live={useNamed('leaveTypes')}
      action={{ icon: 'add', label: t('leave.addType'), onPress: () => go.to('LeaveTypeEdit') }}
      renderRow={(type) => (
        <Row
          icon="pricetag"
          title={type.name}
          detail={dotted(
            t(type.paid ? 'leave.paid' : 'leave.unpaid'),
            type.yearly_days === null
              ? t('leave.noLimit')
              : t('leave.perYear', { days: format.days(type.yearly_days) }),
          )}
          pills={[
            type.requires_document && { icon: 'attach', label: t('leave.needsDocument') },
            type.retired && { tone: 'warning', label: t('leave.retired') },
          ]}
          onPress={() => go.to('LeaveTypeEdit', { id: type.id })}
        />
      )}
    />
  );
}
