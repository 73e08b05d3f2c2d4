import { correctionDecisionInput } from '@tallydoor/functions/domain/inputs/corrections';
import { minutesOf, spanOf } from '@tallydoor/functions/domain/spans';
import { isEqual } from 'es-toolkit';
import { Button, Callout, Row, RowPanel } from '../../components/common';
import { CancelRequest, DecisionFields, RequestStory } from '../../components/corrections/Decision';
import { RecordScreen } from '../../components/layout';
import { useGo, useMembership, useWords } from '../../hooks/common';
import { useDecision } from '../../hooks/manager/useDecision';
import { timesWords } from '../../utils/planWords';
import { statusPill } from '../../utils/statusLooks';

function KioskEvidence({ request: { outages, wanted, before } }) {
  const { t, format } = useWords();
  if (!wanted || isEqual(wanted, before)) return null;
  if (outages.length === 0) return <Callout message={t('corrections.noOutage')} />;
  return outages.map(({ label, start, end }) => (
    <Callout
      key={label + start}
      tone="warning"
      icon="cloud-offline"
      message={t('corrections.outage', {
        label,
        from: format.moment(start),
        to: format.moment(end),
      })}
    />
  ));
}

function Deciding({ request }) {
  return (
    <DecisionFields
      decision={useDecision('decideCorrection', correctionDecisionInput, { id: request.id })}
    />
  );
}

function Details({ request }) {
  const words = useWords();
  const { t, format } = words;
  const { isManager, me } = useMembership();
  const go = useGo();
  const { date, member_id: member, session_id: id, status, before, wanted } = request;
  const isPending = status === 'pending';
  return (
    <>
      <RowPanel>
        <Row
          icon="calendar"
          tone="accent"
          title={format.date(date, 'long')}
          detail={format.branch(request.branch_id)}
          pills={[statusPill(t, status)]}
          onPress={() => go.to('Day', { date, member })}
        />
        {before && (
          <Row icon="archive" title={t('corrections.recorded')} value={timesWords(before, words)} />
        )}
        {wanted && (
          <Row
            icon="create"
            title={t('corrections.wanted')}
            detail={wanted.check_out && format.duration(minutesOf(spanOf(wanted)))}
            value={timesWords(wanted, words)}
          />
        )}
      </RowPanel>
      <KioskEvidence request={request} />
      <RequestStory request={request} />
      {isPending && isManager && <Deciding request={request} />}
      {isPending && id && member === me.id && (
        <Button
          icon="create"
          label={t('corrections.otherTimes')}
          onPress={() => go.instead('CorrectionNew', { id })}
        />
      )}
      <CancelRequest callable="cancelCorrection" request={request} />
    </>
  );
}

export function CorrectionDetail() {
  return (
    <RecordScreen collection="corrections">
      {(request) => <Details request={request} />}
    </RecordScreen>
  );
}
