// The phone's side of each native module, in the shapes that their sources give.
import { NativeModules } from 'react-native';
import 'react-native-gesture-handler/jestSetup';

// Hermes has only these three parts of Intl.
const { Collator, DateTimeFormat, NumberFormat, getCanonicalLocales } = Intl;
global.Intl = { Collator, DateTimeFormat, NumberFormat, getCanonicalLocales };

jest.mock('@react-native-async-storage/async-storage', () =>
  require('@react-native-async-storage/async-storage/jest/async-storage-mock'),
);
jest.mock(
  'react-native-safe-area-context',
  () => require('react-native-safe-area-context/jest/mock').default,
);
jest.mock('@react-native-community/netinfo', () => ({
  configure: jest.fn(),
  addEventListener: jest.fn(),
}));
jest.mock('@sentry/react-native', () => ({
  init: jest.fn(),
  setUser: jest.fn(),
  captureException: (error) => console.error(error),
  ErrorBoundary: ({ children }) => children,
}));
jest.mock('@shopify/flash-list/dist/recyclerview/utils/measureLayout', () => ({
  ...jest.requireActual('@shopify/flash-list/dist/recyclerview/utils/measureLayout'),
  measureParentSize: () => ({ x: 0, y: 0, width: 390, height: 844 }),
  measureFirstChildLayout: () => ({ x: 0, y: 0, width: 390, height: 844 }),
  measureItemLayout: () => ({ x: 0, y: 0, width: 390, height: 60 }),
}));
jest.mock('expo-constants', () => ({ expoConfig: require('../../../app.json').expo }));
jest.mock('expo-crypto', () => ({ randomUUID: require('node:crypto').randomUUID }));
jest.mock('expo-font', () => ({ useFonts: () => [true], isLoaded: () => true }));
jest.mock('expo-device', () => ({ modelName: 'Test phone' }));
jest.mock('expo-application', () => ({
  getAndroidId: () => 'android-id',
  getIosIdForVendorAsync: async () => 'ios-id',
}));
jest.mock('expo-localization', () => ({
  getCalendars: () => [{ timeZone: 'Europe/Istanbul' }],
  getLocales: jest.fn(),
}));
jest.mock('expo-camera', () => ({
  CameraView: (props) =>
    require('react').createElement('CameraView', { testID: 'camera', ...props }),
  Camera: { getCameraPermissionsAsync: jest.fn(), requestCameraPermissionsAsync: jest.fn() },
}));
jest.mock('expo-haptics');
jest.mock('expo-keep-awake');
jest.mock('expo-location');
jest.mock('expo-notifications', () => ({
  SchedulableTriggerInputTypes: require('expo-notifications/build/Notifications.types')
    .SchedulableTriggerInputTypes,
  addNotificationReceivedListener: jest.fn(),
  addNotificationResponseReceivedListener: jest.fn(),
  cancelAllScheduledNotificationsAsync: jest.fn(),
  clearLastNotificationResponse: jest.fn(),
  getDevicePushTokenAsync: jest.fn(),
  getLastNotificationResponse: jest.fn(),
  getPermissionsAsync: jest.fn(),
  requestPermissionsAsync: jest.fn(),
  scheduleNotificationAsync: jest.fn(),
}));

// Android's pickers only have to exist: the tests answer in their place.
for (const picker of ['Date', 'Time', 'MaterialDate', 'MaterialTime']) {
  NativeModules[`RNC${picker}Picker`] = {};
}
