import { Screen } from '../../components/layout';
import { LeaveForm } from '../../components/leave/LeaveForm';
import { useMembership } from '../../hooks/common';
import { useLeaveAccount } from '../../hooks/staff/useLeave';

export function LeaveNew() {
  const { me } = useMembership();
  return (
    <Screen live={useLeaveAccount(me.id)}>{(account) => <LeaveForm account={account} />}</Screen>
  );
}
