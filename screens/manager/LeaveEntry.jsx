import { useState } from 'react';
import { Panel } from '../../components/common';
import { PersonField } from '../../components/fields';
import { Loaded, Screen } from '../../components/layout';
import { LeaveForm } from '../../components/leave/LeaveForm';
import { useLeaveAccount } from '../../hooks/staff/useLeave';

function EntryFor({ memberId }) {
  return (
    <Loaded live={useLeaveAccount(memberId)}>
      {(account) => <LeaveForm isEntry account={account} />}
    </Loaded>
  );
}

export function LeaveEntry() {
  const [memberId, setMemberId] = useState('');
  return (
    <Screen>
      <Panel>
        <PersonField value={memberId} onChange={setMemberId} />
      </Panel>
      {Boolean(memberId) && <EntryFor memberId={memberId} />}
    </Screen>
  );
}
