import { MAX_HARMONIC, type Candidate } from './fundamental';
import type { Peak } from './peaks';

export type PitchEstimate = Candidate & {
  /** Standard error in Hz of `frequency` due to noise. */
  standardError: number;
  /** The peaks that are harmonics of `frequency`. */
  partials: Peak[];
};

/** A peak matches a harmonic within RELATIVE_TOLERANCE of its frequency plus ABSOLUTE_TOLERANCE Hz. */
const RELATIVE_TOLERANCE = 0.015;
const ABSOLUTE_TOLERANCE = 2;

/** Harmonic number that counts half. The upper partials of a stiff string are sharp. */
const ROLL_OFF_HARMONIC = 6;

/** Refines `candidate` by a weighted least-squares fit to its harmonics. Returns null if no peak is one. */
export function fitHarmonics(peaks: Peak[], candidate: Candidate): PitchEstimate | null {
  const partials: Peak[] = [];
  let totalWeight = 0;
  let frequencySum = 0;
  let varianceSum = 0;

  for (const peak of peaks) {
    const harmonic = Math.round(peak.frequency / candidate.frequency);
    const expected = harmonic * candidate.frequency;
    const tolerance = RELATIVE_TOLERANCE * expected + ABSOLUTE_TOLERANCE;
    if (harmonic > MAX_HARMONIC || Math.abs(peak.frequency - expected) > tolerance) continue;

    const weight = (peak.power * harmonic ** 2) / (1 + (harmonic / ROLL_OFF_HARMONIC) ** 4);
    partials.push(peak);
    totalWeight += weight;
    frequencySum += (weight * peak.frequency) / harmonic;
    varianceSum += ((weight * peak.standardError) / harmonic) ** 2;
  }

  if (partials.length === 0) return null;
  return {
    frequency: frequencySum / totalWeight,
    correlation: candidate.correlation,
    standardError: Math.sqrt(varianceSum) / totalWeight,
    partials,
  };
}
