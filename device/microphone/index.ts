import {
  AudioModule,
  type AudioStreamBuffer,
  getRecordingPermissionsAsync,
  requestRecordingPermissionsAsync,
} from 'expo-audio';
import { Linking } from 'react-native';

import { enqueueSessionTask } from '@/device/audioSessionQueue';
import type { InputBuffer } from '@/rules/audio/types';

import { detachOnAbort } from './detachOnAbort';
import type { Capture, Microphone, MicrophoneFailure, MicrophoneListener } from './types';
import { startWatchdog } from './watchdog';

const STREAM_OPTIONS = { sampleRate: 48_000, channels: 1, encoding: 'float32' };

/** Android's error when no input format is available, and iOS's when the requested one is not. */
const NO_INPUT_ERROR_CODES: unknown[] = ['ERR_AUDIO_STREAM_UNSUPPORTED_CONFIG', 'ERR_AUDIO_STREAM'];

function classifyError(error: unknown): MicrophoneFailure {
  const code = error instanceof Error && 'code' in error ? error.code : undefined;
  return NO_INPUT_ERROR_CODES.includes(code) ? 'missing' : 'busy';
}

/** Takes the first channel: without a converter, iOS delivers the hardware's planar format. */
function convertBuffer({ data, channels, sampleRate }: AudioStreamBuffer): InputBuffer {
  const sampleCount = Math.floor(data.byteLength / Float32Array.BYTES_PER_ELEMENT / channels);
  return { samples: new Float32Array(data, 0, sampleCount), sampleRate };
}

async function openStream(listener: MicrophoneListener): Promise<Capture> {
  // eslint-disable-next-line import/namespace -- AudioModule is a native object, not a module namespace.
  const stream = new AudioModule.AudioStream(STREAM_OPTIONS);
  try {
    await stream.start();
  } catch (error) {
    stream.release();
    throw error;
  }
  const watchdog = startWatchdog(listener);
  const subscription = stream.addListener('audioStreamBuffer', (buffer) =>
    watchdog.forwardBuffer(convertBuffer(buffer)),
  );
  return {
    stop() {
      watchdog.cancel();
      subscription.remove();
      stream.stop();
      stream.release();
    },
  };
}

async function tryOpenStream(listener: MicrophoneListener): Promise<Capture | null> {
  try {
    if ((await getRecordingPermissionsAsync()).granted) return await openStream(listener);
    listener.onFailure('denied');
  } catch (error) {
    listener.onFailure(classifyError(error));
  }
  return null;
}

export const microphone: Microphone = {
  async requestPermission() {
    try {
      // On Android, a request pauses the activity even when it shows no prompt.
      const { granted } = await getRecordingPermissionsAsync();
      if (!granted) await requestRecordingPermissionsAsync();
    } catch {
      // The permission stays ungranted, which start() reports.
    }
  },

  start(listener) {
    const controller = new AbortController();
    const opening = enqueueSessionTask(() => tryOpenStream(detachOnAbort(listener, controller.signal)));
    return {
      stop() {
        controller.abort();
        // The native stop() does nothing until start() has finished, so it is queued behind it.
        void enqueueSessionTask(async () => (await opening)?.stop());
      },
    };
  },

  openSettings: () => Linking.openSettings(),
};
