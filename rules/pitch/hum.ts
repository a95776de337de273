import type { PitchEstimate } from './harmonicFit';
import { sumPower, type Peak } from './peaks';

const MAINS_FREQUENCIES = [50, 60];
const HARMONIC_COUNT = 6;
const MAINS_HARMONICS = MAINS_FREQUENCIES.flatMap((mains) =>
  Array.from({ length: HARMONIC_COUNT }, (_, index) => (index + 1) * mains),
);

/** Relative deviation of a power grid from its nominal frequency. */
const MAINS_TOLERANCE = 0.001;

/** A peak up to 6 dB above the learned level of its mains harmonic is hum. */
const LEVEL_MARGIN = 4;

/** Weight of the newest frame in a learned level. */
const LEARNING_RATE = 0.3;

/** Below 23 dB, noise can mask every harmonic of the hum except its strongest. */
const MAX_MASKED_HUM_SNR = 200;

/** -45 dBFS. Transformers buzz at twice the mains frequency, more quietly than an instrument plays. */
const MAX_BUZZ_POWER = 3e-5;

/** In standard errors. The limit for a pitch is tighter, because a note within it gets no reading. */
const MAX_PEAK_DEVIATION = 5;
const MAX_PITCH_DEVIATION = 3;

export type HumFilter = {
  /** Returns `peaks` without those that the learned hum explains. */
  removeHum(peaks: Peak[]): Peak[];
  /** Updates the learned levels from the peaks of a frame in which no note sounds. */
  learnHum(peaks: Peak[]): void;
};

/** Returns by how many standard errors a frequency lies outside the grid's tolerance of `nominal` Hz. */
function measureDeviation({ frequency, standardError }: Peak | PitchEstimate, nominal: number): number {
  return (Math.abs(frequency - nominal) - MAINS_TOLERANCE * nominal) / standardError;
}

function matchesFrequency(peak: Peak, nominal: number): boolean {
  return measureDeviation(peak, nominal) < MAX_PEAK_DEVIATION;
}

export function isMainsHarmonic(peak: Peak): boolean {
  return MAINS_HARMONICS.some((frequency) => matchesFrequency(peak, frequency));
}

/** Returns the highest mains harmonic that can be detected as the fundamental of hum with these `partials`. */
function getMaxHumHarmonic(partials: Peak[]): number {
  if (partials.every(({ snr }) => snr < MAX_MASKED_HUM_SNR)) return HARMONIC_COUNT;
  return sumPower(partials) < MAX_BUZZ_POWER ? 2 : 1;
}

/** Returns whether `estimate` is the mains frequency, or a low-level harmonic of it. */
export function isMainsHum(estimate: PitchEstimate): boolean {
  const maxHarmonic = getMaxHumHarmonic(estimate.partials);
  return MAINS_FREQUENCIES.some((mains) => {
    const harmonic = Math.round(estimate.frequency / mains);
    return harmonic <= maxHarmonic && measureDeviation(estimate, harmonic * mains) < MAX_PITCH_DEVIATION;
  });
}

/** Creates a filter that learns the level of each mains harmonic between notes. */
export function createHumFilter(): HumFilter {
  const harmonics = MAINS_HARMONICS.map((frequency) => ({ frequency, power: 0 }));

  function isHumPeak(peak: Peak): boolean {
    return harmonics.some(
      ({ frequency, power }) => peak.power < LEVEL_MARGIN * power && matchesFrequency(peak, frequency),
    );
  }

  return {
    removeHum: (peaks) => peaks.filter((peak) => !isHumPeak(peak)),
    learnHum(peaks) {
      for (const harmonic of harmonics) {
        const power = peaks.find((peak) => matchesFrequency(peak, harmonic.frequency))?.power ?? 0;
        harmonic.power += LEARNING_RATE * (power - harmonic.power);
      }
    },
  };
}
