import { ANALYSIS_RATE, FRAME_SIZE } from './constants';

/** Low-pass cutoff in Hz. The roll-off at C8 attenuates tone and noise alike, so it costs no SNR. */
const CUTOFF_FREQUENCY = 4000;

/** Kernel length in output samples, and its minimum in input samples: 16 taps at every rate up to 48 kHz. */
const KERNEL_LENGTH = 4;
const MIN_TAP_COUNT = 16;

/** Shape of the Kaiser window, for a stopband of about -40 dB. */
const KAISER_BETA = 3.4;

/** Number of fractional positions between two input samples that have their own kernel. */
const PHASE_COUNT = 96;

/** Returns the modified Bessel function I0(x), by its power series. */
function computeBesselI0(x: number): number {
  let sum = 1;
  let term = 1;
  for (let order = 1; term > 1e-12; order++) {
    term *= (x / (2 * order)) ** 2;
    sum += term;
  }
  return sum;
}

/** Returns a Kaiser-windowed sinc of unit gain. `cutoff` is in cycles per sample, `delay` in samples. */
function createKernel(tapCount: number, cutoff: number, delay: number): number[] {
  const kernel = Array.from({ length: tapCount }, (_, tap) => {
    const offset = tap + 1 - tapCount / 2 - delay;
    const angle = 2 * Math.PI * cutoff * offset;
    const sinc = angle === 0 ? 1 : Math.sin(angle) / angle;
    return sinc * computeBesselI0(KAISER_BETA * Math.sqrt(1 - ((2 * offset) / tapCount) ** 2));
  });
  const gain = kernel.reduce((sum, coefficient) => sum + coefficient, 0);
  return kernel.map((coefficient) => coefficient / gain);
}

/** Returns the dot product of `kernel` and `input` from `start` on. */
function convolveAt(input: Float32Array, start: number, kernel: number[]): number {
  let sum = 0;
  for (let tap = kernel.length - 1; tap >= 0; tap--) sum += kernel[tap] * input[start + tap];
  return sum;
}

/**
 * Creates a polyphase resampler. It takes `hopSize` samples at `sampleRate` and returns the latest
 * FRAME_SIZE samples at ANALYSIS_RATE, in a buffer that the next call overwrites. Output samples that
 * depend on a non-finite input sample are 0.
 */
export function createResampler(sampleRate: number, hopSize: number): (hop: Float32Array) => Float64Array {
  const step = sampleRate / ANALYSIS_RATE;
  const tapCount = Math.max(MIN_TAP_COUNT, Math.ceil(KERNEL_LENGTH * step));
  const kernels = Array.from({ length: PHASE_COUNT + 1 }, (_, phase) =>
    createKernel(tapCount, CUTOFF_FREQUENCY / sampleRate, phase / PHASE_COUNT),
  );
  const input = new Float32Array(tapCount + hopSize);
  const frame = new Float64Array(FRAME_SIZE);
  let firstPosition = 0;

  return function resampleHop(hop) {
    input.copyWithin(0, hopSize);
    input.set(hop, tapCount);
    const outputCount = Math.ceil((hopSize - firstPosition) / step);
    const outputOffset = FRAME_SIZE - outputCount;
    frame.copyWithin(0, outputCount);

    for (let index = 0; index < outputCount; index++) {
      const position = firstPosition + index * step;
      const start = Math.floor(position);
      const sample = convolveAt(input, start, kernels[Math.round((position - start) * PHASE_COUNT)]);
      frame[outputOffset + index] = Number.isFinite(sample) ? sample : 0;
    }
    firstPosition = Math.max(0, firstPosition + outputCount * step - hopSize);
    return frame;
  };
}
