import { MIN_FREQUENCY } from './constants';
import type { Peak } from './peaks';

const OCTAVE_COST = 0.15;

/** Returns the fundamental in Hz whose period best correlates the peaks, or null if none does. */
export function findFundamental(peaks: Peak[]): number | null {
  const totalWeight = peaks.reduce((sum, peak) => sum + peak.weight, 0);
  let best = { frequency: 0, correlation: 0, score: -Infinity };
  for (const anchor of peaks.slice(0, 3)) {
    for (
      let harmonic = 1;
      harmonic <= 12 && anchor.frequency / harmonic >= MIN_FREQUENCY;
      harmonic++
    ) {
      const frequency = anchor.frequency / harmonic;
      let sum = 0;
      for (const peak of peaks)
        sum += peak.weight * Math.cos((2 * Math.PI * peak.frequency) / frequency);
      const correlation = sum / totalWeight;
      const score = correlation + OCTAVE_COST * Math.log2(frequency);
      if (score > best.score) best = { frequency, correlation, score };
    }
  }
  if (best.correlation < 0.5) return null;
  let numerator = 0;
  let denominator = 0;
  let totalSnr = 0;
  for (const peak of peaks) {
    const harmonic = Math.round(peak.frequency / best.frequency);
    if (harmonic === 0 || Math.abs(peak.frequency / harmonic / best.frequency - 1) > 0.02) continue;
    numerator += peak.power * harmonic * peak.frequency;
    denominator += peak.power * harmonic * harmonic;
    totalSnr += peak.snr;
  }
  return totalSnr > 80 ? numerator / denominator : null;
}
