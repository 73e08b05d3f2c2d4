import NetInfo from '@react-native-community/netinfo';
import * as Sentry from '@sentry/react-native';
import '../../services/connection.service';
import { identifyInCrashReports, startCrashReports } from '../../services/crashReports.service';
import { signInStore as SignInStore } from '../../services/signInStore.service';

// Only the native half is replaced, so SecureStore's own check of keys still runs.
jest.mock('expo-secure-store/build/ExpoSecureStore', () => {
  const vault = new Map();
  return {
    setValueWithKeyAsync: async (value, key) => vault.set(key, value),
    getValueWithKeyAsync: async (key) => vault.get(key) ?? null,
    deleteValueWithKeyAsync: async (key) => vault.delete(key),
  };
});

test('Firebase keeps the sign-in in the secure store', async () => {
  const [store, key] = [new SignInStore(), 'firebase:authUser:api-key:[DEFAULT]'];
  await store._set(key, { uid: 'someone' });
  expect(await store._get(key)).toEqual({ uid: 'someone' });
  await store._remove(key);
  expect(await store._get(key)).toBeNull();
});

test('NetInfo is told not to call out', () => {
  expect(NetInfo.configure.mock.calls[0][0].reachabilityShouldRun()).toBe(false);
});

test('crash reports are off with no DSN, and carry only the user id', () => {
  startCrashReports(undefined);
  expect(Sentry.init).not.toHaveBeenCalled();

  startCrashReports('https://key@sentry.example.com/1');
  identifyInCrashReports('uid-1');
  const [[options]] = Sentry.init.mock.calls;
  expect(options).toMatchObject({ sendDefaultPii: false, maxBreadcrumbs: 0 });
  expect(options.beforeSend({ level: 'error', request: { url: '/?email=a' } })).toEqual({
    level: 'error',
  });
  expect(Sentry.setUser).toHaveBeenCalledWith({ id: 'uid-1' });
});
