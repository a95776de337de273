import { applyLowPass, DEFAULT_SAMPLE_RATE, generateSilence, scaleToLevel } from './samples';

export type NoiseOptions = {
  /** Spectral slope: 0, -3 or -6 dB per octave. */
  color: 'white' | 'pink' | 'brown';
  seconds: number;
  /** RMS in dBFS. */
  level: number;
  sampleRate?: number;
  seed?: number;
};

const PINK_OCTAVE_COUNT = 11;
const BROWN_CORNER_FREQUENCY = 10;

/** Creates a linear congruential generator of numbers from 0 up to 1. */
export function createRandomGenerator(seed: number): () => number {
  let state = Math.imul(seed, 2654435761) >>> 0;
  return () => {
    state = (1664525 * state + 1013904223) >>> 0;
    return state / 2 ** 32;
  };
}

/** The Voss-McCartney algorithm: a sum of random values, each held twice as long as the one before. */
function createPinkSource(nextRandom: () => number): () => number {
  const values = new Float64Array(PINK_OCTAVE_COUNT);
  let sum = 0;
  let sampleCount = 0;
  return () => {
    sampleCount++;
    let octave = 0;
    while (octave < PINK_OCTAVE_COUNT - 1 && (sampleCount >> octave) % 2 === 0) octave++;
    const value = nextRandom() - 0.5;
    sum += value - values[octave];
    values[octave] = value;
    return sum + nextRandom() - 0.5;
  };
}

/** Generates noise that is the same for the same options. */
export function generateNoise({
  color,
  seconds,
  level,
  sampleRate = DEFAULT_SAMPLE_RATE,
  seed = 1,
}: NoiseOptions): Float32Array {
  const nextRandom = createRandomGenerator(seed);
  const noise = generateSilence(seconds, sampleRate).map(
    color === 'pink' ? createPinkSource(nextRandom) : () => nextRandom() - 0.5,
  );
  return scaleToLevel(
    color === 'brown' ? applyLowPass(noise, BROWN_CORNER_FREQUENCY, sampleRate) : noise,
    level,
  );
}

/** Generates a burst of noise at the start of each second, as from a knock or a clap. */
export function generateNoiseBursts(seconds: number, seed = 1): Float32Array {
  const decayLength = 0.06 * DEFAULT_SAMPLE_RATE;
  return generateNoise({ color: 'pink', seconds, level: -20, seed }).map(
    (sample, index) => sample * Math.exp(-(index % DEFAULT_SAMPLE_RATE) / decayLength),
  );
}
