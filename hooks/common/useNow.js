import { dateAt, MINUTE } from '@tallydoor/functions/domain/time';
import { useCallback, useSyncExternalStore } from 'react';
import { useSelector } from 'react-redux';
import { whileInFront } from '../../services/device.service';
import { useMembership } from './useMembership';

/** The server's time, cut down to a whole `step`. Its user is drawn again at each step. */
export function useNow(step = MINUTE) {
  const offset = useSelector((state) => state.device.clockOffset);
  const subscribe = useCallback(
    (onStep) => {
      let timer;
      const tick = () => {
        clearTimeout(timer);
        timer = setTimeout(tick, step - ((Date.now() + offset) % step));
        onStep();
      };
      const stop = whileInFront(tick);
      return () => {
        stop();
        clearTimeout(timer);
      };
    },
    [offset, step],
  );
  return useSyncExternalStore(subscribe, () => Math.floor((Date.now() + offset) / step) * step);
}

/** Every zone's midnight falls on a quarter of an hour. */
export const useToday = () => dateAt(useNow(15 * MINUTE), useMembership().company.timezone);
