import { examine } from '@tallydoor/functions/domain/inputs/check';
import { leavePeriodInput, leaveRequestInput } from '@tallydoor/functions/domain/inputs/leave';
import { countedDays, leaveDays, leavePeriod } from '@tallydoor/functions/domain/leave';
import { balancesAfter, drawnByYear, EMPTY_LEDGER } from '@tallydoor/functions/domain/leaveBalance';
import { isHitByLeave } from '@tallydoor/functions/domain/shifts';
import { sum } from 'es-toolkit';
import { combineLive, mapLive, requireLive } from '../../utils/live';
import {
  useLive,
  useMembership,
  useNamed,
  usePaged,
  useRecordForm,
  useReply,
  useToday,
  useWords,
} from '../common';
import { useAttachments } from './useAttachments';

/** A member with their ledger and the company's leave types, which balances are worked out from. */
export function useLeaveAccount(memberId) {
  const { sources } = useMembership();
  const parts = combineLive({
    member: useLive(sources.member(memberId)),
    ledger: mapLive(
      useLive(sources.record('leaveLedgers', memberId)),
      (stored) => stored ?? EMPTY_LEDGER,
    ),
    types: useNamed('leaveTypes'),
  });
  return requireLive(parts, 'member');
}

export function useOwnLeave() {
  const { me, sources } = useMembership();
  return { account: useLeaveAccount(me.id).data, requests: usePaged(sources.ownLeave()) };
}

/** The days that a request would count against today's rota, and the balances that it would leave. */
export function useLeaveOutlook({ member, ledger, types }, request) {
  const plan = useReply(
    'getLeavePlan',
    request && { member_id: member.id, from: request.from, to: request.to },
  );
  if (!request) return null;
  return mapLive(plan, ({ shifts, holidays }) => {
    const days = leaveDays(request, { member, shifts, holidays }, request.ticks);
    const type = types.find(({ id }) => id === request.type_id);
    const counted = { ...request, status: 'pending', days: countedDays(days) };
    return {
      days,
      drawn: sum(Object.values(drawnByYear(counted.days, member))),
      balances: type ? balancesAfter(ledger, counted, type, member) : [],
      shifts: shifts.filter((shift) => isHitByLeave(shift, [request])),
    };
  });
}

/** One's own request or, with `isEntry`, a manager's entry for the account's member. */
export function useLeaveForm(account, { isEntry }) {
  const { t } = useWords();
  const { company } = useMembership();
  const today = useToday();
  const attachments = useAttachments();
  const form = useRecordForm({
    callable: isEntry ? 'enterLeave' : 'requestLeave',
    schema: leaveRequestInput,
    values: {
      type_id: '',
      unit: 'day',
      from: today,
      to: today,
      date: today,
      start: '09:00',
      end: '12:00',
      ticks: [],
    },
    complete: (input) => ({
      ...input,
      member_id: account.member.id,
      attachment_ids: attachments.takeIds(),
    }),
    done: t(isEntry ? 'leave.entered' : 'leave.sent'),
  });

  const period = examine(leavePeriodInput, form.values).value;
  const request = period && { ...form.values, ...leavePeriod(period, company.timezone) };
  return { form, attachments, outlook: useLeaveOutlook(account, request) };
}
