import Constants from 'expo-constants';
import { modelName, osName } from 'expo-device';
import { notificationAsync, NotificationFeedbackType } from 'expo-haptics';
import { getCalendars, getLocales } from 'expo-localization';
import { AppState, Linking, Platform } from 'react-native';

export { randomUUID as newId } from 'expo-crypto';

export const appVersion = () => Constants.expoConfig.version;

export const deviceName = () => modelName ?? osName;

export const deviceRegion = () => ({
  timezone: getCalendars()[0].timeZone ?? '',
  currency: getLocales()[0].currencyCode ?? '',
});

export const deviceLanguages = () => getLocales().map((locale) => locale.languageCode);

/** Null in a browser, whose settings no page can open. */
export const openSettings = Platform.OS === 'web' ? null : () => Linking.openSettings();

export const feelSuccess = () => notificationAsync(NotificationFeedbackType.Success);

export const feelRefusal = () => notificationAsync(NotificationFeedbackType.Error);

/** Calls `action` now and whenever the app comes back to the front. */
export function whileInFront(action) {
  action();
  const listener = AppState.addEventListener('change', (state) => state === 'active' && action());
  return () => listener.remove();
}
