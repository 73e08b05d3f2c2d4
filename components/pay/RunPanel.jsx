import { sumMoneyTexts } from '@tallydoor/functions/domain/pay/money';
import { sumBy } from 'es-toolkit';
import { useGo, useIsDesk, useLive, useMembership, useWords } from '../../hooks/common';
import { dotted } from '../../utils/formats';
import { statusPill } from '../../utils/statusLooks';
import { Button, Callout, Figures, Inline, Panel, Pill, Row, RowPanel, Text } from '../common';
import { Loaded } from '../layout';

const LINKS = {
  open: ({ member, date }) => ['Day', { member, date }],
  unreviewed: () => ['Review'],
  corrections: () => ['Review'],
  leave: () => ['LeaveInbox'],
};

function Obstacle({ obstacle }) {
  const { t, format } = useWords();
  const go = useGo();
  const { sources } = useMembership();
  const { kind, count, until, member, date } = obstacle;
  const name = useLive(member && sources.member(member)).data?.name ?? '…';
  const when = (until && format.moment(until)) ?? (date && format.date(date));
  return (
    <Row
      icon="alert-circle"
      tone="warning"
      title={t(`pay.obstacles.${kind}`, { count, name, when })}
      onPress={LINKS[kind] && (() => go.to(...LINKS[kind](obstacle)))}
    />
  );
}

function Readiness({ is_outdated: isOutdated, obstacles }) {
  const { t } = useWords();
  return (
    <>
      {isOutdated && <Callout tone="warning" message={t('pay.outdated')} />}
      {!isOutdated && obstacles.length === 0 && <Callout tone="success" message={t('pay.ready')} />}
      <RowPanel>
        {obstacles.map((obstacle) => (
          <Obstacle key={obstacle.member ?? obstacle.kind} obstacle={obstacle} />
        ))}
      </RowPanel>
    </>
  );
}

/** A calculated run: its totals, what can be done with it, and what is in the way of its lock. */
export function RunPanel({ payroll: { run, rows, check, calculate, lock, share } }) {
  const { t, format } = useWords();
  const length = (field) => format.duration(sumBy(rows, (row) => row[field]));
  const isDraft = run.status === 'draft';
  const isReady =
    check.status === 'live' && check.data?.obstacles.length === 0 && !check.data.is_outdated;
  const unrated = rows.filter((row) => row.lacks_rate);
  return (
    <>
      <Panel>
        <Inline wrap justify="space-between">
          <Pill {...statusPill(t, run.status)} />
          <Text type="detail" color="muted">
            {isDraft
              ? t('pay.calculatedAt', { when: format.moment(run.calculated_at) })
              : dotted(run.locked_by, format.moment(run.locked_at))}
          </Text>
        </Inline>
        <Figures
          columns={useIsDesk() ? 4 : 2}
          figures={[
            {
              label: t('pay.totalGross'),
              value: format.money(sumMoneyTexts(rows.map((row) => row.gross)), run.currency),
            },
            { label: t('screens.StaffList'), value: format.number(rows.length) },
            { label: t('pay.lines.regular'), value: length('regular_minutes') },
            { label: t('common.overtime'), value: length('overtime_minutes') },
          ]}
        />
        <Inline wrap align="stretch">
          {isDraft && <Button grow icon="refresh" label={t('pay.recalculate')} {...calculate} />}
          <Button grow icon="share" label={t('pay.exportCsv')} {...share} />
          {isDraft && (
            <Button
              grow
              kind="filled"
              icon="lock-closed"
              label={t('pay.lock.action')}
              disabled={!isReady}
              {...lock}
            />
          )}
        </Inline>
      </Panel>
      {isDraft &&
        (check.status === 'loading' ? (
          <Callout icon="hourglass" message={t('pay.checking')} />
        ) : (
          <Loaded live={check}>{(found) => <Readiness {...found} />}</Loaded>
        ))}
      {unrated.length > 0 && (
        <Callout
          tone="warning"
          message={t('pay.unrated', { count: unrated.length, name: unrated[0].name })}
        />
      )}
    </>
  );
}
