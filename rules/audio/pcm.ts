import type { Pcm } from './types';

/** Sample rate in Hz of everything that the app plays: the native output rate of current phones. */
export const OUTPUT_SAMPLE_RATE = 48_000;

/** A phone's player is not guaranteed to be gapless at a loop's seam, so loops are long and seams rare. */
export const MIN_LOOP_SECONDS = 30;

const FULL_SCALE = 32_767;

/** Quantizes `samples`, scaled so that the largest magnitude is `peak` (0 to 1) of full scale. */
export function normalizeToPcm(samples: Float32Array, peak: number): Pcm {
  const maxMagnitude = samples.reduce((max, sample) => Math.max(max, Math.abs(sample)), 0);
  const gain = (peak * FULL_SCALE) / maxMagnitude;
  return new Int16Array(samples.map((sample) => Math.round(sample * gain)));
}

export function convertToFloat(pcm: Pcm): Float32Array<ArrayBuffer> {
  const samples = new Float32Array(pcm.length);
  for (let index = 0; index < pcm.length; index++) samples[index] = pcm[index] / FULL_SCALE;
  return samples;
}
