import { BIN_COUNT } from './constants';

const BAND_SIZE = 40;
const QUANTILE = 0.3;
const MIN_NOISE_POWER = 1e-12;

/** Creates a function that estimates the mean noise power of each bin from the valleys of a spectrum. */
export function createNoiseFloorEstimator(): (power: Float64Array) => Float64Array {
  const bandCount = Math.floor(BIN_COUNT / BAND_SIZE);
  const sorted = new Float64Array(BAND_SIZE);
  const levels = new Float64Array(bandCount);
  const floor = new Float64Array(BIN_COUNT);

  return function estimateNoiseFloor(power) {
    for (let band = 0; band < bandCount; band++) {
      sorted.set(power.subarray(band * BAND_SIZE, (band + 1) * BAND_SIZE));
      const quantile = sorted.sort()[Math.floor(QUANTILE * BAND_SIZE)];
      levels[band] = Math.max(MIN_NOISE_POWER, quantile / -Math.log(1 - QUANTILE));
    }
    for (let band = 0; band < bandCount; band++) {
      const below = levels[Math.max(0, band - 1)];
      const above = levels[Math.min(bandCount - 1, band + 1)];
      floor.fill(Math.sqrt(levels[band] * Math.sqrt(below * above)), band * BAND_SIZE);
    }
    return floor;
  };
}
