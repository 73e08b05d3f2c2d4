import { ListScreen } from '../../components/layout';
import { NewsRow } from '../../components/messages/NewsRow';
import { useGo, useMembership, useWords } from '../../hooks/common';
import { useAnnouncements } from '../../hooks/staff/useInbox';
import { dotted } from '../../utils/formats';

export function Announcements() {
  const { t, format } = useWords();
  const { isManager } = useMembership();
  const go = useGo();
  return (
    <ListScreen
      live={useAnnouncements()}
      action={
        isManager && {
          icon: 'add',
          label: t('screens.AnnouncementNew'),
          onPress: () => go.to('AnnouncementNew'),
        }
      }
      empty={{ icon: 'megaphone', ...t('messages.noAnnouncements', { returnObjects: true }) }}
      renderRow={({ id, title, created_at: at, branch_id: branchId, isUnread }) => (
        <NewsRow
          icon="megaphone"
          title={title}
          detail={dotted(format.moment(at), format.branch(branchId))}
          isUnread={isUnread}
          onPress={() => go.to('Announcement', { id })}
        />
      )}
    />
  );
}
