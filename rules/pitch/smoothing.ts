import { isSameNote } from './fundamental';
import type { PitchEstimate } from './harmonicFit';

/** Relative drift of a held note per frame: a third of a cent. */
const DRIFT_PER_FRAME = 0.0002;

/** A change of more than this many standard errors is a pitch change rather than noise. */
const CHANGE_THRESHOLD = 3;

/**
 * Returns `estimate` averaged with `previous` by one step of a Kalman filter. The predicted variance grows
 * with any change that noise can't explain, so vibrato and slides pass through without lag.
 */
export function smoothEstimate(estimate: PitchEstimate, previous: PitchEstimate | null): PitchEstimate {
  if (previous === null || !isSameNote(estimate.frequency, previous.frequency)) return estimate;

  const change = estimate.frequency - previous.frequency;
  const predictedVariance = Math.max(
    previous.standardError ** 2 + (DRIFT_PER_FRAME * previous.frequency) ** 2,
    change ** 2 - (CHANGE_THRESHOLD * estimate.standardError) ** 2,
  );
  const gain = predictedVariance / (predictedVariance + estimate.standardError ** 2);
  return {
    ...estimate,
    frequency: previous.frequency + gain * change,
    standardError: Math.sqrt(gain) * estimate.standardError,
  };
}
