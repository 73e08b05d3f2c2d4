import { useState } from 'react';
import { AuditList } from '../../components/audit/AuditList';
import { Panel } from '../../components/common';
import { PersonField } from '../../components/fields';

export function Audit() {
  const [memberId, setMemberId] = useState('');
  return (
    <AuditList
      memberId={memberId}
      controls={
        <Panel>
          <PersonField anyone value={memberId} onChange={setMemberId} />
        </Panel>
      }
    />
  );
}
