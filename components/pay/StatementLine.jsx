import { toMoneyText } from '@tallydoor/functions/domain/pay/money';
import { amountOfDay, lostShareOf } from '@tallydoor/functions/domain/pay/statement';
import { sumBy } from 'es-toolkit';
import { useState } from 'react';
import { CORNER, SPACE } from '../../constants/theme';
import { useGo, useLook, useRecordAction, useWords } from '../../hooks/common';
import { dotted } from '../../utils/formats';
import { Icon, IconButton, Row, Stack, Text } from '../common';

const ICONS = {
  salary: 'briefcase',
  regular: 'time',
  paid_leave: 'airplane',
  overtime: 'trending-up',
  absence: 'close-circle',
  unpaid_leave: 'airplane',
  salary_limit: 'shield-checkmark',
  adjustment: 'swap-vertical',
  rounding: 'calculator',
};

const isByTheHour = ({ kind }) => ['regular', 'paid_leave', 'overtime'].includes(kind);

/** The sum behind one day of a line, such as "8h × €14.50". */
function sumWords(line, day, money, { t, format }) {
  const rate = money(day.rate);
  if (line.kind === 'salary') return t('pay.sums.salary', { rate, days: day.per });
  if (!isByTheHour(line)) {
    return t('pay.sums.deduction', { rate, share: format.days(lostShareOf(day)) });
  }
  const product = [
    format.duration(day.quantity),
    rate,
    line.multiplier && format.number(line.multiplier),
  ];
  return dotted(
    product.filter(Boolean).join(' × '),
    day.weekly && t('pay.sums.weekly', { length: format.duration(day.weekly) }),
  );
}

function RemoveAdjustment({ id }) {
  return (
    <IconButton
      icon="trash"
      {...useRecordAction('removePayAdjustment', { id }, { texts: 'pay.removeAdjustment' })}
    />
  );
}

/** A line of a pay statement, which opens to its days. */
export function StatementLine({ line, currency, member, isAdjustable }) {
  const words = useWords();
  const { t, format } = words;
  const { colors } = useLook();
  const go = useGo();
  const [isOpen, setIsOpen] = useState(false);
  const { kind, days } = line;
  const money = (amount) => format.money(amount, currency);
  const heading = { icon: ICONS[kind], title: t(`pay.lines.${kind}`), value: money(line.amount) };

  if (days.length === 0) {
    return (
      <Row
        {...heading}
        detail={line.reason ?? t(`pay.rules.${kind}`)}
        trailing={isAdjustable && line.id && <RemoveAdjustment id={line.id} />}
      />
    );
  }
  return (
    <>
      <Row
        {...heading}
        role="button"
        aria-expanded={isOpen}
        detail={
          isByTheHour(line)
            ? format.duration(sumBy(days, (day) => day.quantity))
            : format.days(days.length)
        }
        trailing={<Icon name={isOpen ? 'chevron-up' : 'chevron-down'} size={16} color="muted" />}
        onPress={() => setIsOpen(!isOpen)}
      />
      {isOpen && (
        <Stack
          style={{
            margin: SPACE.sm,
            marginTop: 0,
            borderRadius: CORNER.field,
            backgroundColor: colors.page,
          }}
        >
          <Text type="detail" color="secondary" style={{ padding: SPACE.lg, paddingBottom: 0 }}>
            {t(`pay.rules.${kind}`)}
          </Text>
          {days.map((day) => (
            <Row
              key={day.date}
              title={format.date(day.date)}
              detail={sumWords(line, day, money, words)}
              value={money(toMoneyText(amountOfDay(line, day)))}
              onPress={() => go.to('Day', { member, date: day.date })}
            />
          ))}
        </Stack>
      )}
    </>
  );
}
