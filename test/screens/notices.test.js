import { HOUR } from '@tallydoor/functions/domain/time';
import { act, screen } from '@testing-library/react-native';
import * as Notifications from 'expo-notifications';
import { Platform } from 'react-native';
import { sample, sampleRecords } from './support/fakeBackend';
import { openApp, settle, tap } from './support/openApp';

const { staff } = sample;
const TOKEN = `${Platform.OS}:abc`;

const scheduled = () =>
  Notifications.scheduleNotificationAsync.mock.calls.map(([request]) => request);

beforeEach(() =>
  Notifications.getDevicePushTokenAsync.mockResolvedValue({ type: Platform.OS, data: 'abc' }),
);

test('with no gateway, the phone reminds an hour before each shift, until sign-out', async () => {
  await openApp('Profile', { account: staff });
  const coming = sampleRecords(
    'shifts',
    ['member_id', '==', staff.memberId],
    ['start', '>', sample.now + HOUR],
  );
  expect(scheduled().map(({ trigger }) => trigger)).toEqual(
    coming.map(({ start }) => ({ type: 'date', date: start - HOUR })),
  );
  expect(scheduled()[0].content.title).toBe('Your shift starts at 14:00');
  expect(Notifications.getDevicePushTokenAsync).not.toHaveBeenCalled();

  Notifications.cancelAllScheduledNotificationsAsync.mockClear();
  await tap('Sign out');
  expect(Notifications.cancelAllScheduledNotificationsAsync).toHaveBeenCalled();
});

test('with a gateway, the phone stores its token', async () => {
  const backend = await openApp('Today', { account: staff, hasGateway: true });
  expect(backend.write).toHaveBeenCalledWith(expect.anything(), { push_token: TOKEN });
});

test('a phone that gets pushes sets no reminder of its own, and signing out clears its token', async () => {
  const me = { ...sampleRecords('members', ['id', '==', staff.memberId])[0], push_token: TOKEN };
  const reportFor = ({ document }) =>
    document?.endsWith(`members/${me.id}`) ? { status: 'live', data: me } : undefined;
  const backend = await openApp('Profile', { account: staff, hasGateway: true, reportFor });
  expect(scheduled()).toEqual([]);

  await tap('Sign out');
  expect(backend.write).toHaveBeenCalledWith(expect.anything(), { push_token: null });
});

test('without push, a new notice shows in the open app, and an old one does not', async () => {
  const backend = await openApp('Today', { account: staff });
  expect(screen.queryByText('Leave approved')).toBeNull();
  const values = { date: '2026-06-13', start: '09:00', end: '12:00' };
  await act(async () =>
    backend.change('notices/new', {
      member_id: staff.memberId,
      kind: 'shiftAdded',
      values,
      created_at: sample.now + 1,
    }),
  );
  expect(screen.getByText('New shift')).toBeOnTheScreen();
});

test('tapping a notification opens its subject', async () => {
  await openApp('Today', { account: staff });
  const [[onTap]] = Notifications.addNotificationResponseReceivedListener.mock.calls;
  const data = { kind: 'ticketReply', values: { id: sampleRecords('tickets')[0].id } };
  act(() => onTap({ notification: { request: { content: { data } } } }));
  await settle();
  expect(screen.getByText('My locker will not close')).toBeOnTheScreen();
});

test('the app says why before it asks to send notifications', async () => {
  Notifications.getPermissionsAsync.mockResolvedValue({
    status: Platform.OS === 'ios' ? 'undetermined' : 'denied',
    canAskAgain: true,
  });
  Notifications.requestPermissionsAsync.mockResolvedValue({ status: 'granted' });
  await openApp('Today', { account: staff });
  expect([Notifications.requestPermissionsAsync.mock.calls, scheduled()]).toEqual([[], []]);
  await tap(/Turn on notifications/);
  expect(scheduled()).not.toEqual([]);
});
