import { useEffect, useState } from 'react';
import { openSettings, whileInFront } from '../../services/device.service';

// An answer given on one screen holds for every other that is open.
const listeners = new Set();

/** `status` is 'unknown' until the system answers, then 'undetermined', 'granted' or 'denied'. */
export function usePermission(permission) {
  const [status, setStatus] = useState('unknown');
  useEffect(() => {
    const hear = (asked, answer) => asked === permission && setStatus(answer.status);
    listeners.add(hear);
    const stop = whileInFront(async () => hear(permission, await permission.get()));
    return () => {
      listeners.delete(hear);
      stop();
    };
  }, [permission]);

  async function ask() {
    const answer = await permission.request();
    listeners.forEach((hear) => hear(permission, answer));
  }
  return { status, ask, openSettings };
}
