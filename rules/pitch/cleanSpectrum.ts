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

/** Corner in Hz of a second-order high-pass that discounts the thump of a pluck or a hammer. */
const HIGH_PASS_FREQUENCY = 100;

/** Merges each peak into a stronger one within MERGE_TOLERANCE, at their power-weighted mean frequency. */
function mergeSidebands(peaks: Peak[]): Peak[] {
  const merged: Peak[] = [];
  for (const peak of [...peaks].sort((first, second) => second.power - first.power)) {
    const carrier = merged.find(
      ({ frequency }) => Math.abs(peak.frequency / frequency - 1) < MERGE_TOLERANCE,
    );
    if (carrier) {
      carrier.power += peak.power;
      carrier.snr += peak.snr - MIN_PEAK_SNR;
      carrier.frequency += ((peak.frequency - carrier.frequency) * peak.power) / carrier.power;
    } else {
      merged.push({ ...peak });
    }
  }
  return merged;
}

/** The SNR factor favours narrow partials over broad resonances; the weight is 0 at MIN_PEAK_SNR. */
function computeWeight({ frequency, power, snr }: Peak): number {
  const filteredPower = power / (1 + (HIGH_PASS_FREQUENCY / frequency) ** 4);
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
