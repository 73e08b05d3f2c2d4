import AsyncStorage from '@react-native-async-storage/async-storage';
import NetInfo from '@react-native-community/netinfo';
import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { kebabCase } from 'es-toolkit';
import { Camera } from 'expo-camera';
import * as KeepAwake from 'expo-keep-awake';
import { getLocales } from 'expo-localization';
import * as Location from 'expo-location';
import * as Notifications from 'expo-notifications';
import { AppState, Linking } from 'react-native';
import { App } from '../../../App';
import { createPushChannel } from '../../../services/pushChannel.service';
import { createFakeBackend, sample } from './fakeBackend';

const GRANTED = { status: 'granted' };
const LISTENER = { remove() {} };

export const setConnected = (isConnected) =>
  NetInfo.addEventListener.mockImplementation((listener) => {
    listener({ isConnected });
    return () => {};
  });

beforeEach(async () => {
  await AsyncStorage.clear();
  jest.clearAllMocks();
  jest.useFakeTimers({ now: sample.now });
  jest.spyOn(console, 'error');
  setConnected(true);
  getLocales.mockReturnValue([{ languageCode: 'en', currencyCode: 'TRY' }]);
  AppState.addEventListener.mockReturnValue(LISTENER);
  Camera.getCameraPermissionsAsync.mockResolvedValue(GRANTED);
  KeepAwake.activateKeepAwakeAsync.mockResolvedValue();
  KeepAwake.deactivateKeepAwake.mockResolvedValue();
  Location.getForegroundPermissionsAsync.mockResolvedValue(GRANTED);
  Location.getLastKnownPositionAsync.mockResolvedValue({ coords: { latitude: 41, longitude: 29 } });
  Notifications.getPermissionsAsync.mockResolvedValue(GRANTED);
  Notifications.addNotificationReceivedListener.mockReturnValue(LISTENER);
  Notifications.addNotificationResponseReceivedListener.mockReturnValue(LISTENER);
});

afterEach(() => expect(console.error).not.toHaveBeenCalled());

/** React draws only between `act`s, so time passes in a few steps. */
export async function settle(milliseconds = 100) {
  for (let step = 0; step < 4; step += 1) {
    await act(() => jest.advanceTimersByTimeAsync(milliseconds / 4));
  }
}

export async function tap(name) {
  fireEvent.press(screen.getAllByRole('button', { name }).at(-1));
  await settle();
}

/** Starts the whole app by a link to one screen. */
export async function openApp(name, { params, hasGateway = false, ...server } = {}) {
  Linking.getInitialURL.mockResolvedValue(
    `tallydoor://${kebabCase(name)}?${new URLSearchParams(params)}`,
  );
  const backend = createFakeBackend(server);
  render(<App adapters={{ backend, push: createPushChannel({ hasGateway }) }} />);
  await settle();
  return backend;
}
