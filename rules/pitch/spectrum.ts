import FFT from 'fft.js';

import { BIN_COUNT, FRAME_SIZE } from './constants';

/**
 * Creates a function that returns a frame's power spectrum, in a buffer that the next call
 * overwrites. A full-scale sine peaks at 1.
 */
export function createSpectrumAnalyzer(): (frame: Float64Array) => Float64Array {
  const fft = new FFT(FRAME_SIZE);
  const hannWindow = Float64Array.from(
    { length: FRAME_SIZE },
    (_, index) => (2 / FRAME_SIZE) * (1 - Math.cos((2 * Math.PI * index) / FRAME_SIZE)),
  );
  const windowed = new Float64Array(FRAME_SIZE);
  const transform = new Float64Array(2 * FRAME_SIZE);
  const power = new Float64Array(BIN_COUNT);

  return function computeSpectrum(frame) {
    for (let index = 0; index < FRAME_SIZE; index++) windowed[index] = frame[index] * hannWindow[index];
    fft.realTransform(transform, windowed);
    for (let bin = 0; bin < BIN_COUNT; bin++) {
      const real = transform[2 * bin];
      const imaginary = transform[2 * bin + 1];
      power[bin] = real * real + imaginary * imaginary;
    }
    return power;
  };
}
