import { describeNotice } from '@tallydoor/functions/localization/translate';
import { ListScreen } from '../../components/layout';
import { NewsRow } from '../../components/messages/NewsRow';
import { useGo, useWords } from '../../hooks/common';
import { useNotices } from '../../hooks/staff/useInbox';
import { subjectOf } from '../../utils/noticeSubjects';

export function Notices() {
  const { t, format, language } = useWords();
  const go = useGo();
  const { live, unread, markRead } = useNotices();
  const markAll = {
    icon: 'checkmark-done',
    label: t('messages.markAllRead'),
    onPress: () => unread.forEach(markRead),
  };

  function renderRow(notice) {
    const { title, body } = describeNotice(notice, language);
    const { icon, link } = subjectOf(notice);
    const open = () => {
      if (!notice.read) markRead(notice);
      go.to(...link);
    };
    return (
      <NewsRow
        icon={icon}
        title={title}
        detail={`${body}\n${format.moment(notice.created_at)}`}
        isUnread={!notice.read}
        onPress={open}
      />
    );
  }

  return (
    <ListScreen
      live={live}
      action={unread.length > 0 && markAll}
      empty={{ icon: 'notifications', ...t('messages.noNotices', { returnObjects: true }) }}
      renderRow={renderRow}
    />
  );
}
