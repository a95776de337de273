/** Behaviour that exists only on a phone, or that a browser cannot provoke. */
import DateTimePicker from '@react-native-community/datetimepicker';
import { mockAndroidDialogDateChange } from '@react-native-community/datetimepicker/jest';
import { act, fireEvent, screen } from '@testing-library/react-native';
import { BackHandler, Platform } from 'react-native';

import { buildLesson, buildSnapshot, buildStudent } from '@/test/builders';
import { createSeededStorage } from '@/test/fakes/memoryStorage';
import { launchStore } from '@/test/launchStore';
import { pressControl, renderApp, typeText } from '@/test/renderApp';

const records = { students: [buildStudent({ parentPhone: '555 0142' })], lessons: [buildLesson()] };

jest.useFakeTimers();
afterEach(() => jest.restoreAllMocks());

async function pickDateTime(label, date) {
  mockAndroidDialogDateChange(date);
  await pressControl(label);
  if (Platform.OS === 'android') return;
  fireEvent(screen.UNSAFE_getByType(DateTimePicker), 'valueChange', {}, date);
  await pressControl('Done');
}

async function openFeeMessage() {
  const device = await renderApp(records);
  await pressControl(/outstanding/);
  await pressControl(/^Message parent/);
  return device.messaging;
}

test('the native pickers set a lesson’s local date and time', async () => {
  const { storage } = await renderApp(records);
  await pressControl(/Violin/);
  await pickDateTime('Date', new Date(2027, 2, 14, 23, 30));
  await pickDateTime('Time', new Date(2001, 5, 15, 2, 30));
  await pressControl('Save');
  expect((await launchStore(storage)).getRecords().lessons).toMatchObject([
    { date: '2027-03-14', startTime: '02:30' },
  ]);
});

test('the hardware back key asks before discarding a typed note', async () => {
  const addListener = jest.spyOn(BackHandler, 'addEventListener');
  await renderApp(records);
  await pressControl(/Violin/);
  await typeText('Progress', 'Clean shifts');

  const [, handleBackPress] = addListener.mock.lastCall;
  await act(async () => handleBackPress());

  expect(screen.getByText('Discard changes?')).toBeOnTheScreen();
});

test('two taps on Save before the write completes record one payment', async () => {
  const { storage } = await renderApp(records);
  await pressControl(/outstanding/);
  await pressControl(/^Fee:/);

  const saveButton = screen.getByRole('button', { name: 'Save' });
  await act(async () => {
    fireEvent.press(saveButton);
    fireEvent.press(saveButton);
  });

  expect((await launchStore(storage)).getRecords().payments).toHaveLength(1);
});

test('the share sheet opens if the SMS link does not', async () => {
  const messaging = await openFeeMessage();
  messaging.openSms.mockRejectedValue(new Error('No handler'));
  await pressControl('Send SMS');
  expect(messaging.shareText).toHaveBeenCalledWith(expect.stringContaining('₩200,000'));
});

test('Copy is offered if neither opens', async () => {
  const messaging = await openFeeMessage();
  messaging.openSms.mockRejectedValue(new Error('No handler'));
  messaging.shareText.mockRejectedValue(new Error('No handler'));
  await pressControl('Send SMS');
  await pressControl('Copy');
  expect(messaging.copyText).toHaveBeenCalledWith(expect.stringContaining('₩200,000'));
});

test('the app can be opened without a page that cannot be read', async () => {
  jest.spyOn(console, 'warn').mockImplementation();
  const storage = await createSeededStorage(buildSnapshot(records));
  storage.shouldFailRead = (key) => key.includes('lessons');
  await renderApp({}, { storage });
  await pressControl('Open without them');
  await act(() => jest.advanceTimersByTimeAsync(1000));
  await pressControl('Set aside and open');
  expect(screen.getByText('Some records were damaged')).toBeOnTheScreen();
});
