import { clamp } from 'es-toolkit/math';

import { BPM_RANGE } from '@/rules/records/limits';

const MAX_TAP_COUNT = 4;
const TAP_TIMEOUT_MS = 2000;
const MS_PER_MINUTE = 60_000;

export function clampBpm(bpm: number): number {
  return clamp(Math.round(bpm), BPM_RANGE.min, BPM_RANGE.max);
}

/** Keeps the last `MAX_TAP_COUNT` tap times (ms), and starts over after a gap of `TAP_TIMEOUT_MS`. */
export function appendTap(tapTimes: readonly number[], time: number): number[] {
  const previousTime = tapTimes.at(-1) ?? time;
  return time - previousTime >= TAP_TIMEOUT_MS ? [time] : [...tapTimes, time].slice(-MAX_TAP_COUNT);
}

/** The tempo of the mean interval between `tapTimes`, or null for fewer than two taps. */
export function computeTapTempo(tapTimes: readonly number[]): number | null {
  const intervalCount = tapTimes.length - 1;
  if (intervalCount < 1) return null;
  return clampBpm((MS_PER_MINUTE * intervalCount) / (tapTimes[intervalCount] - tapTimes[0]));
}
