import { Segments } from '../../components/common';
import { PersonField } from '../../components/fields';
import { ListScreen } from '../../components/layout';
import { LeaveRequestRow } from '../../components/leave/LeaveRequestRow';
import { useGo, useWords } from '../../hooks/common';
import { useLeaveInbox } from '../../hooks/manager/useLeaveAdmin';

export function LeaveInbox() {
  const { t, options } = useWords();
  const go = useGo();
  const { view, person, requests } = useLeaveInbox();
  return (
    <ListScreen
      live={requests}
      action={{ icon: 'add', label: t('screens.LeaveEntry'), onPress: () => go.to('LeaveEntry') }}
      controls={
        <>
          <Segments label={t('common.show')} options={options('leave.views')} {...view} />
          {view.value === 'decided' && <PersonField anyone {...person} />}
        </>
      }
      isFiltered={view.value === 'decided'}
      empty={{ icon: 'file-tray', action: null, ...t('leave.inboxEmpty', { returnObjects: true }) }}
      renderRow={(request) => <LeaveRequestRow named request={request} />}
    />
  );
}
