// PushChannel, the app's half. `register()` gives this device's token, or null if it gets no push.
// `onReceive(handler)` reports `{ notice, wasTapped }` and gives back a way to stop.
import * as Notifications from 'expo-notifications';

export const createPushChannel = ({ hasGateway }) => ({
  async register() {
    if (!hasGateway || (await Notifications.getPermissionsAsync()).status !== 'granted') {
      return null;
    }
    const { type, data } = await Notifications.getDevicePushTokenAsync();
    return `${type}:${data}`;
  },

  onReceive(handler) {
    const report = ({ request }, wasTapped) =>
      request.content.data?.kind && handler({ notice: request.content.data, wasTapped });
    const reportTap = ({ notification }) => {
      Notifications.clearLastNotificationResponse();
      report(notification, true);
    };

    const launchedBy = Notifications.getLastNotificationResponse();
    if (launchedBy) reportTap(launchedBy);
    const listeners = [
      Notifications.addNotificationResponseReceivedListener(reportTap),
      // The phone's own reminders stay quiet in the open app, which shows the server's.
      Notifications.addNotificationReceivedListener(
        (notification) =>
          notification.request.trigger?.type === 'push' && report(notification, false),
      ),
    ];
    return () => listeners.forEach((listener) => listener.remove());
  },
});
