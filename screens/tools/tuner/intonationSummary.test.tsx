import { act, screen } from '@testing-library/react-native';

import { buildLesson, buildStudent } from '@/test/builders';
import { pressControl, renderApp, typeText } from '@/test/renderApp';

jest.useFakeTimers();

const FLAT_F_SHARP_HZ = 366.17;
const EMPTY_TEXT = /Each held note will be listed here/;

async function openLessonTuner(typedProgress = '') {
  const { microphone } = await renderApp({ students: [buildStudent()], lessons: [buildLesson()] });
  await pressControl('Mina');
  await typeText('Progress', typedProgress);
  await pressControl('Tuner');
  await act(async () => microphone.emitTone(null, 0.5));

  async function playNote(frequency: number, seconds = 1) {
    await act(async () => microphone.emitTone(frequency, seconds));
    await act(async () => microphone.emitTone(null, 0.5));
  }
  return { microphone, playNote };
}

test('one tap adds the summary after what was typed', async () => {
  const { playNote } = await openLessonTuner('D major scale');
  await pressControl('Start intonation summary');
  for (const frequency of [FLAT_F_SHARP_HZ, 440, FLAT_F_SHARP_HZ, FLAT_F_SHARP_HZ]) await playNote(frequency);

  await pressControl('Add to progress note');
  await pressControl('Back');

  expect(screen.getByLabelText('Progress')).toHaveDisplayValue(
    'D major scale\nIntonation: F♯4 18 cents flat, 3 times; A4 in tune, once.',
  );
});

test('an added summary is cleared, so that it is not added twice', async () => {
  const { playNote } = await openLessonTuner();
  await pressControl('Start intonation summary');
  await playNote(440);

  await pressControl('Add to progress note');

  expect(screen.queryByText('Add to progress note')).toBeNull();
});

test('a summary that could not be added is kept', async () => {
  const { playNote } = await openLessonTuner('x'.repeat(10_000));
  await pressControl('Start intonation summary');
  await playNote(FLAT_F_SHARP_HZ);

  await pressControl('Add to progress note');

  expect(screen.getByText('18 cents flat')).toBeOnTheScreen();
});

test('notes before the start do not count', async () => {
  const { playNote } = await openLessonTuner();
  await playNote(440);

  await pressControl('Start intonation summary');

  expect(screen.getByText(EMPTY_TEXT)).toBeOnTheScreen();
});

test('notes during a pause do not count', async () => {
  const { playNote } = await openLessonTuner();
  await pressControl('Start intonation summary');
  await pressControl('Pause summary');

  await playNote(440);

  expect(screen.getByText(EMPTY_TEXT)).toBeOnTheScreen();
});

test.each([
  [0.3, 0],
  [0.45, 1],
])('a note of %d s gives %d rows', async (seconds, expectedRowCount) => {
  const { playNote } = await openLessonTuner();
  await pressControl('Start intonation summary');

  await playNote(440, seconds);

  expect(screen.queryAllByText('once')).toHaveLength(expectedRowCount);
});

test("the piano's A does not count, though it rings on after the calibration", async () => {
  const { microphone, playNote } = await openLessonTuner();
  await pressControl('Start intonation summary');
  await pressControl(/^Concert pitch/);
  await pressControl('Take it from the piano');

  await act(async () => microphone.emitTone(440, 1.5));
  await playNote(440);
  await pressControl('Close');

  expect(screen.getByText(EMPTY_TEXT)).toBeOnTheScreen();
});

test('Clear discards the notes', async () => {
  const { playNote } = await openLessonTuner();
  await pressControl('Start intonation summary');
  await playNote(440);

  await pressControl('Clear summary');
  await pressControl('Start intonation summary');

  expect(screen.getByText(EMPTY_TEXT)).toBeOnTheScreen();
});

test('leaving asks before discarding a summary that was not added', async () => {
  const { playNote } = await openLessonTuner();
  await pressControl('Start intonation summary');
  await playNote(440);

  await pressControl('Back');

  expect(screen.getByText('Discard changes?')).toBeOnTheScreen();
});
