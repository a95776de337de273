import { MIN_FREQUENCY } from './constants';
import { MIN_PEAK_SNR, type Peak } from './peaks';

export type Component = Peak & {
  /** Share of the autocorrelation. The weights of a spectrum sum to 1. */
  weight: number;
};

const MAX_COMPONENT_COUNT = 20;

/** Half a semitone. Vibrato splits one partial into several peaks this close. */
const MERGE_TOLERANCE = 0.03;

/** Exponent on power × SNR. Compression keeps one loud partial from outweighing all the others. */
const COMPRESSION_EXPONENT = 0.18;

/** Corner in Hz of a second-order high-pass that attenuates the transient of a pluck or a hammer. */
const HIGH_PASS_FREQUENCY = 100;

/** Corner in Hz of a first-order low-pass that favours the lower, more harmonic partials of a bright note. */
const LOW_PASS_FREQUENCY = 2000;

/** Partials of one note are at least MIN_FREQUENCY apart, so they are never merged as sidebands. */
function areSidebands(lower: Peak, upper: Peak): boolean {
  return upper.frequency - lower.frequency < Math.min(MERGE_TOLERANCE * lower.frequency, MIN_FREQUENCY);
}

/** Merges each run of sidebands into one peak, at their power-weighted mean frequency. */
function mergeSidebands(peaks: Peak[]): Peak[] {
  const merged: Peak[] = [];
  peaks.forEach((peak, index) => {
    if (index > 0 && areSidebands(peaks[index - 1], peak)) {
      const carrier = merged[merged.length - 1];
      carrier.power += peak.power;
      carrier.snr += peak.snr - MIN_PEAK_SNR;
      carrier.frequency += ((peak.frequency - carrier.frequency) * peak.power) / carrier.power;
      carrier.standardError = Math.min(carrier.standardError, peak.standardError);
    } else {
      merged.push({ ...peak });
    }
  });
  return merged;
}

/** The SNR factor favours narrow partials over broad resonances; the weight is 0 at MIN_PEAK_SNR. */
function computeWeight({ frequency, power, snr }: Peak): number {
  const filteredPower =
    power / (1 + (HIGH_PASS_FREQUENCY / frequency) ** 4) / (1 + (frequency / LOW_PASS_FREQUENCY) ** 2);
  return (filteredPower * snr) ** COMPRESSION_EXPONENT * (1 - MIN_PEAK_SNR / snr);
}

/** Returns the line spectrum that the autocorrelation is computed from, by descending weight. */
export function cleanSpectrum(peaks: Peak[]): Component[] {
  const components = mergeSidebands(peaks)
    .map((peak) => ({ ...peak, weight: computeWeight(peak) }))
    .sort((first, second) => second.weight - first.weight)
    .slice(0, MAX_COMPONENT_COUNT);
  const totalWeight = components.reduce((sum, { weight }) => sum + weight, 0);
  for (const component of components) component.weight /= totalWeight;
  return components;
}
