import { readKioskCode } from '@tallydoor/functions/domain/kioskCode';
import { PATIENCE } from '@tallydoor/functions/domain/patience';
import { Refusal, refuse } from '@tallydoor/functions/domain/refusal';
import { SECOND } from '@tallydoor/functions/domain/time';
import { useEffect, useRef, useState } from 'react';
import { cameraPermission, prepareQrDecoder } from '../../services/camera.service';
import { deviceName, feelRefusal, feelSuccess } from '../../services/device.service';
import { getDeviceId } from '../../services/deviceId.service';
import { useCall, useExplain, useGo, useNewId, useOnline, usePermission } from '../common';
import { useScanPosition } from './useScanPosition';

const CONFIRMATION_TIME = 3 * SECOND;

export function useScan() {
  const call = useCall();
  const explain = useExplain();
  const go = useGo();
  const camera = usePermission(cameraPermission);
  const position = useScanPosition();
  // Every try on this screen shares one id, so a try after a lost reply cannot undo the first.
  const requestId = useNewId();
  const [outcome, setOutcome] = useState(null);
  // The camera reports a code many times a second, and in browsers keeps its first callback.
  const isHeld = useRef(false);
  useEffect(prepareQrDecoder, []);

  const answer = outcome?.answer;
  useEffect(() => {
    // An answer that needs a second look stays until it is dismissed.
    if (!answer?.session || answer.session.doubtful_check_out) return undefined;
    const timer = setTimeout(() => go.to('Today'), CONFIRMATION_TIME);
    return () => clearTimeout(timer);
  }, [answer, go]);

  function fail(error) {
    isHeld.current = true;
    setOutcome({ refusal: explain(error) });
    feelRefusal();
  }

  async function onCode(code) {
    if (isHeld.current) return;
    isHeld.current = true;
    setOutcome({ isSending: true });
    try {
      if (!readKioskCode(code)) refuse('code-unknown');
      const [deviceId, place] = await Promise.all([getDeviceId(), position.take()]);
      const scan = { code, requestId, deviceId, deviceName: deviceName(), ...place };
      setOutcome({ answer: await call('recordScan', scan, { timeout: PATIENCE.scan }) });
      feelSuccess();
    } catch (error) {
      fail(error);
    }
  }

  return {
    ...outcome,
    isOnline: useOnline(),
    camera,
    position: position.permission,
    onCode,
    onCameraError: () => isHeld.current || fail(new Refusal('camera-failed')),
    async askPermissions() {
      await camera.ask();
      await position.permission.ask();
    },
    scanAgain() {
      isHeld.current = false;
      setOutcome(null);
    },
  };
}
