import { MOST_ACCEPTED } from '@tallydoor/functions/domain/inputs/corrections';
import { reviewQueue } from '@tallydoor/functions/domain/review';
import { intersection, sortBy } from 'es-toolkit';
import { useState } from 'react';
import { combineLive, mapLive } from '../../utils/live';
import { useAction, useBatches, useLive, useMembership, useWords } from '../common';

export function useReview() {
  const { t } = useWords();
  const { company, sources } = useMembership();
  const batches = useBatches();
  const [ticked, setTicked] = useState([]);
  const parts = combineLive({
    requests: useLive(sources.pending('corrections')),
    flagged: useLive(sources.flaggedSessions()),
    overtime: useLive(sources.overtimeSessions(company.review_overtime_minutes)),
  });
  const items = mapLive(parts, ({ requests, flagged, overtime }) => [
    ...sortBy(requests, ['created_at']).map((request) => ({ id: request.id, request })),
    ...sortBy(reviewQueue([...flagged, ...overtime], company), ['check_in']).map((session) => ({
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
