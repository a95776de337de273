import { BIN_COUNT, BIN_WIDTH, MIN_BIN, MIN_POWER } from './constants';

/** Bins per band, 234 Hz: several partials of a low note and the valleys between them. */
const BAND_SIZE = 40;

/** Microphones cut the bass, so the bins below 80 Hz would bias the first band low. */
const FIRST_BIN = Math.round(80 / BIN_WIDTH);

const BAND_COUNT = Math.floor((BIN_COUNT - FIRST_BIN) / BAND_SIZE);

/** Below the median, because the partials of a low note cover more than half of a band's bins. */
const QUANTILE = 0.35;

/** The power of a noise bin is exponentially distributed, which fixes its mean-to-quantile ratio. */
const MEAN_PER_QUANTILE = -1 / Math.log(1 - QUANTILE);

/** The window's leakage counts as noise 45 dB below the strongest bin. */
const LEAKAGE_RATIO = 3e-5;

/** Returns the geometric mean of the levels of `band` and its two neighbours. */
function smoothBandLevel(bandLevels: Float64Array, band: number): number {
  const below = bandLevels[Math.max(0, band - 1)];
  const above = bandLevels[Math.min(BAND_COUNT - 1, band + 1)];
  return Math.cbrt(below * bandLevels[band] * above);
}

/** Fills `noiseFloor` by geometric interpolation between the centres of the bands. */
function interpolateBands(bandLevels: Float64Array, noiseFloor: Float64Array): void {
  let bin = FIRST_BIN + BAND_SIZE / 2;
  let level = smoothBandLevel(bandLevels, 0);
  noiseFloor.fill(level, 0, bin);
  for (let band = 1; band < BAND_COUNT; band++) {
    const ratio = (smoothBandLevel(bandLevels, band) / level) ** (1 / BAND_SIZE);
    for (const end = bin + BAND_SIZE; bin < end; bin++) {
      noiseFloor[bin] = level;
      level *= ratio;
    }
  }
  noiseFloor.fill(level, bin);
}

function addLeakage(power: Float64Array, noiseFloor: Float64Array): void {
  let maxPower = 0;
  for (let bin = MIN_BIN; bin < BIN_COUNT; bin++) if (power[bin] > maxPower) maxPower = power[bin];
  const leakage = LEAKAGE_RATIO * maxPower;
  for (let bin = 0; bin < BIN_COUNT; bin++) noiseFloor[bin] += leakage;
}

/**
 * Creates a function that estimates the mean noise power of each bin, in a buffer that the next call
 * overwrites. It uses one spectrum only, so a held note never becomes part of the noise floor.
 */
export function createNoiseFloorEstimator(): (power: Float64Array) => Float64Array {
  const sortedBand = new Float64Array(BAND_SIZE);
  const bandLevels = new Float64Array(BAND_COUNT);
  const noiseFloor = new Float64Array(BIN_COUNT);

  return function estimateNoiseFloor(power) {
    for (let band = 0; band < BAND_COUNT; band++) {
      const start = FIRST_BIN + band * BAND_SIZE;
      sortedBand.set(power.subarray(start, start + BAND_SIZE));
      sortedBand.sort();
      const level = MEAN_PER_QUANTILE * sortedBand[Math.floor(QUANTILE * BAND_SIZE)];
      bandLevels[band] = Math.max(MIN_POWER, level);
    }

    interpolateBands(bandLevels, noiseFloor);
    addLeakage(power, noiseFloor);
    return noiseFloor;
  };
}
