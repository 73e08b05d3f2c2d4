import { Row, RowPanel, Section } from '../../components/common';
import { Screen } from '../../components/layout';
import { BalanceRows } from '../../components/leave/BalanceRows';
import { useGo, useSubject, useWords } from '../../hooks/common';
import { useLeaveAccount } from '../../hooks/staff/useLeave';
import { dotted } from '../../utils/formats';

function Adjustments({ ledger, types }) {
  const { t, format } = useWords();
  if (ledger.adjustments.length === 0) return null;
  return (
    <Section title={t('pay.adjustments')}>
      <RowPanel>
        {ledger.adjustments.map(({ id, type_id: typeId, year, days, reason }) => (
          <Row
            key={id}
            title={reason}
            detail={dotted(types.find((type) => type.id === typeId).name, year)}
            value={format.days(days)}
          />
        ))}
      </RowPanel>
    </Section>
  );
}

export function Balances() {
  const go = useGo();
  const subject = useSubject();
  return (
    <Screen live={useLeaveAccount(subject.id)} subtitle={subject.otherName}>
      {(account) => (
        <>
          <BalanceRows
            {...account}
            onOpen={({ id }) => go.to('BalanceEdit', { id, member: subject.id })}
          />
          <Adjustments {...account} />
        </>
      )}
    </Screen>
  );
}
