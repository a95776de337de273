import { clamp } from 'es-toolkit/math';

import { findNearestNote, measureCents, type Target } from './notes';

export type Verdict = 'flat' | 'inTune' | 'sharp';

export interface Tuning {
  a4Hz: number;
  /** The strings to choose from: all of a preset's, or the locked one. Empty for chromatic tuning. */
  strings: readonly Target[];
}

export interface Reading {
  frequency: number;
  target: Target;
  /** Deviation from `target`. Beyond ±50 for a string that is far out of tune. */
  cents: number;
  verdict: Verdict;
}

/** The dial and the trace span ± this. */
export const SCALE_CENTS = 50;
export const IN_TUNE_CENTS = 3;
/** A reading that is in tune stays so up to this deviation. */
const IN_TUNE_RELEASE_CENTS = 4;
/** Another target must be this much nearer to replace the current one. */
const TARGET_HYSTERESIS_CENTS = 6;

export function clampToScale(cents: number): number {
  return clamp(cents, -SCALE_CENTS, SCALE_CENTS);
}

/** Compares whole cents, so that the verdict agrees with the displayed figure. */
function getVerdict(cents: number, toleranceCents = IN_TUNE_CENTS): Verdict {
  if (Math.round(Math.abs(cents)) <= toleranceCents) return 'inTune';
  return cents < 0 ? 'flat' : 'sharp';
}

function selectTarget(frequency: number, { a4Hz, strings }: Tuning, currentTarget?: Target): Target {
  const getDistance = (target: Target): number => Math.abs(measureCents(frequency, target.frequency));
  const nearestTarget =
    strings.length === 0
      ? findNearestNote(frequency, a4Hz)
      : strings.reduce((nearest, target) => (getDistance(target) < getDistance(nearest) ? target : nearest));
  return currentTarget && getDistance(currentTarget) - getDistance(nearestTarget) < TARGET_HYSTERESIS_CENTS
    ? currentTarget
    : nearestTarget;
}

/** `previous` is the preceding frame's reading under the same `tuning`, and supplies the hysteresis. */
export function computeReading(frequency: number, tuning: Tuning, previous: Reading | null = null): Reading {
  const target = selectTarget(frequency, tuning, previous?.target);
  const cents = measureCents(frequency, target.frequency);
  const wasInTune = previous?.verdict === 'inTune' && previous.target.note === target.note;
  const verdict = getVerdict(cents, wasInTune ? IN_TUNE_RELEASE_CENTS : IN_TUNE_CENTS);
  return { frequency, target, cents, verdict };
}
