import { isUninvited } from '@tallydoor/functions/domain/members';
import { useWords } from '../../hooks/common';
import { useInvitations } from '../../hooks/manager/useStaffImport';
import { Button, Progress } from '../common';

/** Invites those among `members` who never have been, if there are any. */
export function InviteButton({ members }) {
  const { t } = useWords();
  const { onPress, busy, progress } = useInvitations();
  const ids = members.filter(isUninvited).map(({ id }) => id);
  if (ids.length === 0 && !busy) return null;
  return (
    <>
      <Progress progress={progress} />
      <Button
        icon="mail"
        label={t('staffImport.invite', { count: ids.length })}
        busy={busy}
        onPress={() => onPress(ids)}
      />
    </>
  );
}
