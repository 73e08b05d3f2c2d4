import { useEffect, useState } from 'react';
import { openSettings, whileInFront } from '../../services/device.service';

/** `status` is 'unknown' until the system answers, then 'undetermined', 'granted' or 'denied'. */
export function usePermission(permission) {
  const [status, setStatus] = useState('unknown');
  useEffect(
    () => whileInFront(async () => setStatus((await permission.get()).status)),
    [permission],
  );
  const ask = async () => setStatus((await permission.request()).status);
  return { status, ask, openSettings };
}
