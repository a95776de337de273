import { createPitchTracker } from '@/rules/pitch/tracker';

import { DEFAULT_SAMPLE_RATE } from './samples';

/** The duration of the buffers that a phone's microphone delivers. */
export const BUFFER_SECONDS = 0.1;

/** Pushes `samples` through a new tracker, and returns the reading in Hz, or null, after each buffer. */
export function trackPitch(
  samples: Float32Array,
  sampleRate = DEFAULT_SAMPLE_RATE,
  createTracker = createPitchTracker,
): (number | null)[] {
  const tracker = createTracker({ sampleRate });
  const bufferSize = Math.round(BUFFER_SECONDS * sampleRate);
  const readings: (number | null)[] = [];
  for (let end = bufferSize; end <= samples.length; end += bufferSize) {
    readings.push(tracker.push(samples.subarray(end - bufferSize, end))?.frequency ?? null);
  }
  return readings;
}

/** Returns the signed distance of `reading` from `expected` Hz, or Infinity if there is no reading. */
export function measureCents(reading: number | null, expected: number): number {
  return reading === null ? Infinity : 1200 * Math.log2(reading / expected);
}

/** Returns the largest distance of `readings` from `expected` Hz, or Infinity if one is missing. */
export function measureMaxCents(readings: (number | null)[], expected: number): number {
  if (readings.length === 0) throw new RangeError('readings must not be empty');
  return Math.max(...readings.map((reading) => Math.abs(measureCents(reading, expected))));
}

/** Returns the largest error in cents from the first full frame on, which ends 0.2 s into `samples`. */
export function measureTrackingError(samples: Float32Array, expected: number, sampleRate?: number): number {
  return measureMaxCents(trackPitch(samples, sampleRate).slice(1), expected);
}
