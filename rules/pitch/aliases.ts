import { sumPower, type Peak } from './peaks';

/** Power gain of the resampler, at most, for input that folds back below MAX_FREQUENCY: -30 dB. */
const STOPBAND_GAIN = 1e-3;

const PROBE_COUNT = 64;

/** Returns the power of the first difference of `hop`, which excludes DC and bass, from evenly spaced probes. */
function estimateTreblePower(hop: Float32Array): number {
  let sum = 0;
  for (let probe = 0; probe < PROBE_COUNT; probe++) {
    const index = Math.floor((probe * (hop.length - 1)) / PROBE_COUNT);
    sum += (hop[index + 1] - hop[index]) ** 2;
  }
  return sum / PROBE_COUNT;
}

/**
 * Returns `peaks` without the resampler's artifacts: images above the Nyquist frequency of `sampleRate`,
 * and every peak if together they are no louder than the aliases of the treble in `hop`.
 */
export function removeAliases(peaks: Peak[], hop: Float32Array, sampleRate: number): Peak[] {
  if (sumPower(peaks) < STOPBAND_GAIN * estimateTreblePower(hop)) return [];
  return peaks.filter((peak) => peak.frequency < sampleRate / 2);
}
