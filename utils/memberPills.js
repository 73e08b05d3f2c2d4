import { currentSpell } from '@tallydoor/functions/domain/employment';

export function memberPills(member, { t, format }) {
  const { left } = currentSpell(member);
  const awaitsLogin = member.active && !member.auth_user_id;
  return [
    member.role === 'manager' && { tone: 'accent', label: t('staff.roles.manager') },
    awaitsLogin && member.invited_at && { tone: 'info', label: t('staff.invited') },
    awaitsLogin && !member.invited_at && { tone: 'warning', label: t('staff.notInvited') },
    left && {
      label: t(member.active ? 'staff.leavesOn' : 'staff.leftOn', {
        date: format.date(left, 'full'),
      }),
    },
  ];
}
