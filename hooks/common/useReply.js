import { useNavigation } from '@react-navigation/native';
import { PATIENCE } from '@tallydoor/functions/domain/patience';
import { useEffect, useReducer, useState } from 'react';
import { useCall } from './useCall';

const STATUSES = { offline: 'offline', 'no-answer': 'offline', 'no-access': 'denied' };

/** For calls that work through a whole company or move a file. */
export const PATIENTLY = { timeout: PATIENCE.long };

/** A function's reply as a live value (see utils/live.js). It asks again when the input changes. */
export function useReply(callable, input) {
  const call = useCall();
  const [attempt, retry] = useReducer((count) => count + 1, 0);
  const [latest, setLatest] = useState({});
  const key = input ? JSON.stringify(input) : null;

  useEffect(() => {
    if (!key) return undefined;
    let isWanted = true;
    const keep = (result) =>
      isWanted && setLatest((old) => ({ ...(old.key === key && old), key, attempt, ...result }));
    call(callable, JSON.parse(key), PATIENTLY).then(
      (data) => keep({ status: 'live', data }),
      (error) => keep({ status: STATUSES[error.code] ?? 'failed' }),
    );
    return () => {
      isWanted = false;
    };
  }, [call, callable, key, attempt]);

  if (!key) return { data: null, status: 'live', retry };
  const current = latest.key === key ? latest : {};
  return {
    data: current.data,
    status: current.attempt === attempt ? current.status : 'loading',
    retry,
  };
}

/** A reply does not follow the records, so a screen asks again when it is returned to. */
export function useRetryOnReturn({ retry }) {
  const navigation = useNavigation();
  useEffect(() => {
    let wasAway = false;
    const stops = [
      navigation.addListener('blur', () => (wasAway = true)),
      navigation.addListener('focus', () => wasAway && retry()),
    ];
    return () => stops.forEach((stop) => stop());
  }, [navigation, retry]);
}
