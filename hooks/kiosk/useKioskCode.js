import { KIOSK_SILENCE, WINDOW_LENGTH, windowAt } from '@tallydoor/functions/domain/kioskCode';
import { SECOND } from '@tallydoor/functions/domain/time';
import { useEffect, useState } from 'react';
import { keepScreenAwake } from '../../services/screenAwake.service';
import { useAdapters, useCall, useNow, useOnline } from '../common';

const RETRY_AFTER = 5 * SECOND;

/** Fetches codes when half of them are used, so a connection may drop for a minute unnoticed. */
export function useKioskCode() {
  const { backend } = useAdapters();
  const call = useCall();
  const isOnline = useOnline();
  const current = windowAt(useNow(WINDOW_LENGTH));
  const lastCallTime = useNow(KIOSK_SILENCE / 2);
  const [supply, setSupply] = useState({ codes: [] });
  useEffect(() => keepScreenAwake(), []);

  useEffect(() => {
    let retry;
    let isCurrent = true;
    const fetchCodes = () =>
      call('getKioskCodes', {}, { timeout: 10 * SECOND }).then(setSupply, (error) => {
        if (error.code === 'kiosk-revoked') backend.signOut();
        else if (isCurrent) retry = setTimeout(fetchCodes, RETRY_AFTER);
        setSupply((last) => ({ ...last, hasFailed: true }));
      });
    fetchCodes();
    return () => {
      isCurrent = false;
      clearTimeout(retry);
    };
  }, [backend, call, lastCallTime, isOnline]);

  const code = isOnline && supply.codes.find(({ window }) => window === current)?.text;
  return { ...supply, code, isPaused: !isOnline || (!code && supply.hasFailed) };
}
