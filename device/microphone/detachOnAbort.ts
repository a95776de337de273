import type { MicrophoneListener } from './types';

/** Wraps `listener` so that it receives no call once `signal` is aborted. */
export function detachOnAbort(listener: MicrophoneListener, signal: AbortSignal): MicrophoneListener {
  return {
    onBuffer(buffer) {
      if (!signal.aborted) listener.onBuffer(buffer);
    },
    onFailure(failure) {
      if (!signal.aborted) listener.onFailure(failure);
    },
  };
}
