import { useLive, useMembership } from '../common';

// A badge stops counting at "9+".
const useCount = (source) => useLive(source && { ...source, limit: 10 }).data?.length ?? 0;

/** How much waits for a manager on each screen. */
export function useWaiting() {
  const membership = useMembership();
  const sources = membership.isManager ? membership.sources : null;
  return {
    LeaveInbox: useCount(sources?.pending('leaveRequests')),
    Review: useCount(sources?.pending('corrections')) + useCount(sources?.all('reviews')),
    Support: useCount(sources?.openTickets()),
  };
}
