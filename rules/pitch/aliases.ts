import { sumPower, type Peak } from './peaks';

/** Power gain of the resampler, at most, for input that folds back below MAX_FREQUENCY: -30 dB. */
const STOPBAND_GAIN = 1e-3;

const SUBSAMPLE_COUNT = 64;

/** Returns the power of the first difference of `hop`, which excludes DC and bass, from evenly spaced subsamples. */
function estimateTreblePower(hop: Float32Array): number {
  let sum = 0;
  for (let subsample = 0; subsample < SUBSAMPLE_COUNT; subsample++) {
    const index = Math.floor((subsample * (hop.length - 1)) / SUBSAMPLE_COUNT);
    sum += (hop[index + 1] - hop[index]) ** 2;
  }
  return sum / SUBSAMPLE_COUNT;
}

/**
 * Returns `peaks` without the resampler's artifacts: images above the Nyquist frequency of `sampleRate`,
 * and every peak if together they are no louder than the aliases of the treble in `hop`.
 */
export function removeAliases(peaks: Peak[], hop: Float32Array, sampleRate: number): Peak[] {
  if (sumPower(peaks) < STOPBAND_GAIN * estimateTreblePower(hop)) return [];
  return peaks.filter((peak) => peak.frequency < sampleRate / 2);
}
