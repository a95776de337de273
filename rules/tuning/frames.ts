import type { InputBuffer } from '@/rules/audio/types';
import { HOP_SECONDS } from '@/rules/pitch/constants';
import { createPitchTracker, type PitchTracker } from '@/rules/pitch/tracker';

/** The pitch in Hz during one tenth of a second of input, or null if it had none. */
export type PitchFrame = number | null;

export const FRAMES_PER_SECOND = 1 / HOP_SECONDS;

/**
 * Creates a function that runs buffers of any length and rate through the pitch tracker, and returns the
 * frames that each completes. The fixed frame rate lets the other tuning rules measure time without a clock.
 */
export function createFrameExtractor(): (buffer: InputBuffer) => PitchFrame[] {
  let tracker: PitchTracker | null = null;
  let trackerSampleRate = 0;
  let pendingSampleCount = 0;

  return ({ samples, sampleRate }) => {
    if (!tracker || sampleRate !== trackerSampleRate) {
      tracker = createPitchTracker({ sampleRate });
      trackerSampleRate = sampleRate;
      pendingSampleCount = 0;
    }
    const frameLength = Math.round(sampleRate / FRAMES_PER_SECOND);
    const frames: PitchFrame[] = [];
    let offset = 0;
    while (offset < samples.length) {
      const chunk = samples.subarray(offset, offset + frameLength - pendingSampleCount);
      const pitch = tracker.push(chunk);
      offset += chunk.length;
      pendingSampleCount = (pendingSampleCount + chunk.length) % frameLength;
      if (pendingSampleCount === 0) frames.push(pitch?.frequency ?? null);
    }
    return frames;
  };
}
