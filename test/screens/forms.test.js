import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { Picker } from '@react-native-picker/picker';
import { act, screen } from '@testing-library/react-native';
import { File, Paths } from 'expo-file-system';
import * as ImagePicker from 'expo-image-picker';
import { shareAsync } from 'expo-sharing';
import { Platform } from 'react-native';
import { sample } from './support/fakeBackend';
import { openApp, tap } from './support/openApp';

jest.mock('expo-image-picker');
jest.mock('expo-sharing');

async function pickDate(label, date) {
  const open = jest.spyOn(DateTimePickerAndroid, 'open').mockImplementation(() => {});
  await tap(label);
  const picker =
    Platform.OS === 'ios' ? screen.UNSAFE_getByType(DateTimePicker).props : open.mock.lastCall[0];
  await act(async () => picker.onValueChange({}, date));
  if (Platform.OS === 'ios') await tap('Done');
}

async function pickOption(label, value) {
  if (Platform.OS === 'ios') await tap(label);
  await act(async () => screen.UNSAFE_getByType(Picker).props.onValueChange(value));
  if (Platform.OS === 'ios') await tap('Done');
}

test('a leave request is filled in with the phone’s pickers and a photo', async () => {
  const photo = new File(Paths.cache, 'IMG_0042.jpg');
  photo.write('photo');
  ImagePicker.launchImageLibraryAsync.mockResolvedValue({
    assets: [{ uri: photo.uri, fileName: null }],
  });
  const replies = { ...sample.replies, uploadAttachment: { mime: 'image/jpeg', size: 5 } };
  const backend = await openApp('LeaveNew', { account: sample.staff, replies });
  const sent = (name) => backend.call.mock.calls.find((call) => call[0] === name)[1];

  await pickOption(/^Type/, 'sick');
  await pickDate(/^From/, new Date(2026, 5, 22, 0, 5));
  await tap('Photos');
  await tap('Submit request');

  expect(ImagePicker.launchImageLibraryAsync).toHaveBeenCalledWith(
    expect.objectContaining({ preferredAssetRepresentationMode: 'compatible' }),
  );
  expect(sent('uploadAttachment')).toMatchObject({ name: 'IMG_0042.jpg', data: btoa('photo') });
  expect(sent('requestLeave')).toMatchObject({
    type_id: 'sick',
    from: '2026-06-22',
    to: '2026-06-22',
    attachment_ids: [sent('uploadAttachment').id],
  });
});

test('an export is written to a file with its byte order mark, and shared', async () => {
  const replies = {
    exportSessions: {
      people: [{ name: 'Zoë', lines: 'Zoë,2026-06-01\r\n' }],
      total: 1,
      after: null,
    },
  };
  await openApp('Export', { account: sample.manager, replies });
  await tap('Export CSV');
  const [uri, { mimeType }] = shareAsync.mock.lastCall;
  expect(mimeType).toBe('text/csv');
  expect(Buffer.from(await new File(uri).bytes()).toString()).toMatch(
    /^\uFEFFmember,date,.*\r\nZoë,2026-06-01\r\n$/,
  );
});
