import {
  allowanceInput,
  balanceAdjustmentInput,
  holidayInput,
  leaveTypeInput,
} from '@tallydoor/functions/domain/inputs/leave';
import { isInForce, yearOf } from '@tallydoor/functions/domain/leaveBalance';
import { overlaps } from '@tallydoor/functions/domain/spans';
import { orderBy, sortBy } from 'es-toolkit';
import { useState } from 'react';
import { mapLive } from '../../utils/live';
import { useLive, useMembership, useNamed, usePaged, useRecordForm, useToday } from '../common';

export function useLeaveInbox() {
  const { sources } = useMembership();
  const [view, setView] = useState('pending');
  const [memberId, setMemberId] = useState('');
  const pending = mapLive(useLive(sources.pending('leaveRequests')), (requests) =>
    sortBy(requests, ['start']),
  );
  const decided = usePaged(sources.decidedLeave(memberId));
  return {
    view: { value: view, onChange: setView },
    person: { value: memberId, onChange: setMemberId },
    requests: view === 'pending' ? pending : decided,
  };
}

/** Approved leave of others in the same branch that overlaps a request. */
export const useOthersOff = (request) =>
  mapLive(useLive(useMembership().sources.approvedLeave(request.from, request.to)), (all) =>
    all.filter(
      (other) =>
        isInForce(other) &&
        other.branch_id === request.branch_id &&
        other.member_id !== request.member_id &&
        overlaps(other, request),
    ),
  );

export const useLeaveTypeForm = (type) =>
  useRecordForm({
    callable: 'saveLeaveType',
    schema: leaveTypeInput,
    values: { paid: true, requires_document: false, retired: false, ...type },
  });

export const useHolidays = () =>
  mapLive(useNamed('holidays'), (holidays) => orderBy(holidays, ['date'], ['desc']));

export const useHolidayForm = () =>
  useRecordForm({ callable: 'saveHoliday', schema: holidayInput, values: { date: useToday() } });

export function useBalanceForms({ member, ledger }, type) {
  const whose = { member_id: member.id, type_id: type.id };
  const own = ledger.allowances.find(({ type_id }) => type_id === type.id);
  const year = yearOf(useToday());
  return {
    allowance: useRecordForm({
      callable: 'setAllowance',
      schema: allowanceInput,
      values: { ...whose, ...own },
    }),
    adjustment: useRecordForm({
      callable: 'adjustBalance',
      schema: balanceAdjustmentInput,
      values: { ...whose, year },
    }),
  };
}
