import { useEffect, useReducer, useState } from 'react';
import { useCall } from './useCall';

const STATUSES = { offline: 'offline', 'no-answer': 'offline', 'no-access': 'denied' };

/** A function's reply as a live value (see utils/live.js). It asks again when the input changes. */
export function useReply(callable, input) {
  const call = useCall();
  const [attempt, retry] = useReducer((count) => count + 1, 0);
  const [latest, setLatest] = useState({});
  const key = JSON.stringify({ input, attempt });

  useEffect(() => {
    let isWanted = true;
    const keep = (result) => isWanted && setLatest({ key, ...result });
    call(callable, JSON.parse(key).input).then(
      (data) => keep({ status: 'live', data }),
      (error) => keep({ status: STATUSES[error.code] ?? 'failed' }),
    );
    return () => {
      isWanted = false;
    };
  }, [call, callable, key]);

  const { status = 'loading', data } = latest.key === key ? latest : {};
  return { status, data, retry };
}
