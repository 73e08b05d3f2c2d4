import { reviewQueue } from '@tallydoor/functions/domain/review';
import { useLive, useMembership } from '../common';

// A badge stops counting at "9+".
const useSome = (source) => useLive(source && { ...source, limit: 10 }).data ?? [];

/** How much waits for a manager on each screen. */
export function useWaiting() {
  const { company, isManager, sources: all } = useMembership();
  const sources = isManager ? all : null;
  const sessions = [
    ...useSome(sources?.flaggedSessions()),
    ...useSome(sources?.overtimeSessions(company.review_overtime_minutes)),
  ];
  return {
    LeaveInbox: useSome(sources?.pending('leaveRequests')).length,
    Review: useSome(sources?.pending('corrections')).length + reviewQueue(sessions, company).length,
    Support: useSome(sources?.openTickets()).length,
  };
}
