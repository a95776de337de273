import { BIN_COUNT, BIN_WIDTH, MIN_FREQUENCY } from './constants';

export type Peak = { frequency: number; power: number; snr: number; weight: number };

const MIN_SNR = 12;
const DYNAMIC_RANGE = 1e-4;
const COMPRESSION = 0.45;

/** Returns the spectrum's local maxima above the noise floor, by descending weight. */
export function findPeaks(power: Float64Array, noiseFloor: Float64Array): Peak[] {
  const peaks: Peak[] = [];
  let maxPower = 0;
  for (let bin = Math.round(MIN_FREQUENCY / BIN_WIDTH); bin < BIN_COUNT - 1; bin++) {
    const center = power[bin];
    if (center < MIN_SNR * noiseFloor[bin] || center <= power[bin - 1] || center < power[bin + 1])
      continue;
    const below = Math.sqrt(power[bin - 1]);
    const above = Math.sqrt(power[bin + 1]);
    const offset = (2 * (above - below)) / (below + 2 * Math.sqrt(center) + above);
    const snr = center / noiseFloor[bin];
    peaks.push({
      frequency: (bin + offset) * BIN_WIDTH,
      power: center,
      snr,
      weight: center ** COMPRESSION * (1 - MIN_SNR / snr),
    });
    maxPower = Math.max(maxPower, center);
  }
  return peaks
    .filter((peak) => peak.power > maxPower * DYNAMIC_RANGE)
    .sort((a, b) => b.weight - a.weight)
    .slice(0, 24);
}
