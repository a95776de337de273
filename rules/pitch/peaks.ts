import { BIN_COUNT, BIN_WIDTH, MIN_BIN } from './constants';

export type Peak = {
  /** In Hz, interpolated between bins. */
  frequency: number;
  /** Standard error in Hz of `frequency` due to noise. */
  standardError: number;
  power: number;
  /** Ratio of `power` to the noise floor. */
  snr: number;
};

/** 7 dB, which fewer than 1% of noise bins exceed. */
export const MIN_PEAK_SNR = 5;

/** Standard error in Hz of an interpolated frequency at an SNR of 1. */
const UNIT_STANDARD_ERROR = 0.6 * BIN_WIDTH;

/** Returns a sine's offset in bins from `bin`, by the three-point formula for a Hann window. */
function interpolateOffset(power: Float64Array, bin: number): number {
  const below = Math.sqrt(power[bin - 1]);
  const center = Math.sqrt(power[bin]);
  const above = Math.sqrt(power[bin + 1]);
  return (2 * (above - below)) / (below + 2 * center + above);
}

/** Returns the local maxima of `power` that stand above `noiseFloor`, by ascending frequency. */
export function findPeaks(power: Float64Array, noiseFloor: Float64Array): Peak[] {
  const peaks: Peak[] = [];
  for (let bin = MIN_BIN; bin < BIN_COUNT - 1; bin++) {
    const snr = power[bin] / noiseFloor[bin];
    if (snr > MIN_PEAK_SNR && power[bin] > power[bin - 1] && power[bin] >= power[bin + 1]) {
      peaks.push({
        frequency: (bin + interpolateOffset(power, bin)) * BIN_WIDTH,
        standardError: UNIT_STANDARD_ERROR / Math.sqrt(snr),
        power: power[bin],
        snr,
      });
    }
  }
  return peaks;
}

export function sumPower(peaks: Peak[]): number {
  return peaks.reduce((sum, peak) => sum + peak.power, 0);
}
