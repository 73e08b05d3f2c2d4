import { fireEvent, screen } from '@testing-library/react-native';
import { Camera } from 'expo-camera';
import * as Haptics from 'expo-haptics';
import * as Location from 'expo-location';
import { Linking, Platform } from 'react-native';
import { sample, sampleRecords } from './support/fakeBackend';
import { openApp, setConnected, settle, tap } from './support/openApp';

const [{ text: CODE }] = sample.replies.getKioskCodes.codes;
const [{ last_scan: CHECK_IN }] = sampleRecords('presence', ['auto_close_at', '>', 0]);

const openScan = (recordScan = JSON.parse(CHECK_IN).answer) =>
  openApp('Scan', { account: sample.staff, replies: { recordScan } });
const showCode = () => fireEvent(screen.getByTestId('camera'), 'barcodeScanned', { data: CODE });
const scansSent = (backend) =>
  backend.call.mock.calls.filter(([name]) => name === 'recordScan').map(([, input]) => input);

test('a code that the camera reports many times is sent once, felt, and confirmed', async () => {
  const backend = await openScan();
  [1, 2, 3].forEach(showCode);
  await settle();

  expect(scansSent(backend)).toMatchObject([
    { code: CODE, deviceId: `${Platform.OS}-id`, lat: 41, lng: 29 },
  ]);
  expect(Haptics.notificationAsync).toHaveBeenCalledWith('success');
  expect(screen.getByText('Checked in')).toBeOnTheScreen();
  await settle(3000);
  expect(screen.getByText('Worked today')).toBeOnTheScreen();
});

test('a scan waits two seconds at most for the position', async () => {
  Location.getLastKnownPositionAsync.mockResolvedValue(null);
  Location.getCurrentPositionAsync.mockReturnValue(new Promise(() => {}));
  const backend = await openScan();
  expect(Location.getCurrentPositionAsync).toHaveBeenCalled();

  showCode();
  await settle(1960);
  expect(scansSent(backend)).toEqual([]);
  await settle(40);
  expect(scansSent(backend)).toEqual([expect.not.objectContaining({ lat: 41 })]);
});

test('without leave to use the position, the scan goes without one', async () => {
  Location.getForegroundPermissionsAsync.mockResolvedValue({ status: 'denied' });
  const backend = await openScan();
  showCode();
  await settle();
  expect(scansSent(backend)).toHaveLength(1);
  expect(Location.getLastKnownPositionAsync).not.toHaveBeenCalled();
});

test('a refusal shows its reason', async () => {
  await openScan({ error: 'code-other-company' });
  showCode();
  await settle();
  expect(screen.getByText('This code belongs to another company.')).toBeOnTheScreen();
  expect(Haptics.notificationAsync).toHaveBeenCalledWith('error');
});

test('the app says why before it asks, and a denied camera leads to settings', async () => {
  Camera.getCameraPermissionsAsync.mockResolvedValue({ status: 'undetermined' });
  Camera.requestCameraPermissionsAsync.mockResolvedValue({ status: 'denied' });
  Location.requestForegroundPermissionsAsync.mockResolvedValue({ status: 'denied' });
  await openScan();
  expect(screen.getByText(/The camera reads the kiosk’s code/)).toBeOnTheScreen();
  expect(Camera.requestCameraPermissionsAsync).not.toHaveBeenCalled();

  await tap('Continue');
  await tap('Open settings');
  expect(Linking.openSettings).toHaveBeenCalled();
});

test('offline, the camera does not open', async () => {
  setConnected(false);
  await openScan();
  expect(screen.getByText('Scanning needs a connection')).toBeOnTheScreen();
  expect(screen.queryByTestId('camera')).toBeNull();
});
