import { noop } from 'es-toolkit';
import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';
import { whileInFront } from './device.service';

/** A browser drops the lock whenever its page is hidden, and may refuse it to save power. */
export function keepScreenAwake() {
  const stop = whileInFront(() => activateKeepAwakeAsync().catch(noop));
  return () => {
    stop();
    deactivateKeepAwake().catch(noop);
  };
}
