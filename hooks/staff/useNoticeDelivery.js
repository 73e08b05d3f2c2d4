import { plusDays } from '@tallydoor/functions/domain/calendar';
import { isWhollyCovered } from '@tallydoor/functions/domain/hours/leaveCover';
import { REMINDER_LEAD, shiftValues } from '@tallydoor/functions/domain/shifts';
import { describeNotice } from '@tallydoor/functions/localization/translate';
import { maxBy } from 'es-toolkit';
import { useEffect, useEffectEvent, useRef, useState } from 'react';
import { useSelector } from 'react-redux';
import { reportError } from '../../services/crashReports.service';
import { noticePermission, scheduleReminders } from '../../services/reminders.service';
import { subjectOf } from '../../utils/noticeSubjects';
import { showToast } from '../../utils/toast';
import {
  useAdapters,
  useMembership,
  useNow,
  useOnline,
  usePermission,
  usePreferences,
  useTimesheet,
  useToday,
  useWords,
} from '../common';
import { useAnnouncements, useNotices } from './useInbox';

// iOS keeps only an app's 64 soonest notifications.
const MOST_REMINDERS = 60;

export const useNoticePermission = () => usePermission(noticePermission);

/** Whether pushes come to this device. The one that registered last gets them. */
function usePushToken(permission) {
  const { backend, push } = useAdapters();
  const { me, sources } = useMembership();
  const isOnline = useOnline();
  const [token, setToken] = useState(undefined);
  const store = useEffectEvent((fresh) => {
    setToken(fresh);
    if (fresh !== undefined && fresh !== me.push_token) {
      backend.write(sources.member(me.id), { push_token: fresh });
    }
  });
  useEffect(() => {
    if (isOnline) push.register().then((fresh) => store(fresh), reportError);
  }, [push, permission, isOnline, me.tokens_valid_from]);
  return Boolean(token) && token === me.push_token;
}

/** Shows each notice once: from its push if this device gets pushes, and else from the inbox. */
function useBanners(getsPushes, open) {
  const { push } = useAdapters();
  const { language } = useWords();
  const notices = useNotices().live;
  const announcements = useAnnouncements();

  const receive = useEffectEvent(({ notice, wasTapped }) => {
    const onPress = () => open(...subjectOf(notice).link);
    const { title, body } = describeNotice(notice, language);
    if (wasTapped) onPress();
    else showToast('info', title, { message: body, onPress });
  });
  useEffect(() => push.onReceive((arrival) => receive(arrival)), [push]);

  const announced = announcements.data?.find((one) => one.isUnread);
  const candidates = [
    notices.data?.[0],
    announced && { ...announced, kind: 'announcement', values: announced },
  ];
  const newest = maxBy(candidates.filter(Boolean), (one) => one.created_at);
  const isLive = notices.status === 'live' && announcements.status === 'live';
  const seenUntil = useRef(null);
  useEffect(() => {
    if (!isLive) return;
    const isNew = seenUntil.current !== null && newest?.created_at > seenUntil.current;
    seenUntil.current = Math.max(seenUntil.current, newest?.created_at ?? 0);
    if (isNew && !getsPushes) receive({ notice: newest });
  }, [newest, isLive, getsPushes]);
}

/** Where no push will remind the member, their phone does. */
function useOwnReminders(isAllowed) {
  const { company, me } = useMembership();
  const { language } = useWords();
  const now = useNow();
  const today = useToday();
  const clockOffset = useSelector((state) => state.device.clockOffset);
  const { shifts, leave } = useTimesheet(me.id, today, plusDays(today, 28)).data ?? {};

  const reminderOf = (shift) => {
    const notice = { kind: 'reminder', values: shiftValues(shift, company.timezone) };
    return {
      at: shift.start - REMINDER_LEAD - clockOffset,
      notice,
      ...describeNotice(notice, language),
    };
  };
  const isDue = (shift) =>
    !me.push_token && shift.start - REMINDER_LEAD > now && !isWhollyCovered(shift, leave);
  const plan =
    isAllowed &&
    shifts &&
    JSON.stringify(shifts.filter(isDue).slice(0, MOST_REMINDERS).map(reminderOf));
  useEffect(() => {
    if (plan) scheduleReminders(JSON.parse(plan)).catch(reportError);
  }, [plan]);
}

/** The server writes mail and pushes in the language that the member last used. */
function useSharedLanguage() {
  const { backend } = useAdapters();
  const { me, sources } = useMembership();
  const { language } = usePreferences();
  const isOnline = useOnline();
  const share = useEffectEvent(
    () => me.language !== language && backend.write(sources.member(me.id), { language }),
  );
  useEffect(() => {
    share();
  }, [language, isOnline]);
}

export function useNoticeDelivery(open) {
  const { status } = useNoticePermission();
  useBanners(usePushToken(status), open);
  useOwnReminders(status === 'granted');
  useSharedLanguage();
}
