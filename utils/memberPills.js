import { currentSpell } from '@tallydoor/functions/domain/employment';
import { awaitsLogin, isUninvited } from '@tallydoor/functions/domain/members';

export function memberPills(member, { t, format }) {
  const { left } = currentSpell(member);
  return [
    member.role === 'manager' && { tone: 'accent', label: t('staff.roles.manager') },
    awaitsLogin(member) && member.invited_at && { tone: 'info', label: t('staff.invited') },
    isUninvited(member) && { tone: 'warning', label: t('staff.notInvited') },
    left && {
      label: t(member.active ? 'staff.leavesOn' : 'staff.leftOn', {
        date: format.date(left, 'full'),
      }),
    },
  ];
}
