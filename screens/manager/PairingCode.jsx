import { MessagePanel, Meter, Text } from '../../components/common';
import { Loaded, RecordScreen } from '../../components/layout';
import { useGo, useWords } from '../../hooks/common';
import { usePairingCode } from '../../hooks/manager/useKiosks';
import { stopwatch } from '../../utils/formats';

function Code({ code, timeLeft, lifetime, isUsed, onRenew }) {
  const { t } = useWords();
  const go = useGo();
  const texts = (state) => t(`kiosk.pairing.${state}`, { returnObjects: true });
  if (isUsed) {
    const action = { kind: 'filled', label: t('common.done'), onPress: go.back };
    return (
      <MessagePanel icon="checkmark-circle" tone="success" action={action} {...texts('used')} />
    );
  }
  if (timeLeft <= 0) {
    const action = { kind: 'filled', label: t('kiosk.newCode'), onPress: onRenew };
    return <MessagePanel icon="hourglass" tone="warning" action={action} {...texts('expired')} />;
  }
  return (
    <MessagePanel icon="key" {...texts('waiting')}>
      <Text type="display" align="center" selectable style={{ letterSpacing: 3 }}>
        {code}
      </Text>
      <Meter
        share={timeLeft / lifetime}
        label={t('kiosk.pairing.timeLeft', { time: stopwatch(timeLeft).slice(3) })}
      />
    </MessagePanel>
  );
}

function Pairing({ kiosk }) {
  const pairing = usePairingCode(kiosk);
  return <Loaded live={pairing}>{(issued) => <Code {...issued} onRenew={pairing.retry} />}</Loaded>;
}

export function PairingCode() {
  return <RecordScreen collection="kiosks">{(kiosk) => <Pairing kiosk={kiosk} />}</RecordScreen>;
}
