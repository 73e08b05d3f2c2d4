import { WINDOW_LENGTH } from '@tallydoor/functions/domain/kioskCode';
import { clockAt, dateAt, SECOND } from '@tallydoor/functions/domain/time';
import { useNow, useWords } from '../../hooks/common';
import { Meter, Stack, Text } from '../common';

export function KioskClock({ timezone, size }) {
  const { format } = useWords();
  const now = useNow();
  return (
    <Stack align="center">
      <Text
        type="timer"
        allowFontScaling={false}
        style={{ fontSize: size, lineHeight: size * 1.15 }}
      >
        {clockAt(now, timezone)}
      </Text>
      <Text type="heading" color="secondary">
        {format.date(dateAt(now, timezone), 'long')}
      </Text>
    </Stack>
  );
}

export function CodeLife() {
  const { t } = useWords();
  const left = WINDOW_LENGTH - (useNow(SECOND) % WINDOW_LENGTH);
  return (
    <Meter share={left / WINDOW_LENGTH} label={t('kiosk.nextCode', { seconds: left / SECOND })} />
  );
}
