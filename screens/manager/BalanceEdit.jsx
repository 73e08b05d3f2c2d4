import { TitledPanel } from '../../components/common';
import { FieldPair, Submit, TextField } from '../../components/fields';
import { Screen } from '../../components/layout';
import { BalanceRows } from '../../components/leave/BalanceRows';
import { useRecord, useSubject, useWords } from '../../hooks/common';
import { useBalanceForms } from '../../hooks/manager/useLeaveAdmin';
import { useLeaveAccount } from '../../hooks/staff/useLeave';
import { dotted } from '../../utils/formats';
import { combineLive, requireLive } from '../../utils/live';

function BalanceForms({ account, type }) {
  const { t } = useWords();
  const { allowance, adjustment } = useBalanceForms(account, type);
  const unit = t('common.units.days');
  return (
    <>
      <BalanceRows ledger={account.ledger} types={[type]} />
      <TitledPanel icon="swap-vertical" {...t('leave.adjust', { returnObjects: true })}>
        <FieldPair>
          <TextField kind="signed" label={t('leave.daysToAdd')} {...adjustment.field('days')} />
          <TextField kind="whole" label={t('leave.year')} {...adjustment.field('year')} />
        </FieldPair>
        <TextField label={t('common.reason')} {...adjustment.field('reason')} />
        <Submit form={adjustment} label={t('leave.adjust.title')} />
      </TitledPanel>
      <TitledPanel icon="person" {...t('leave.override', { returnObjects: true })}>
        <TextField
          optional
          kind="decimal"
          label={t('leave.yearly')}
          unit={unit}
          {...allowance.field('days')}
        />
        <Submit form={allowance} kind="outlined" label={t('common.save')} />
      </TitledPanel>
    </>
  );
}

export function BalanceEdit() {
  const subject = useSubject();
  const live = combineLive({
    account: useLeaveAccount(subject.id),
    type: useRecord('leaveTypes', { canBeNew: false }),
  });
  return (
    <Screen
      live={requireLive(live, 'account', 'type')}
      subtitle={dotted(subject.otherName, live.data?.type?.name)}
    >
      {(data) => <BalanceForms {...data} />}
    </Screen>
  );
}
