import { plusMonths } from '@tallydoor/functions/domain/calendar';
import { useWords } from '../../hooks/common';
import { IconButton } from './Button';
import { Inline } from './Stack';
import { Text } from './Text';

export function Pager({ unit, title, onStep }) {
  const { t } = useWords();
  return (
    <Inline>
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
