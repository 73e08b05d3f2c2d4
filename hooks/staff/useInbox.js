import { useRoute } from '@react-navigation/native';
import { ALL_STAFF } from '@tallydoor/functions/domain/inputs/messages';
import { useEffect } from 'react';
import { combineLive, mapLive } from '../../utils/live';
import { useAdapters, useLive, useMembership, usePaged, useRecord } from '../common';

// Both lists are read whenever the app opens, and ten are enough for a badge.
const FIRST_PAGE = 10;
// The rules' limit on a member's list of read announcements.
const MOST_MARKERS = 1000;

export function useNotices() {
  const { backend } = useAdapters();
  const { sources } = useMembership();
  const live = usePaged(sources.notices(), FIRST_PAGE);
  const markRead = ({ id }) => backend.write(sources.record('notices', id), { read: true });
  return { live, markRead, unread: live.data?.filter((notice) => !notice.read) ?? [] };
}

export function useAnnouncements() {
  const { isManager, me, sources } = useMembership();
  const audiences = isManager ? null : [ALL_STAFF, me.branch_id].filter(Boolean);
  const list = usePaged(sources.announcements(audiences), FIRST_PAGE);
  const parts = combineLive({ list, markers: useLive(sources.readMarkers()) });
  const marked = mapLive(parts, ({ markers }) =>
    list.data.map((one) => ({
      ...one,
      isUnread: one.author_id !== me.id && !markers?.announcements.includes(one.id),
    })),
  );
  return { ...marked, showMore: list.showMore };
}

/** The announcement of the screen's address, which it marks as read. Offline, the list has it. */
export function useAnnouncement() {
  const { backend } = useAdapters();
  const { sources } = useMembership();
  const id = useRoute().params?.id;
  const fresh = useRecord('announcements', { canBeNew: false });
  const listed = useAnnouncements().data?.find((one) => one.id === id);
  const markers = useLive(sources.readMarkers());
  const earlier = markers.data?.announcements;
  const isFirstRead = Boolean(fresh.data) && markers.status === 'live' && !earlier?.includes(id);

  useEffect(() => {
    if (!isFirstRead) return;
    backend.write(sources.readMarkers(), {
      announcements: [...(earlier ?? []), id].slice(-MOST_MARKERS),
    });
  }, [backend, sources, earlier, id, isFirstRead]);
  return { ...fresh, data: fresh.data === undefined ? listed : fresh.data };
}

export const useUnread = () => ({
  Notices: useNotices().unread.length,
  Announcements: useAnnouncements().data?.filter((one) => one.isUnread).length,
});
