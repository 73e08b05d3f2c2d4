import { entryField } from '@tallydoor/functions/domain/pageFormat';
import { act } from '@testing-library/react-native';
import { omit } from 'es-toolkit';
import { Text } from '../../components/common/Text';
import { sample, sampleRecords } from './support/fakeBackend';
import { openApp, settle } from './support/openApp';

// Every piece of text goes through this component, so its calls show what was drawn.
jest.mock('../../components/common/Text', () => {
  const real = jest.requireActual('../../components/common/Text');
  return { ...real, Text: jest.fn(real.Text) };
});

const drawnTexts = () => Text.mock.calls.map(([{ children }]) => children);

test('the timer redraws only itself', async () => {
  await openApp('Today', { account: sample.staff });
  Text.mockClear();
  await settle(2000);
  expect(drawnTexts()).toEqual(['01:59:01', '01:59:02']);
});

test('one scan redraws one row of the board', async () => {
  const backend = await openApp('Board', { account: sample.manager });
  const names = sampleRecords('members').map(({ name }) => name);
  const field = entryField(sample.staff.memberId);
  const page = sampleRecords('board').find((one) => one[field]);
  Text.mockClear();
  await act(async () => backend.change(`board/${page.id}`, omit(page, [field])));
  expect(drawnTexts().filter((text) => names.includes(text))).toEqual(['Sam Okafor']);
});
