import { leaveDecisionInput } from '@tallydoor/functions/domain/inputs/leave';
import { pick } from 'es-toolkit';
import { useWords } from '../../hooks/common';
import { useDecision } from '../../hooks/manager/useDecision';
import { useOthersOff } from '../../hooks/manager/useLeaveAdmin';
import { useLeaveAccount, useLeaveOutlook } from '../../hooks/staff/useLeave';
import { leaveWhen } from '../../utils/planWords';
import { planLook } from '../../utils/statusLooks';
import { Pills, Row, RowPanel, Section } from '../common';
import { DecisionFields } from '../corrections/Decision';
import { Loaded } from '../layout';
import { CountedDays } from './CountedDays';

function OthersOff({ request }) {
  const words = useWords();
  const { t } = words;
  return (
    <Section title={t('leave.othersOff')}>
      <Loaded live={useOthersOff(request)}>
        {(others) => (
          <RowPanel>
            {others.length === 0 && (
              <Row icon="people" tone="success" title={t('leave.nobodyOff')} />
            )}
            {others.map((other) => (
              <Row
                key={other.id}
                person={other.member_name}
                title={other.member_name}
                detail={leaveWhen(other, words)}
              />
            ))}
          </RowPanel>
        )}
      </Loaded>
    </Section>
  );
}

function ShiftsHit({ shifts }) {
  const { t, format } = useWords();
  if (shifts.length === 0) return null;
  return (
    <Section title={t('leave.shiftsHit')}>
      <Pills
        pills={shifts.map((shift) => ({
          ...planLook(shift.type),
          label: `${format.date(shift.date)}, ${format.span(shift)}`,
        }))}
      />
    </Section>
  );
}

function DecisionForm({ request, account }) {
  const decision = useDecision('decideLeave', leaveDecisionInput, pick(request, ['id', 'ticks']));
  const outlook = useLeaveOutlook(account, { ...request, ticks: decision.form.values.ticks });
  return (
    <>
      <Loaded live={outlook}>
        {(known) => (
          <>
            <CountedDays mayOverdraw outlook={known} form={decision.form} />
            <ShiftsHit shifts={known.shifts} />
          </>
        )}
      </Loaded>
      <OthersOff request={request} />
      <DecisionFields decision={decision} />
    </>
  );
}

export function LeaveDecision({ request }) {
  return (
    <Loaded live={useLeaveAccount(request.member_id)}>
      {(account) => <DecisionForm request={request} account={account} />}
    </Loaded>
  );
}
