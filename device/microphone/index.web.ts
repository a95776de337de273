import { createCaptureNode } from './captureWorklet';
import { detachOnAbort } from './detachOnAbort';
import type { Microphone, MicrophoneFailure, MicrophoneListener } from './types';

/** Speech processing treats a held note as noise and removes it. */
const CONSTRAINTS = { audio: { echoCancellation: false, noiseSuppression: false, autoGainControl: false } };

function classifyError(error: unknown): MicrophoneFailure {
  const name = error instanceof Error ? error.name : undefined;
  if (name === 'NotAllowedError' || name === 'SecurityError') return 'denied';
  if (name === 'NotReadableError' || name === 'AbortError') return 'busy';
  return 'missing';
}

/** Runs `cleanUp` when `signal` is aborted, or at once if it already is. */
function addCleanup(signal: AbortSignal, cleanUp: () => void): void {
  if (signal.aborted) cleanUp();
  else signal.addEventListener('abort', cleanUp);
}

async function openStream(listener: MicrophoneListener, signal: AbortSignal): Promise<void> {
  const stream = await navigator.mediaDevices.getUserMedia(CONSTRAINTS);
  const [track] = stream.getAudioTracks();
  addCleanup(signal, () => track.stop());
  if (signal.aborted) return;
  track.addEventListener('ended', () => listener.onFailure('interrupted'));
  track.addEventListener('mute', () => listener.onFailure('interrupted'));
  if (track.muted) listener.onFailure('busy');

  const context = new AudioContext();
  addCleanup(signal, () => void context.close());
  const captureNode = await createCaptureNode(context, (buffer) => {
    // An ended or muted track still yields zeros, which would be taken for a recovery.
    if (track.readyState === 'live' && !track.muted) listener.onBuffer(buffer);
  });
  context.createMediaStreamSource(stream).connect(captureNode);
}

async function watchPermission(signal: AbortSignal, onGranted: () => void): Promise<void> {
  try {
    const status = await navigator.permissions.query({ name: 'microphone' });
    const handleChange = (): void => {
      if (status.state !== 'granted') return;
      status.removeEventListener('change', handleChange);
      onGranted();
    };
    status.addEventListener('change', handleChange, { signal });
  } catch {
    // This browser cannot query the microphone permission, so the user has to retry.
  }
}

async function startCapture(listener: MicrophoneListener, signal: AbortSignal): Promise<void> {
  try {
    await openStream(listener, signal);
  } catch (error) {
    const failure = classifyError(error);
    if (failure === 'denied') await watchPermission(signal, () => void startCapture(listener, signal));
    listener.onFailure(failure);
  }
}

export const microphone: Microphone = {
  // A browser has no separate request: getUserMedia shows the prompt.
  requestPermission: () => Promise.resolve(),

  start(listener) {
    const controller = new AbortController();
    void startCapture(detachOnAbort(listener, controller.signal), controller.signal);
    return { stop: () => controller.abort() };
  },
};
