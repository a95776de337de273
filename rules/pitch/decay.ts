import { BIN_COUNT, BIN_WIDTH, MIN_POWER } from './constants';
import { sumPower, type Peak } from './peaks';

/** A peak has risen if it gained 6 dB in one frame and stands 15 dB above the noise, which fluctuates too. */
const MIN_RISE = 4;
const MIN_RISEN_SNR = 30;

/** A frame is an onset if the risen peaks hold this share of its power. */
const ONSET_POWER_SHARE = 0.1;

/** Share of the measured decay that is forgotten per frame, so that a steady sound measures 0 again. */
const RELEASE_RATE = 0.2;

/** Creates a function that returns by how many dB the sound has decayed in recent frames, or 0 at an onset. */
export function createDecayMeter(): (peaks: Peak[], power: Float64Array) => number {
  const previousPower = new Float64Array(BIN_COUNT);
  let referenceLevel = -Infinity;

  function hasRisen({ frequency, power, snr }: Peak): boolean {
    return snr > MIN_RISEN_SNR && power > MIN_RISE * previousPower[Math.round(frequency / BIN_WIDTH)];
  }

  return function measureDecay(peaks, power) {
    const totalPower = sumPower(peaks);
    const level = 10 * Math.log10(totalPower + MIN_POWER);
    const isOnset = sumPower(peaks.filter(hasRisen)) > ONSET_POWER_SHARE * totalPower;
    const decay = isOnset ? 0 : Math.max(0, referenceLevel - level);
    referenceLevel = level + (1 - RELEASE_RATE) * decay;
    previousPower.set(power);
    return decay;
  };
}
