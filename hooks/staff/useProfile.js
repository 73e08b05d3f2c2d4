import { useEffect, useState } from 'react';
import { appVersion } from '../../services/device.service';
import { getDeviceId } from '../../services/deviceId.service';
import { useMembership } from '../common';

function bindingOf({ device_lock, bound_device_id }, deviceId) {
  if (!device_lock) return 'unlocked';
  if (bound_device_id === null) return 'waiting';
  return bound_device_id === deviceId ? 'here' : 'elsewhere';
}

export function useProfile() {
  const { me } = useMembership();
  const [deviceId, setDeviceId] = useState(me.bound_device_id);
  useEffect(() => {
    getDeviceId().then(setDeviceId);
  }, []);
  return { binding: bindingOf(me, deviceId), version: appVersion() };
}
