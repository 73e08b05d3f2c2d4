import { screen } from '@testing-library/react-native';
import { activateKeepAwakeAsync } from 'expo-keep-awake';
import QRCode from 'react-native-qrcode-svg';
import { sample } from './support/fakeBackend';
import { openApp, settle } from './support/openApp';

const CODES = sample.replies.getKioskCodes.codes.map((code) => code.text);

const openKiosk = () =>
  openApp('QrDisplay', {
    account: { uid: 'kiosk', isKiosk: true },
    replies: { getKioskCodes: sample.replies.getKioskCodes },
  });
const shownCode = () => screen.UNSAFE_queryByType(QRCode)?.props.value;

test('the kiosk stays awake, and changes its code every 30 seconds', async () => {
  await openKiosk();
  expect(activateKeepAwakeAsync).toHaveBeenCalled();
  expect(shownCode()).toBe(CODES[0]);
  await settle(30_000);
  expect(shownCode()).toBe(CODES[1]);
});

test('it calls in once a minute', async () => {
  const { call } = await openKiosk();
  call.mockClear();
  for (let window = 0; window < 4; window += 1) await settle(30_000);
  expect(call.mock.calls.filter(([name]) => name === 'getKioskCodes')).toHaveLength(2);
});

test('with no answer from the server it uses up its codes, pauses, and resumes', async () => {
  const backend = await openKiosk();
  backend.call.mockRejectedValue(new Error('No answer'));
  await settle(100_000);
  expect(shownCode()).toBe(CODES[3]);
  await settle(24_000);
  expect(screen.getByText('Offline – codes paused')).toBeOnTheScreen();

  // The server turns out to be two minutes behind this kiosk's clock.
  backend.call.mockResolvedValue({ ...sample.replies.getKioskCodes, server_time: sample.now });
  await settle(8000);
  expect(shownCode()).toBe(CODES[0]);
});
