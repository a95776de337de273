import { median } from 'es-toolkit/math';

import { A4_RANGE } from '@/rules/records/limits';

import type { PitchFrame } from './frames';
import { measureCents, STANDARD_A4_HZ } from './notes';

export const CALIBRATION_FRAME_COUNT = 7;
const MAX_SPREAD_CENTS = 8;
/** A3 and A5 also count. Further out, a piano's stretched octaves would shift the result. */
const MAX_OCTAVE_DISTANCE = 1;

export interface A4Measurement {
  /** The pitch that was played. */
  frequency: number;
  /** The A4 that it implies, in whole hertz, or null if it is not an A within `A4_RANGE`. */
  a4Hz: number | null;
}

/** Measures A4 from the last `CALIBRATION_FRAME_COUNT` frames, or returns null unless they are one steady pitch. */
export function measureA4(frames: readonly PitchFrame[]): A4Measurement | null {
  const frequencies = frames.slice(-CALIBRATION_FRAME_COUNT).filter((frame) => frame !== null);
  if (frequencies.length < CALIBRATION_FRAME_COUNT) return null;
  if (measureCents(Math.max(...frequencies), Math.min(...frequencies)) > MAX_SPREAD_CENTS) return null;

  const frequency = median(frequencies);
  const octaveDistance = Math.round(Math.log2(frequency / STANDARD_A4_HZ));
  const a4Hz = Math.round(frequency / 2 ** octaveDistance);
  const isInRange =
    Math.abs(octaveDistance) <= MAX_OCTAVE_DISTANCE && a4Hz >= A4_RANGE.min && a4Hz <= A4_RANGE.max;
  return { frequency, a4Hz: isInRange ? a4Hz : null };
}
