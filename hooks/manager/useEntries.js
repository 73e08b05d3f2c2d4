import { entriesOf } from '@tallydoor/functions/domain/pageFormat';
import { memoize } from 'es-toolkit';
import { useMemo } from 'react';
import { useLive } from '../common';

/** Watches a source's pages, and gives their entries as `arrange` puts them. */
export function useEntries(source, unpack, arrange) {
  const live = useLive(source);
  // A page stays the same object until it changes, so a change unpacks only that one.
  const read = useMemo(
    () => memoize((page) => entriesOf(page, unpack), { cache: new WeakMap() }),
    [unpack],
  );
  const data = useMemo(
    () => live.data && arrange(live.data.flatMap((page) => read(page))),
    [live.data, read, arrange],
  );
  return { ...live, data };
}
