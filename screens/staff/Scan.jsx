import {
  Button,
  Callout,
  MessagePanel,
  Panel,
  Row,
  RowPanel,
  Spinner,
} from '../../components/common';
import { Screen } from '../../components/layout';
import { Confirmation } from '../../components/scan/Confirmation';
import { Viewfinder } from '../../components/scan/Viewfinder';
import { useWords } from '../../hooks/common';
import { useScan } from '../../hooks/staff/useScan';

function Obstacle({ scan: { isOnline, camera, askPermissions } }) {
  const { t } = useWords();
  if (!isOnline) {
    return (
      <MessagePanel
        icon="cloud-offline"
        tone="warning"
        {...t('scan.offline', { returnObjects: true })}
      />
    );
  }
  if (camera.status === 'unknown') return <Spinner />;
  if (camera.status === 'undetermined') {
    const action = { kind: 'filled', label: t('common.continue'), onPress: askPermissions };
    return (
      <MessagePanel icon="camera" action={action} {...t('scan.why', { returnObjects: true })} />
    );
  }
  return (
    <MessagePanel
      icon="videocam-off"
      tone="warning"
      title={t('scan.denied.title')}
      message={t(camera.openSettings ? 'scan.denied.phone' : 'scan.denied.browser')}
      action={
        camera.openSettings && {
          kind: 'filled',
          label: t('common.openSettings'),
          onPress: camera.openSettings,
        }
      }
    >
      <Button label={t('common.tryAgain')} onPress={camera.ask} />
    </MessagePanel>
  );
}

function ScanState({ scan: { refusal, isSending, scanAgain, position } }) {
  const { t } = useWords();
  if (refusal) {
    return (
      <Panel gap="md">
        <Callout tone="error" title={refusal} />
        <Button kind="filled" icon="scan" label={t('scan.again')} onPress={scanAgain} />
      </Panel>
    );
  }
  if (!isSending && position.status !== 'undetermined') return null;
  return (
    <RowPanel>
      {isSending ? (
        <Row icon="qr-code" tone="accent" title={t('scan.sending')} trailing={<Spinner />} />
      ) : (
        <Row
          icon="location"
          tone="accent"
          onPress={position.ask}
          {...t('scan.position', { returnObjects: true })}
        />
      )}
    </RowPanel>
  );
}

export function Scan() {
  const scan = useScan();
  if (scan.answer || !scan.isOnline || scan.camera.status !== 'granted') {
    return (
      <Screen>
        {scan.answer ? <Confirmation answer={scan.answer} /> : <Obstacle scan={scan} />}
      </Screen>
    );
  }
  return (
    <Viewfinder onCode={scan.onCode} onError={scan.onCameraError}>
      <ScanState scan={scan} />
    </Viewfinder>
  );
}
