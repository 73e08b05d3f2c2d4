import { markInput } from '@tallydoor/functions/domain/inputs/corrections';
import { mapLive } from '../../utils/live';
import { useLive, useMembership, useRecordForm } from '../common';

export const useOpenSession = (memberId) =>
  mapLive(
    useLive(useMembership().sources.record('presence', memberId)),
    (presence) => presence?.open ?? null,
  );

export function useMarkForm({ member, open }) {
  const { soleBranchId } = useMembership();
  const values = {
    member_id: member.id,
    action: open ? 'check_out' : 'check_in',
    branch_id: (open ?? member).branch_id ?? soleBranchId,
  };
  return useRecordForm({ callable: 'markAttendance', schema: markInput, values });
}
