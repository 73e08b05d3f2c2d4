import { plusDays, plusMonths, weekOf } from '@tallydoor/functions/domain/calendar';
import { useWords } from '../../hooks/common';
import { IconButton } from './Button';
import { Inline } from './Stack';
import { Text } from './Text';

function Pager({ unit, title, onStep }) {
  const { t } = useWords();
  return (
    <Inline gap={null}>
      <IconButton
        icon="chevron-back"
        label={t(`common.previous.${unit}`)}
        onPress={() => onStep(-1)}
      />
      <Text type="heading" align="center" aria-live="polite" style={{ flex: 1 }}>
        {title}
      </Text>
      <IconButton
        icon="chevron-forward"
        label={t(`common.next.${unit}`)}
        onPress={() => onStep(1)}
      />
    </Inline>
  );
}

export function MonthPager({ month, onChange }) {
  const { format } = useWords();
  const step = (count) => onChange(plusMonths(month, count));
  return <Pager unit="month" title={format.date(month, 'month')} onStep={step} />;
}

export function WeekPager({ date, onChange }) {
  const { format } = useWords();
  const week = weekOf(date);
  const title = `${format.date(week[0], 'short')} – ${format.date(week.at(-1), 'full')}`;
  return (
    <Pager unit="week" title={title} onStep={(count) => onChange(plusDays(date, 7 * count))} />
  );
}
