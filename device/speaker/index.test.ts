import { Asset } from 'expo-asset';
import { type AudioStatus, createAudioPlayer, setAudioModeAsync } from 'expo-audio';
import { File, Paths } from 'expo-file-system';

import { enqueueSessionTask } from '@/device/audioSessionQueue';
import { decodeWav, encodeWav } from '@/rules/audio/wav';

import { speaker } from '.';

const LOOP = Int16Array.of(1, 2, 3);
const mockPlayers: MockAudioPlayer[] = [];

class MockAudioPlayer {
  loop = false;
  currentTime = 0;
  play = jest.fn();
  pause = jest.fn();
  remove = jest.fn();
  release = jest.fn();
  listeners: ((status: Partial<AudioStatus>) => void)[] = [];

  constructor(public source: { uri: string }) {
    mockPlayers.push(this);
  }

  addListener(_: string, listener: (status: Partial<AudioStatus>) => void) {
    this.listeners.push(listener);
  }

  removeAllListeners() {
    this.listeners = [];
  }

  emitStatus(status: Partial<AudioStatus>) {
    this.listeners.forEach((listener) => listener(status));
  }
}

jest.mock('expo-audio', () => ({
  createAudioPlayer: jest.fn((source) => new MockAudioPlayer(source)),
  setAudioModeAsync: jest.fn(),
}));
jest.mock('expo-asset', () => ({ Asset: { loadAsync: jest.fn() } }));

function flushPromises() {
  return jest.advanceTimersByTimeAsync(0);
}

async function startLoop() {
  const onEnd = jest.fn();
  const playback = speaker.playLoop(LOOP, onEnd);
  await flushPromises();
  return { playback, onEnd, player: mockPlayers[mockPlayers.length - 1] };
}

beforeEach(() => {
  jest.useFakeTimers();
  jest.clearAllMocks();
  mockPlayers.length = 0;
});

test('plays the samples as a looping WAV file', async () => {
  const { player } = await startLoop();

  expect(decodeWav(await new File(player.source.uri).bytes())).toEqual(LOOP);
  expect(player.loop).toBe(true);
  expect(player.play).toHaveBeenCalledTimes(1);
});

test('switches the session to playback that ignores the silent switch before every start', async () => {
  await startLoop();
  const { player } = await startLoop();

  const { calls, invocationCallOrder } = jest.mocked(setAudioModeAsync).mock;
  expect(calls[1]).toEqual([{ playsInSilentMode: true, interruptionMode: 'doNotMix' }]);
  expect(invocationCallOrder[1]).toBeLessThan(player.play.mock.invocationCallOrder[0]);
});

test('keeps the session active when a player is paused', async () => {
  await startLoop();

  expect(createAudioPlayer).toHaveBeenCalledWith(expect.anything(), { keepAudioSessionActive: true });
});

test("configures the session only after the microphone's pending task", async () => {
  void enqueueSessionTask(() => new Promise((resolve) => setTimeout(resolve, 500)));

  await startLoop();
  expect(setAudioModeAsync).not.toHaveBeenCalled();

  await jest.runAllTimersAsync();
  expect(setAudioModeAsync).toHaveBeenCalledTimes(1);
});

test("deletes the previous loop's file", async () => {
  (await startLoop()).playback.stop();
  await startLoop();

  expect(mockPlayers.map(({ source }) => new File(source.uri).exists)).toEqual([false, true]);
});

test("reads the position from the player's clock", async () => {
  const { playback, player } = await startLoop();

  player.currentTime = 1.25;

  expect(playback.getPosition()).toBe(1.25);
});

test('stop releases the player once, without calling onEnd', async () => {
  const { playback, player, onEnd } = await startLoop();

  playback.stop();
  playback.stop();

  expect(player.release).toHaveBeenCalledTimes(1);
  expect(onEnd).not.toHaveBeenCalled();
});

test('stop during the start creates no player', async () => {
  speaker.playLoop(LOOP, jest.fn()).stop();
  await flushPromises();

  expect(createAudioPlayer).not.toHaveBeenCalled();
});

const PLAYING = { playing: true, timeControlStatus: 'playing' };
const PAUSED = { playing: false, timeControlStatus: 'paused' };
const BUFFERING = { playing: false, timeControlStatus: 'waitingToPlayAtSpecifiedRate' };

test.each([
  ['a pause by the system is an interruption', [PLAYING, PAUSED], [['interrupted']]],
  ['a player error is a failure', [{ error: 'Source error' }], [['failed']]],
  ['the paused status before the start is ignored', [PAUSED, PLAYING], []],
  ['buffering at the seam is ignored', [PLAYING, BUFFERING], []],
])('%s', async (_, statuses, expectedCalls) => {
  const { player, onEnd } = await startLoop();

  statuses.forEach((status) => player.emitStatus(status));

  expect(onEnd.mock.calls).toEqual(expectedCalls);
});

test('a session that cannot be configured is a failure', async () => {
  jest.mocked(setAudioModeAsync).mockRejectedValueOnce(new Error('Session activation failed'));

  const { onEnd } = await startLoop();

  expect(onEnd).toHaveBeenCalledWith('failed');
});

test("loadClicks decodes each asset's local file", async () => {
  const file = new File(Paths.cache, 'click.wav');
  file.write(encodeWav(LOOP));
  (Asset.loadAsync as jest.Mock).mockResolvedValue([{ localUri: file.uri }]);

  expect(await speaker.loadClicks()).toEqual({ accent: LOOP, beat: LOOP });
});
