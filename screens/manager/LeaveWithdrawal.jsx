import { withdrawalInput } from '@tallydoor/functions/domain/inputs/leave';
import { ReasonScreen } from '../../components/corrections/ReasonScreen';

export function LeaveWithdrawal({ route }) {
  return (
    <ReasonScreen
      callable="withdrawLeave"
      schema={withdrawalInput}
      values={route.params}
      field="note"
      texts="leave.withdraw"
    />
  );
}
