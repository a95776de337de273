import type { InputBuffer } from '@/rules/audio/types';

export type MicrophoneFailure = 'denied' | 'missing' | 'busy' | 'interrupted';

export interface MicrophoneListener {
  /** Receives about 100 ms of input at a time. The sample rate may change from one buffer to the next. */
  onBuffer(buffer: InputBuffer): void;
  /** The failure lasts until the next `onBuffer`, which follows if the capture recovers by itself. */
  onFailure(failure: MicrophoneFailure): void;
}

export interface Capture {
  /** Releases the microphone, also while it is starting or after a failure. The listener is not called again. */
  stop(): void;
}

export interface Microphone {
  /** Shows the system's prompt if it still offers one. Never rejects: `start` reports a denial. */
  requestPermission(): Promise<void>;
  start(listener: MicrophoneListener): Capture;
  /** Opens the app's page in the system settings. Absent in a browser, which has no such API. */
  openSettings?: () => Promise<void>;
}
