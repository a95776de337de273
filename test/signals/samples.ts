export const DEFAULT_SAMPLE_RATE = 48000;

export function generateSilence(seconds: number, sampleRate = DEFAULT_SAMPLE_RATE): Float32Array {
  return new Float32Array(Math.round(seconds * sampleRate));
}

/** Returns the sum of `signals`, as long as the longest. */
export function mixSignals(...signals: Float32Array[]): Float32Array {
  const sum = new Float32Array(Math.max(...signals.map(({ length }) => length)));
  for (const signal of signals) signal.forEach((sample, index) => (sum[index] += sample));
  return sum;
}

export function concatenateSignals(...signals: Float32Array[]): Float32Array {
  const sequence = new Float32Array(signals.reduce((sum, { length }) => sum + length, 0));
  let offset = 0;
  for (const signal of signals) {
    sequence.set(signal, offset);
    offset += signal.length;
  }
  return sequence;
}

export function convertDecibelsToGain(decibels: number): number {
  return 10 ** (decibels / 20);
}

/** Returns `signal` scaled to an RMS of `level` dBFS. */
export function scaleToLevel(signal: Float32Array, level: number): Float32Array {
  const energy = signal.reduce((sum, sample) => sum + sample ** 2, 0);
  const gain = convertDecibelsToGain(level) * Math.sqrt(signal.length / energy);
  return signal.map((sample) => gain * sample);
}

/** First-order low-pass with its corner at `cutoff` Hz. */
export function applyLowPass(
  signal: Float32Array,
  cutoff: number,
  sampleRate = DEFAULT_SAMPLE_RATE,
): Float32Array {
  const feedback = Math.exp((-2 * Math.PI * cutoff) / sampleRate);
  let output = 0;
  return signal.map((sample) => {
    output = feedback * output + (1 - feedback) * sample;
    return output;
  });
}

/** First-order high-pass with its corner at `cutoff` Hz. */
export function applyHighPass(
  signal: Float32Array,
  cutoff: number,
  sampleRate = DEFAULT_SAMPLE_RATE,
): Float32Array {
  return applyLowPass(signal, cutoff, sampleRate).map((bass, index) => signal[index] - bass);
}
