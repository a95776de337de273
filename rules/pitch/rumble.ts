import { BIN_WIDTH, MIN_BIN, MIN_POWER } from './constants';

/** Traffic, ventilation and handling noise lie mostly below 320 Hz. */
const RUMBLE_BIN_COUNT = Math.round(320 / BIN_WIDTH);

/** Approximate ratio of the mean power of noise to its valley power. */
const MEAN_PER_VALLEY = 2;

/** Length of the moving average. One frame has too few bins for a stable estimate. */
const AVERAGE_FRAME_COUNT = 5;

/** Returns the higher of the two minima just outside the main lobe of a peak at `bin`. */
function measureValleyPower(power: Float64Array, bin: number): number {
  const below = Math.min(power[bin - 2], power[bin - 3], power[bin - 4]);
  const above = Math.min(power[bin + 2], power[bin + 3], power[bin + 4]);
  return Math.max(below, above, MIN_POWER);
}

/**
 * Creates a function that raises the low bins of `noiseFloor`, in place, to the level of the rumble.
 * Rumble falls too steeply with frequency for a per-band estimate, above which it would be detected as a bass note.
 */
export function createRumbleEstimator(): (power: Float64Array, noiseFloor: Float64Array) => void {
  const meanLogValleys = new Float64Array(RUMBLE_BIN_COUNT);
  let frameCount = 0;

  return function raiseFloorToRumble(power, noiseFloor) {
    frameCount = Math.min(frameCount + 1, AVERAGE_FRAME_COUNT);
    for (let bin = MIN_BIN; bin < RUMBLE_BIN_COUNT; bin++) {
      meanLogValleys[bin] += (Math.log(measureValleyPower(power, bin)) - meanLogValleys[bin]) / frameCount;
      noiseFloor[bin] = Math.max(noiseFloor[bin], MEAN_PER_VALLEY * Math.exp(meanLogValleys[bin]));
    }
  };
}
