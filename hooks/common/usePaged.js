import { useState } from 'react';
import { useLive } from './useLive';

const PAGE = 30;

/** A live list that grows by a page at each `showMore`, which is there while there may be more. */
export function usePaged(source, firstPage = PAGE) {
  const [limit, setLimit] = useState(firstPage);
  const live = useLive({ ...source, limit });
  return {
    ...live,
    showMore: live.data?.length >= limit ? () => setLimit(limit + PAGE) : undefined,
  };
}
