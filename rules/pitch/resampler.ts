import { ANALYSIS_RATE, FRAME_SIZE } from './constants';

/** Low-pass cutoff in Hz. The roll-off at C8 attenuates tone and noise alike, so it costs no SNR. */
const CUTOFF_FREQUENCY = 4000;

/** Kernel duration: 24 taps at 48 kHz. The resampler's CPU cost is proportional to it. */
const KERNEL_SECONDS = 0.0005;

/** At low input rates a longer kernel is cheap, and is needed to suppress the spectral images. */
const MIN_TAP_COUNT = 20;

/** Number of fractional positions between two input samples that have their own kernel. */
const PHASE_COUNT = 96;

/** Returns a Hamming-windowed sinc of unit gain. `cutoff` is in cycles per sample, `delay` in samples. */
function createKernel(tapCount: number, cutoff: number, delay: number): number[] {
  const kernel = Array.from({ length: tapCount }, (_, tap) => {
    const offset = tap + 1 - tapCount / 2 - delay;
    const angle = 2 * Math.PI * cutoff * offset;
    const sinc = angle === 0 ? 1 : Math.sin(angle) / angle;
    return sinc * (0.54 + 0.46 * Math.cos((2 * Math.PI * offset) / tapCount));
  });
  const gain = kernel.reduce((sum, coefficient) => sum + coefficient, 0);
  return kernel.map((coefficient) => coefficient / gain);
}

/**
 * Creates a polyphase resampler. It takes `hopSize` samples at `sampleRate` and returns the latest
 * FRAME_SIZE samples at ANALYSIS_RATE, in a buffer that the next call overwrites. Output samples that
 * depend on a non-finite input sample are 0.
 */
export function createResampler(sampleRate: number, hopSize: number): (hop: Float32Array) => Float64Array {
  const step = sampleRate / ANALYSIS_RATE;
  const tapCount = Math.max(MIN_TAP_COUNT, Math.round(KERNEL_SECONDS * sampleRate));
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

function convolveAt(input: Float32Array, start: number, kernel: number[]): number {
  let sum = 0;
  for (let tap = kernel.length - 1; tap >= 0; tap--) sum += kernel[tap] * input[start + tap];
  return sum;
}
