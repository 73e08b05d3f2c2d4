import { useMemo } from 'react';
import { byName } from '../../utils/search';
import { useLive } from './useLive';
import { useMembership } from './useMembership';

/** A whole collection, in the order of its names. */
export function useNamed(collection) {
  const live = useLive(useMembership().sources.all(collection));
  const data = useMemo(() => live.data && byName(live.data), [live.data]);
  return { ...live, data };
}
