import { isInForce } from '@tallydoor/functions/domain/leaveBalance';
import { FilesPanel } from '../../components/attachments/FileRow';
import { Button, Row, RowPanel } from '../../components/common';
import { CancelRequest, RequestStory } from '../../components/corrections/Decision';
import { RecordScreen } from '../../components/layout';
import { LeaveDecision } from '../../components/leave/LeaveDecision';
import { useGo, useMembership, useWords } from '../../hooks/common';
import { dotted } from '../../utils/formats';
import { leaveWhen } from '../../utils/planWords';
import { requestPill } from '../../utils/statusLooks';

function Details({ request }) {
  const words = useWords();
  const { t, format } = words;
  const { isManager } = useMembership();
  const go = useGo();
  const isDeciding = isManager && request.status === 'pending';
  const counted = request.days.map((day) => ({
    label: dotted(format.date(day.date), format.duration(day.taken)),
  }));
  return (
    <>
      <RowPanel>
        <Row
          icon="airplane"
          tone="accent"
          title={request.type_name}
          detail={leaveWhen(request, words)}
          pills={[
            requestPill(t, request),
            { label: t(request.paid ? 'leave.paid' : 'leave.unpaid') },
          ]}
        />
        {!isDeciding && counted.length > 0 && (
          <Row icon="calendar" title={t('leave.countedDays')} pills={counted} />
        )}
      </RowPanel>
      <RequestStory request={request} />
      <FilesPanel files={request.attachments} />
      {isDeciding && <LeaveDecision request={request} />}
      <CancelRequest callable="cancelLeave" request={request} />
      {isManager && isInForce(request) && (
        <Button
          kind="danger"
          label={t('screens.LeaveWithdrawal')}
          onPress={() => go.to('LeaveWithdrawal', { id: request.id })}
        />
      )}
    </>
  );
}

export function LeaveDetail() {
  return (
    <RecordScreen collection="leaveRequests">
      {(request) => <Details request={request} />}
    </RecordScreen>
  );
}
