import { plusDays } from '@tallydoor/functions/domain/calendar';
import { currentSpell } from '@tallydoor/functions/domain/employment';
import {
  leavingInput,
  memberInput,
  rejoiningInput,
} from '@tallydoor/functions/domain/inputs/members';
import { newMember } from '@tallydoor/functions/domain/members';
import { useState } from 'react';
import { mapLive } from '../../utils/live';
import { showToast } from '../../utils/toast';
import {
  useGo,
  useMembership,
  useRecordAction,
  useRecordForm,
  useToday,
  useWords,
} from '../common';
import { useDirectory, usePeopleFilter } from './usePeople';

export function useStaffList() {
  const members = useDirectory();
  const filter = usePeopleFilter(members);
  const [group, setGroup] = useState('current');
  const hasLeavers = members.data?.some((member) => !member.active);
  const showsActive = group === 'current' || !hasLeavers;
  return {
    filter,
    everyone: members.data ?? [],
    group: hasLeavers && { value: group, onChange: setGroup },
    staff: mapLive(filter.people, (people) =>
      people.filter(({ active }) => active === showsActive),
    ),
  };
}

/** Says how a save went, and the invitation that it may have sent, then goes back. */
function useMemberSaved() {
  const { t } = useWords();
  const go = useGo();
  return ({ invitation }) => {
    if (!invitation) showToast('success', t('common.saved'));
    else if (invitation === 'sent') showToast('success', t('staff.resend.done'));
    else showToast('warning', t('staff.savedUninvited'), { message: t(`refusals.${invitation}`) });
    go.back();
  };
}

export function useStaffForm(stored) {
  const today = useToday();
  const { soleBranchId } = useMembership();
  const blank = { joined: today, branch_id: soleBranchId, pay: [{ from: today }] };
  const member = stored.id ? stored : newMember(blank);
  const form = useRecordForm({
    callable: 'saveMember',
    schema: memberInput,
    values: { ...member, ...currentSpell(member) },
    onSaved: useMemberSaved(),
  });
  const { pay } = form.values;
  const target = { id: stored.id };

  return {
    form,
    addPay() {
      // The first pay counts from the start, whichever date it was entered on.
      const earlier = pay.length > 1 ? pay : [{ ...pay[0], from: form.values.joined }];
      const from = earlier.at(-1).from >= today ? plusDays(earlier.at(-1).from, 1) : today;
      form.set('pay', [...earlier, { ...pay.at(-1), from }]);
    },
    removePay: (index) =>
      form.set(
        'pay',
        pay.filter((_, other) => other !== index),
      ),
    resetDevice: useRecordAction('resetDevice', target, { texts: 'staff.resetDevice' }),
    resend: useRecordAction('resendInvitation', target, { texts: 'staff.resend' }),
  };
}

const LEAVING = {
  name: 'deactivate',
  callable: 'deactivateMember',
  schema: leavingInput,
  field: 'left',
};
const RETURNING = {
  name: 'rehire',
  callable: 'rehireMember',
  schema: rejoiningInput,
  field: 'joined',
};

export function useEmploymentForm(member) {
  const [change] = useState(member.active ? LEAVING : RETURNING);
  const values = { id: member.id, [change.field]: useToday() };
  return { ...change, form: useRecordForm({ ...change, values, onSaved: useMemberSaved() }) };
}
