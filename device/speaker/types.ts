import type { Clicks, Pcm } from '@/rules/audio/types';

/** `interrupted`: the system paused the output, as for a call. */
export type PlaybackEndReason = 'interrupted' | 'failed';

export interface Playback {
  /** Seconds into the loop on the audio clock. 0 until the output has started. */
  getPosition(): number;
  /** Stops for good, also while starting. Idempotent. */
  stop(): void;
}

export interface Speaker {
  /** Decodes the two bundled clicks. */
  loadClicks(): Promise<Clicks>;
  /** Repeats `loop` without a gap. `onEnd` is called if it ends for any reason other than `stop`. */
  playLoop(loop: Pcm, onEnd: (reason: PlaybackEndReason) => void): Playback;
}
