import { MOST_ACCEPTED } from '@tallydoor/functions/domain/inputs/corrections';
import { intersection, sortBy } from 'es-toolkit';
import { useState } from 'react';
import { combineLive, mapLive } from '../../utils/live';
import { useAction, useBatches, useLive, useMembership, useWords } from '../common';

export function useReview() {
  const { t } = useWords();
  const { sources } = useMembership();
  const batches = useBatches();
  const [ticked, setTicked] = useState([]);
  const parts = combineLive({
    requests: useLive(sources.pending('corrections')),
    sessions: useLive(sources.all('reviews')),
  });
  const items = mapLive(parts, ({ requests, sessions }) => [
    ...sortBy(requests, ['created_at']).map((request) => ({ id: request.id, request })),
    ...sortBy(sessions, ['check_in']).map((session) => ({
      id: session.id,
      session,
    })),
  ]);

  const sessionIds = items.data?.filter((item) => item.session).map(({ id }) => id) ?? [];
  const chosen = intersection(sessionIds, ticked);
  const accept = useAction(
    () => batches.send('acceptSessions', chosen, MOST_ACCEPTED, (ids) => ({ ids })),
    { done: t('corrections.accepted') },
  );
  return { items, sessionIds, chosen, choose: setTicked, accept, progress: batches.progress };
}
