/** When the tuner and the metronome acquire and release the microphone, the speaker and the wake lock. */
import { act, screen } from '@testing-library/react-native';
import { AppState, type AppStateStatus } from 'react-native';

import type { MicrophoneFailure } from '@/device/microphone/types';
import { pressControl, renderApp } from '@/test/renderApp';

jest.useFakeTimers();

const appStateListeners = new Set<(state: AppStateStatus) => void>();

beforeEach(() => {
  AppState.currentState = 'active';
  jest.mocked(AppState.addEventListener).mockImplementation((_, listener) => {
    appStateListeners.add(listener);
    return { remove: () => appStateListeners.delete(listener) };
  });
});

async function setAppState(state: AppStateStatus) {
  AppState.currentState = state;
  await act(async () => [...appStateListeners].forEach((listener) => listener(state)));
}

async function openTuner(startFailure: MicrophoneFailure | null = null) {
  const device = await renderApp();
  device.microphone.startFailure = startFailure;
  await pressControl('Tools', 'tab');
  await pressControl(/^Tuner/);
  return device;
}

async function startMetronome() {
  const device = await renderApp();
  await pressControl('Tools', 'tab');
  await pressControl(/^Metronome/);
  await pressControl('Start');
  return device;
}

describe('the tuner', () => {
  test('asks for permission, listens and keeps the screen awake', async () => {
    const { microphone, keepAwake } = await openTuner();

    expect(microphone.permissionRequestCount).toBe(1);
    expect(microphone.isCapturing()).toBe(true);
    expect(keepAwake.isLocked()).toBe(true);
  });

  test.each([
    ['going back', () => pressControl('Back')],
    ['opening another tab', () => pressControl('Students', 'tab')],
    ['the app going to the background', () => setAppState('background')],
  ])('releases the microphone and the wake lock on %s', async (_, leaveTuner) => {
    const { microphone, keepAwake } = await openTuner();

    await leaveTuner();

    expect(microphone.isCapturing()).toBe(false);
    expect(keepAwake.isLocked()).toBe(false);
  });

  test('does not start if it was left while the prompt was open', async () => {
    const { microphone } = await renderApp();
    let answerPrompt = () => {};
    microphone.requestPermission = () => new Promise((resolve) => (answerPrompt = resolve));
    await pressControl('Tools', 'tab');
    await pressControl(/^Tuner/);
    await pressControl('Students', 'tab');

    await act(async () => answerPrompt());

    expect(microphone.isCapturing()).toBe(false);
  });

  test('explains a denial and offers Open Settings', async () => {
    const { microphone } = await openTuner('denied');

    await pressControl('Open Settings');

    expect(screen.getByText('The tuner needs the microphone')).toBeOnTheScreen();
    expect(microphone.openSettingsCount).toBe(1);
  });

  test('starts on coming back with permission, without another prompt', async () => {
    const { microphone } = await openTuner('denied');

    await setAppState('background');
    microphone.startFailure = null;
    await setAppState('active');

    expect(screen.getByText('Listening…')).toBeOnTheScreen();
    expect(microphone.isCapturing()).toBe(true);
    expect(microphone.permissionRequestCount).toBe(1);
  });

  test.each<[MicrophoneFailure, string]>([
    ['missing', 'No microphone found'],
    ['busy', 'The microphone is busy'],
    ['interrupted', 'Listening was interrupted'],
  ])('has a message and a retry for a microphone that is %s', async (failure, expectedTitle) => {
    const { microphone } = await openTuner(failure);
    expect(screen.getByText(expectedTitle)).toBeOnTheScreen();

    microphone.startFailure = null;
    await pressControl('Try again');

    expect(microphone.isCapturing()).toBe(true);
  });

  test('recovers from an interruption when the sound returns', async () => {
    const { microphone } = await openTuner();
    act(() => microphone.emitFailure('interrupted'));

    act(() => microphone.emitTone(440, 1));

    expect(screen.getByText('In tune')).toBeOnTheScreen();
  });

  test('stops its reference tone in the background', async () => {
    const { speaker } = await openTuner();
    await pressControl('Reference tone');
    await pressControl('Play');

    await setAppState('background');

    expect(speaker.getPlaybacks().length).toBe(0);
  });
});

describe('the metronome', () => {
  test('keeps playing, with the screen awake, in another tab', async () => {
    const { speaker, keepAwake } = await startMetronome();
    const [playback] = speaker.getPlaybacks();

    await pressControl('Students', 'tab');

    expect(speaker.getPlaybacks().includes(playback)).toBe(true);
    expect(keepAwake.isLocked()).toBe(true);
  });

  test('stops when the tuner opens', async () => {
    const { speaker } = await startMetronome();

    await pressControl('Back');
    await pressControl(/^Tuner/);

    expect(speaker.getPlaybacks().length).toBe(0);
  });

  test('stays stopped after a return from the background', async () => {
    const { speaker, keepAwake } = await startMetronome();

    await setAppState('background');
    await setAppState('active');

    expect(speaker.getPlaybacks().length).toBe(0);
    expect(keepAwake.isLocked()).toBe(false);
  });

  test('offers Start again after an interruption', async () => {
    const { speaker } = await startMetronome();

    act(() => speaker.getPlaybacks()[0].emitEnd('interrupted'));

    expect(screen.getByRole('button', { name: 'Start' })).toBeOnTheScreen();
  });

  test('says so when the sound fails', async () => {
    const { speaker } = await startMetronome();

    act(() => speaker.getPlaybacks()[0].emitEnd('failed'));

    expect(screen.getByText(/sound could not be played/)).toBeOnTheScreen();
  });
});
