import { ANALYSIS_RATE, FRAME_SIZE, MAX_FREQUENCY } from './constants';

/** Fractional positions between two input samples that have their own kernel. */
const PHASE_COUNT = 64;

/** Kernel length in periods of the cutoff frequency. */
const KERNEL_PERIODS = 1.8;

function createKernel(tapCount: number, cutoff: number, fraction: number): Float64Array {
  const kernel = Float64Array.from({ length: tapCount }, (_, tap) => {
    const offset = tap + 1 - tapCount / 2 - fraction;
    const angle = 2 * Math.PI * cutoff * offset;
    const sinc = angle === 0 ? 1 : Math.sin(angle) / angle;
    return sinc * (0.54 + 0.46 * Math.cos((2 * Math.PI * offset) / tapCount));
  });
  const gain = kernel.reduce((sum, coefficient) => sum + coefficient, 0);
  return kernel.map((coefficient) => coefficient / gain);
}

/** Creates a function that takes one hop of input and returns the latest frame at ANALYSIS_RATE. */
export function createResampler(
  sampleRate: number,
  hopSize: number,
): (hop: Float32Array) => Float64Array {
  const step = sampleRate / ANALYSIS_RATE;
  const cutoff = Math.min(MAX_FREQUENCY / sampleRate, 0.44);
  const tapCount = Math.max(16, Math.ceil(KERNEL_PERIODS / cutoff));
  const kernels = Array.from({ length: PHASE_COUNT }, (_, phase) =>
    createKernel(tapCount, cutoff, phase / PHASE_COUNT),
  );
  const input = new Float32Array(tapCount + hopSize);
  const frame = new Float64Array(FRAME_SIZE);
  let position = 0;

  return function resampleHop(hop) {
    input.copyWithin(0, hopSize);
    input.set(hop, tapCount);
    const outputCount = Math.ceil((hopSize - position) / step);
    frame.copyWithin(0, outputCount);
    for (let index = FRAME_SIZE - outputCount; index < FRAME_SIZE; index++) {
      const start = position | 0;
      const kernel = kernels[((position - start) * PHASE_COUNT) | 0];
      let sum = 0;
      for (let tap = 0; tap < tapCount; tap++) sum += kernel[tap] * input[start + tap];
      frame[index] = Number.isFinite(sum) ? sum : 0;
      position += step;
    }
    position -= hopSize;
    return frame;
  };
}
