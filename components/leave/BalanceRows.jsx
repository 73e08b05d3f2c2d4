import { balanceOf, yearOf } from '@tallydoor/functions/domain/leaveBalance';
import { mapValues } from 'es-toolkit';
import { useToday, useWords } from '../../hooks/common';
import { dotted } from '../../utils/formats';
import { Row, RowPanel } from '../common';

export function BalanceRows({ ledger, types, onOpen }) {
  const { t, format } = useWords();
  const year = yearOf(useToday());
  const balances = types
    .filter((type) => !type.retired)
    .map((type) => ({ type, ...balanceOf(ledger, type, year) }));
  return (
    <RowPanel>
      {balances
        .filter(({ left }) => onOpen || left !== null)
        .map(({ type, allowance, used, pending, left }) => (
          <Row
            key={type.id}
            icon="pie-chart"
            tone="accent"
            title={`${type.name} ${year}`}
            detail={dotted(
              t(
                left === null ? 'leave.used' : 'leave.usedOf',
                mapValues({ used, allowance }, format.number),
              ),
              pending > 0 && t('leave.pendingDays', { pending: format.number(pending) }),
            )}
            value={
              left === null ? t('leave.noLimit') : t('leave.left', { days: format.number(left) })
            }
            onPress={onOpen && (() => onOpen(type))}
          />
        ))}
    </RowPanel>
  );
}
