import {
  type AudioStreamBuffer,
  getRecordingPermissionsAsync,
  requestRecordingPermissionsAsync,
} from 'expo-audio';
import { Linking } from 'react-native';

import { microphone } from '.';
import { SIGNAL_TIMEOUT_MS } from './watchdog';

const mockStreams: MockAudioStream[] = [];
const mockStartEngine = jest.fn<Promise<void>, []>();

/** As on a phone, `stop` has no effect on a stream that is still starting. */
class MockAudioStream {
  isStreaming = false;
  listeners = new Set<(buffer: AudioStreamBuffer) => void>();
  release = jest.fn();

  constructor(public options: unknown) {
    mockStreams.push(this);
  }

  async start() {
    await mockStartEngine();
    this.isStreaming = true;
  }

  stop() {
    this.isStreaming = false;
  }

  addListener(_: string, listener: (buffer: AudioStreamBuffer) => void) {
    this.listeners.add(listener);
    return { remove: () => this.listeners.delete(listener) };
  }

  emitBuffer(samples: number[], sampleRate = 48_000, channels = 1) {
    const data = Float32Array.from(samples).buffer;
    this.listeners.forEach((listener) => listener({ data, sampleRate, channels, timestamp: 0 }));
  }
}

jest.mock('expo-audio', () => ({
  AudioModule: { AudioStream: jest.fn((options) => new MockAudioStream(options)) },
  getRecordingPermissionsAsync: jest.fn(),
  requestRecordingPermissionsAsync: jest.fn(),
}));

function setPermission(granted: boolean) {
  (getRecordingPermissionsAsync as jest.Mock).mockResolvedValue({ granted });
}

function flushPromises() {
  return jest.advanceTimersByTimeAsync(0);
}

async function startCapture() {
  const listener = { onBuffer: jest.fn(), onFailure: jest.fn() };
  const capture = microphone.start(listener);
  await flushPromises();
  return { ...listener, capture, stream: mockStreams[mockStreams.length - 1] };
}

beforeEach(() => {
  jest.useFakeTimers().clearAllTimers();
  jest.clearAllMocks();
  mockStreams.length = 0;
  mockStartEngine.mockResolvedValue();
  setPermission(true);
});

describe('start', () => {
  test('opens a mono float stream', async () => {
    const { stream } = await startCapture();

    expect(stream).toMatchObject({ isStreaming: true, options: { channels: 1, encoding: 'float32' } });
  });

  test("passes on each buffer's own sample rate", async () => {
    const { stream, onBuffer } = await startCapture();

    stream.emitBuffer([0.5], 48_000);
    stream.emitBuffer([0.25], 16_000);

    expect(onBuffer.mock.calls).toEqual([
      [{ samples: Float32Array.of(0.5), sampleRate: 48_000 }],
      [{ samples: Float32Array.of(0.25), sampleRate: 16_000 }],
    ]);
  });

  test('takes the first channel of a planar buffer', async () => {
    const { stream, onBuffer } = await startCapture();

    stream.emitBuffer([0.5, 0.25, -1, -1], 44_100, 2);

    expect(onBuffer).toHaveBeenCalledWith({ samples: Float32Array.of(0.5, 0.25), sampleRate: 44_100 });
  });

  test('reports a denial without opening a stream or prompting', async () => {
    setPermission(false);

    const { onFailure } = await startCapture();

    expect(onFailure).toHaveBeenCalledWith('denied');
    expect(mockStreams).toEqual([]);
    expect(requestRecordingPermissionsAsync).not.toHaveBeenCalled();
  });

  test.each([
    ['ERR_AUDIO_STREAM_UNSUPPORTED_CONFIG', 'missing'],
    ['ERR_AUDIO_STREAM', 'missing'],
    ['ERR_AUDIO_STREAM_INITIALIZATION', 'busy'],
    ['ERR_UNEXPECTED', 'busy'],
  ])('reports %s as %s and releases the stream', async (code, expected) => {
    mockStartEngine.mockRejectedValue(Object.assign(new Error('start failed'), { code }));

    const { stream, onFailure } = await startCapture();

    expect(onFailure).toHaveBeenCalledWith(expected);
    expect(stream.release).toHaveBeenCalled();
  });
});

describe('stop', () => {
  test('stops and releases the stream', async () => {
    const { capture, stream } = await startCapture();

    capture.stop();
    await flushPromises();

    expect(stream.isStreaming).toBe(false);
    expect(stream.release).toHaveBeenCalled();
  });

  test('stops a stream that was still starting', async () => {
    mockStartEngine.mockReturnValue(new Promise((resolve) => setTimeout(resolve, 500)));
    const { capture, stream } = await startCapture();

    capture.stop();
    await jest.runAllTimersAsync();

    expect(stream.isStreaming).toBe(false);
    expect(stream.release).toHaveBeenCalled();
  });

  test('detaches the listener at once', async () => {
    const { capture, stream, onBuffer, onFailure } = await startCapture();

    capture.stop();
    stream.emitBuffer([0.5]);
    await jest.runAllTimersAsync();

    expect(onBuffer).not.toHaveBeenCalled();
    expect(onFailure).not.toHaveBeenCalled();
  });
});

describe('a lost signal', () => {
  function emitZerosUntilTimeout(stream: MockAudioStream) {
    for (let elapsedMs = 0; elapsedMs < SIGNAL_TIMEOUT_MS; elapsedMs += 100) {
      stream.emitBuffer([0, 0]);
      jest.advanceTimersByTime(100);
    }
  }

  test('is an interruption when the buffers stop', async () => {
    const { stream, onFailure } = await startCapture();
    stream.emitBuffer([0.5]);

    jest.advanceTimersByTime(SIGNAL_TIMEOUT_MS);

    expect(onFailure.mock.calls).toEqual([['interrupted']]);
  });

  test('is a busy microphone when every buffer is zeros', async () => {
    const { stream, onFailure } = await startCapture();

    emitZerosUntilTimeout(stream);

    expect(onFailure.mock.calls).toEqual([['busy']]);
  });

  test('recovers with the first buffer that is not zeros', async () => {
    const { stream, onBuffer } = await startCapture();
    emitZerosUntilTimeout(stream);
    onBuffer.mockClear();

    stream.emitBuffer([0]);
    stream.emitBuffer([0.5]);

    expect(onBuffer.mock.calls).toEqual([[{ samples: Float32Array.of(0.5), sampleRate: 48_000 }]]);
  });
});

test.each([
  [false, 1],
  [true, 0],
])('when granted is %s, requestPermission prompts %d times', async (granted, expectedCount) => {
  setPermission(granted);

  await microphone.requestPermission();

  expect(requestRecordingPermissionsAsync).toHaveBeenCalledTimes(expectedCount);
});

test("openSettings opens the app's system settings", async () => {
  await microphone.openSettings?.();

  expect(Linking.openSettings).toHaveBeenCalledTimes(1);
});
