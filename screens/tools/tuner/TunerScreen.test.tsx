import { act, fireEvent, screen, within } from '@testing-library/react-native';

import { COLOR_SCHEMES } from '@/constants/theme';
import type { Settings } from '@/rules/records/types';
import { renderToneLoop } from '@/rules/tuning/referenceTone';
import { pressControl, renderApp } from '@/test/renderApp';

jest.useFakeTimers();

async function openTuner(settings: Partial<Settings> = {}) {
  const device = await renderApp({ settings });
  await pressControl('Tools', 'tab');
  await pressControl(/^Tuner/);
  const playTone = (frequency: number | null) => act(async () => device.microphone.emitTone(frequency, 1.5));
  return { ...device, playTone };
}

function expectTexts(...texts: (string | RegExp)[]) {
  for (const text of texts) expect(screen.getByText(text)).toBeOnTheScreen();
}

function expectNote(name: string) {
  expect(screen.getByRole('img', { name })).toBeOnTheScreen();
}

describe('the reading', () => {
  test.each([
    [440, 'A 4', ['In tune', '0 cents', '440.0 Hz']],
    [366.2, 'F sharp 4', ['Flat', '−18 cents', '366.2 Hz']],
    [132, 'C 3', ['Sharp', '+16 cents', '132.0 Hz']],
  ])('of %d Hz is %s, %j', async (frequency, expectedNote, expectedTexts) => {
    const { playTone } = await openTuner();

    await playTone(frequency);

    expectNote(expectedNote);
    expectTexts(...expectedTexts);
  });

  test('is dimmed under "Listening…" after a silence', async () => {
    const { playTone } = await openTuner();
    await playTone(440);

    await playTone(null);

    expectTexts('Listening…');
    expect(screen.getByText('A')).toHaveStyle({ color: COLOR_SCHEMES.light.secondary });
  });

  test('uses the chosen names', async () => {
    const { playTone } = await openTuner();
    await pressControl('Note names');
    for (const name of ['B♭', 'Flats', 'Do Re Mi']) await pressControl(name, 'radio');
    await pressControl('Close');

    await playTone(415.3);

    expectNote('Si flat 4');
    expectTexts('Written in B♭');
  });
});

describe('a string preset', () => {
  test('finds a string that is semitones off and says which way to turn', async () => {
    const { playTone } = await openTuner();
    await pressControl(/^Instrument/);
    await pressControl('Violin', 'radio');

    await playTone(261.63);

    expectNote('D 4');
    expectTexts('Flat · tighten', '−2 semitones');
  });

  test('measures against a locked string', async () => {
    const { playTone } = await openTuner({ tunerPreset: 'violin' });
    await pressControl('Lock the D 4 string', 'switch');

    await playTone(440);

    expectTexts('Sharp · loosen', '+7 semitones');
  });

  test('drops the lock when the instrument changes', async () => {
    const { playTone } = await openTuner({ tunerPreset: 'violin' });
    await pressControl('Lock the D 4 string', 'switch');
    await pressControl(/^Instrument/);
    await pressControl('Viola', 'radio');

    await playTone(440);

    expectNote('A 4');
  });

  test("in pure fifths finds a cello's tempered C sharp", async () => {
    const { playTone } = await openTuner({ tunerPreset: 'cello' });
    await pressControl(/^Instrument/);
    await pressControl('Pure fifths', 'switch');
    await pressControl('Close');

    await playTone(65.41);

    expectTexts('+6 cents', 'Pure fifths');
  });
});

describe('A4', () => {
  test('cannot be raised above 450 Hz', async () => {
    await openTuner({ a4Hz: 449 });
    await pressControl(/^Concert pitch/);

    await pressControl('1 Hz higher');

    expectTexts('450 Hz');
    expect(screen.getByRole('button', { name: '1 Hz higher' })).toBeDisabled();
  });

  test.each([
    ["is taken from the piano's A", 442.3, ['442 Hz', 'A4 is now 442 Hz']],
    ['is not taken from another note', 392, ['440 Hz', /which is not an A/]],
  ])('%s', async (_, frequency, expectedTexts) => {
    const { playTone } = await openTuner();
    await pressControl(/^Concert pitch/);
    await pressControl('Take it from the piano');

    await playTone(frequency);

    expectTexts(...expectedTexts);
  });
});

describe('the reference tone', () => {
  test('plays a string at the chosen A4 and temperament', async () => {
    const { speaker } = await openTuner({ a4Hz: 442, tunerPreset: 'violin', pureFifths: true });
    await pressControl('Reference tone');

    await act(async () => fireEvent.press(within(screen.getByLabelText('Violin strings')).getByText('E5')));

    expect(speaker.getPlaybacks()[0].loop.slice(0, 500)).toEqual(renderToneLoop(663).slice(0, 500));
  });

  test('reaches a note in another octave', async () => {
    await openTuner();
    await pressControl('Reference tone');

    await pressControl('Octave lower');
    await pressControl('C 3', 'radio');

    expectTexts('C3 · 130.8 Hz');
  });

  test('pauses listening', async () => {
    const { microphone } = await openTuner();
    await pressControl('Reference tone');

    await pressControl('Play');

    expect(microphone.isCapturing()).toBe(false);
  });

  test.each(['Stop', 'Close'])('gives way to listening on %s', async (buttonName) => {
    const { microphone, speaker } = await openTuner();
    await pressControl('Reference tone');
    await pressControl('Play');

    await pressControl(buttonName);

    expect(speaker.getPlaybacks().length).toBe(0);
    expect(microphone.isCapturing()).toBe(true);
  });
});

test('no summary is offered outside a lesson', async () => {
  await openTuner();

  expect(screen.queryByText('Start intonation summary')).toBeNull();
});
