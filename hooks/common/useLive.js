import { useEffect, useReducer, useState } from 'react';
import { useDispatch, useSelector } from 'react-redux';
import { copyStored } from '../../redux/sessionSlice';
import { reportError } from '../../services/crashReports.service';
import { useAdapters } from './useAdapters';
import { useOnline } from './useOnline';

/**
 * Watches a source, and gives a live value (see utils/live.js). Its status is 'loading', 'live',
 * 'offline', 'denied' or 'failed'. With no source, its data is null.
 */
export function useLive(source) {
  const { backend } = useAdapters();
  const dispatch = useDispatch();
  const isOnline = useOnline();
  const [attempt, retry] = useReducer((count) => count + 1, 0);
  const [latest, setLatest] = useState({});

  // A longer page of the same list keeps its rows while it loads.
  const { limit, ...identity } = source || {};
  const key = source ? JSON.stringify(identity) : null;
  const copy = useSelector((state) => state.session.copies[key]);

  useEffect(() => {
    if (!key) return undefined;
    const watched = { ...JSON.parse(key), limit };
    return backend.watch(watched, ({ status, data, error }) => {
      const replaces = status === 'live' || status === 'denied';
      if (status === 'failed') reportError(error);
      if (replaces && watched.keep) dispatch(copyStored({ key, data }));
      setLatest((old) => ({ key, status, data: replaces || old.key !== key ? data : old.data }));
    });
  }, [backend, dispatch, key, limit, attempt]);

  if (!key) return { data: null, status: 'live', retry };
  const { status = 'loading', data = copy } = latest.key === key ? latest : {};
  return { data, status: isOnline || status === 'denied' ? status : 'offline', retry };
}
