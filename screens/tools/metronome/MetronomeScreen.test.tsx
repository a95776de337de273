import NativeSlider from '@react-native-community/slider';
import { act, fireEvent, screen } from '@testing-library/react-native';

import { OUTPUT_SAMPLE_RATE } from '@/rules/audio/pcm';
import { FAKE_CLICKS, type FakeSpeaker } from '@/test/fakes/fakeSpeaker';
import { pressControl, renderApp } from '@/test/renderApp';

jest.useFakeTimers();

async function startMetronome(lastBpm: number) {
  const { speaker } = await renderApp({ settings: { lastBpm } });
  await pressControl('Tools', 'tab');
  await pressControl(/^Metronome/);
  await pressControl('Start');
  return speaker;
}

/** Measures each loop that is playing. */
function measureRhythms(speaker: FakeSpeaker) {
  return speaker.getPlaybacks().map(({ loop }) => {
    const accentIndex = loop.indexOf(FAKE_CLICKS.accent[0]);
    const beatLength = loop.indexOf(FAKE_CLICKS.beat[0]) - accentIndex;
    const barLength = loop.indexOf(FAKE_CLICKS.accent[0], accentIndex + 1) - accentIndex;
    return {
      bpm: Math.round((60 * OUTPUT_SAMPLE_RATE) / beatLength),
      beatsPerBar: Math.round(barLength / beatLength),
    };
  });
}

async function fireSliderEvent(eventName: string, value: number) {
  await act(async () => fireEvent(screen.UNSAFE_getByType(NativeSlider), eventName, value));
}

test.each([
  [100, 'Faster', 101],
  [100, 'Slower', 99],
  [208, 'Faster', 208],
  [40, 'Slower', 40],
])('at %d BPM, %s plays %d', async (bpm, buttonName, expectedBpm) => {
  const speaker = await startMetronome(bpm);

  await pressControl(buttonName);

  expect(measureRhythms(speaker)).toEqual([{ bpm: expectedBpm, beatsPerBar: 4 }]);
});

test('a drag is displayed at once and played when it ends', async () => {
  const speaker = await startMetronome(100);

  await fireSliderEvent('slidingStart', 100);
  await fireSliderEvent('valueChange', 150);
  expect(screen.getByText('150')).toBeOnTheScreen();
  expect(measureRhythms(speaker)).toMatchObject([{ bpm: 100 }]);

  await fireSliderEvent('slidingComplete', 150);
  expect(measureRhythms(speaker)).toMatchObject([{ bpm: 150 }]);
});

test("a screen reader's adjustment, which has no drag, is played at once", async () => {
  const speaker = await startMetronome(100);

  await fireSliderEvent('valueChange', 108);

  expect(measureRhythms(speaker)).toMatchObject([{ bpm: 108 }]);
});

test('taps half a second apart set 120 BPM', async () => {
  const speaker = await startMetronome(100);

  await pressControl('Tap tempo');
  act(() => jest.advanceTimersByTime(500));
  await pressControl('Tap tempo');

  expect(measureRhythms(speaker)).toMatchObject([{ bpm: 120 }]);
});

test('the time signature sets the accent', async () => {
  const speaker = await startMetronome(100);

  await pressControl('6/8', 'radio');

  expect(measureRhythms(speaker)).toEqual([{ bpm: 100, beatsPerBar: 6 }]);
});

test("the dots follow the player's position", async () => {
  const speaker = await startMetronome(60);

  speaker.getPlaybacks()[0].position = 6.5;
  act(() => jest.runOnlyPendingTimers());

  expect(screen.getByLabelText('Beat 3 of 4')).toBeOnTheScreen();
});

test('Stop ends the playback', async () => {
  const speaker = await startMetronome(100);

  await pressControl('Stop');

  expect(measureRhythms(speaker)).toEqual([]);
});
