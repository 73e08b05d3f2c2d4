import {
  Button,
  Callout,
  Inline,
  MessagePanel,
  MonthPager,
  Panel,
  Pill,
  RowPanel,
  Text,
} from '../../components/common';
import { Screen } from '../../components/layout';
import { StatementLine } from '../../components/pay/StatementLine';
import { useGo, useMembership, useWords } from '../../hooks/common';
import { usePay } from '../../hooks/staff/usePay';
import { statusPill } from '../../utils/statusLooks';

export function Pay() {
  const { t, format } = useWords();
  const go = useGo();
  const { live, pager, subject, isLocked } = usePay();
  const isAdjustable = useMembership().isManager && !isLocked;
  return (
    <Screen live={live} subtitle={subject.otherName} controls={<MonthPager {...pager} />}>
      {({ totals, lines, currency }) => (
        <>
          <Panel gap="sm">
            <Inline justify="space-between">
              <Text type="detail" color="muted">
                {t('pay.gross')}
              </Text>
              <Pill {...statusPill(t, isLocked ? 'locked' : 'estimate')} />
            </Inline>
            <Text type="display">{format.money(totals.gross, currency)}</Text>
            <Text type="detail" color="secondary">
              {t(isLocked ? 'pay.final' : 'pay.estimate')}
            </Text>
          </Panel>
          {totals.lacks_rate && <Callout tone="warning" message={t('pay.noRateHere')} />}
          {lines.length === 0 && (
            <MessagePanel icon="wallet" {...t('pay.nothingEarned', { returnObjects: true })} />
          )}
          <RowPanel>
            {lines.map((line) => (
              <StatementLine
                key={line.id ?? line.kind}
                line={line}
                currency={currency}
                member={subject.id}
                isAdjustable={isAdjustable}
              />
            ))}
          </RowPanel>
          {isAdjustable && (
            <Button
              icon="add"
              label={t('screens.PayAdjustment')}
              onPress={() => go.to('PayAdjustment', { member: subject.id, month: pager.month })}
            />
          )}
        </>
      )}
    </Screen>
  );
}
