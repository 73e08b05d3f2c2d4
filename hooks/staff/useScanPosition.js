import { MINUTE, SECOND } from '@tallydoor/functions/domain/time';
import { withTimeout } from 'es-toolkit';
import { useEffect, useRef } from 'react';
import { findPosition, positionPermission } from '../../services/position.service';
import { usePermission } from '../common';

const LONGEST_WAIT = 2 * SECOND;

const startSearch = () => ({ startedAt: Date.now(), found: findPosition().catch(() => null) });

/** Starts finding the position with the camera, so that it is ready by the time a code is read. */
export function useScanPosition() {
  const permission = usePermission(positionPermission);
  const search = useRef(null);
  useEffect(() => {
    search.current = permission.status === 'granted' ? startSearch() : null;
  }, [permission.status]);

  async function take() {
    if (!search.current) return null;
    if (Date.now() - search.current.startedAt > MINUTE) search.current = startSearch();
    return withTimeout(() => search.current.found, LONGEST_WAIT).catch(() => null);
  }
  return { permission, take };
}
