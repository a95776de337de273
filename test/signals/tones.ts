import { convertDecibelsToGain, DEFAULT_SAMPLE_RATE, generateSilence, scaleToLevel } from './samples';

// Bound once, because a lookup of the global Math for each sample is slow in Jest's sandbox.
const { PI, sin } = Math;

export type ToneOptions = {
  /** In Hz, constant or as a function of the time in seconds. */
  frequency: number | ((seconds: number) => number);
  seconds?: number;
  sampleRate?: number;
  /** Relative amplitude of each harmonic, from the fundamental up. The default is a sine. */
  harmonics?: number[];
  /** The coefficient B of a stiff string. `frequency` remains that of the first partial. */
  inharmonicity?: number;
  /** RMS in dBFS, before any decay. */
  level?: number;
  /** In dB per second. */
  decayRate?: number;
};

export const SAWTOOTH_HARMONICS = Array.from({ length: 8 }, (_, index) => 1 / (index + 1));
export const HUM_HARMONICS = [1, 0.8, 0.5, 0.2, 0.2];

/** Returns the frequency of partial `harmonic` of a stiff string, relative to its first partial. */
function computePartialRatio(harmonic: number, inharmonicity: number): number {
  return harmonic * Math.sqrt((1 + inharmonicity * harmonic ** 2) / (1 + inharmonicity));
}

/** Generates a band-limited tone with continuous phase. */
export function generateTone({
  frequency,
  seconds = 0.5,
  sampleRate = DEFAULT_SAMPLE_RATE,
  harmonics = [1],
  inharmonicity = 0,
  level = -25,
  decayRate = 0,
}: ToneOptions): Float32Array {
  const partials = harmonics.map((amplitude, index) => ({
    amplitude,
    ratio: computePartialRatio(index + 1, inharmonicity),
  }));
  let phase = 0;
  const tone = generateSilence(seconds, sampleRate).map((_, index) => {
    const fundamental = typeof frequency === 'number' ? frequency : frequency(index / sampleRate);
    phase += (2 * PI * fundamental) / sampleRate;
    return partials.reduce(
      (sum, { amplitude, ratio }) =>
        ratio * fundamental < sampleRate / 2 ? sum + amplitude * sin(ratio * phase) : sum,
      0,
    );
  });
  return scaleToLevel(tone, level).map(
    (sample, index) => sample * convertDecibelsToGain((-decayRate * index) / sampleRate),
  );
}

/** Creates a `frequency` option that modulates `center` Hz by ±`depthCents` at `rate` Hz. */
export function createVibrato(center: number, depthCents: number, rate = 5.5): (seconds: number) => number {
  return (seconds) => transposeByCents(center, depthCents * sin(2 * PI * rate * seconds));
}

export function transposeByCents(frequency: number, cents: number): number {
  return frequency * 2 ** (cents / 1200);
}

export function convertMidiToFrequency(midi: number): number {
  return transposeByCents(440, 100 * (midi - 69));
}
