import { Button } from '../../components/common';
import { ListScreen } from '../../components/layout';
import { BalanceRows } from '../../components/leave/BalanceRows';
import { LeaveRequestRow } from '../../components/leave/LeaveRequestRow';
import { useGo, useWords } from '../../hooks/common';
import { useOwnLeave } from '../../hooks/staff/useLeave';

export function Leave() {
  const { t } = useWords();
  const go = useGo();
  const { account, requests } = useOwnLeave();
  return (
    <ListScreen
      live={requests}
      controls={
        <>
          {account && <BalanceRows {...account} />}
          <Button
            kind="filled"
            icon="add"
            label={t('leave.new')}
            onPress={() => go.to('LeaveNew')}
          />
        </>
      }
      empty={{ icon: 'airplane', ...t('leave.empty', { returnObjects: true }) }}
      renderRow={(request) => <LeaveRequestRow request={request} />}
    />
  );
}
