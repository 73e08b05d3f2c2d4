import { limitAsync } from 'es-toolkit';
import * as Notifications from 'expo-notifications';

export const noticePermission = {
  // Android reports 'denied' even before it has asked.
  async get() {
    const { status, canAskAgain } = await Notifications.getPermissionsAsync();
    return { status: status === 'denied' && canAskAgain ? 'undetermined' : status };
  },
  request: () => Notifications.requestPermissionsAsync(),
};

/** Puts these reminders in place of all earlier ones. Calls take turns, so none is left twice. */
export const scheduleReminders = limitAsync(async (reminders) => {
  await Notifications.cancelAllScheduledNotificationsAsync();
  for (const { at, title, body, notice } of reminders) {
    await Notifications.scheduleNotificationAsync({
      content: { title, body, data: notice, sound: true },
      trigger: { type: Notifications.SchedulableTriggerInputTypes.DATE, date: at },
    });
  }
}, 1);
