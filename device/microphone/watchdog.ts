import type { InputBuffer } from '@/rules/audio/types';

import type { MicrophoneListener } from './types';

export const SIGNAL_TIMEOUT_MS = 3000;

export interface Watchdog {
  forwardBuffer(buffer: InputBuffer): void;
  cancel(): void;
}

/**
 * Forwards buffers to `listener` and reports a failure after `SIGNAL_TIMEOUT_MS` without a signal.
 * expo-audio's stream has no event for a lost microphone: iOS stops delivering buffers and Android zeroes them.
 */
export function startWatchdog(listener: MicrophoneListener): Watchdog {
  let hasTimedOut = false;
  let timer = scheduleFailure('busy');

  function scheduleFailure(failure: 'busy' | 'interrupted'): ReturnType<typeof setTimeout> {
    return setTimeout(() => {
      hasTimedOut = true;
      listener.onFailure(failure);
    }, SIGNAL_TIMEOUT_MS);
  }

  return {
    forwardBuffer(buffer) {
      if (buffer.samples.some((sample) => sample !== 0)) {
        hasTimedOut = false;
        clearTimeout(timer);
        timer = scheduleFailure('interrupted');
      }
      if (!hasTimedOut) listener.onBuffer(buffer);
    },
    cancel: () => clearTimeout(timer),
  };
}
