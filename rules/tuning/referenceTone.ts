import { MIN_LOOP_SECONDS, normalizeToPcm, OUTPUT_SAMPLE_RATE } from '@/rules/audio/pcm';
import type { Pcm } from '@/rules/audio/types';

/** Rounding a segment of this length to whole samples detunes it by under 0.1 cent. */
const SEGMENT_SECONDS = 0.2;
const PEAK = 0.9;
/** A phone's speaker plays little below 400 Hz, so a low note is carried by its harmonics up to here. */
const HARMONIC_LIMIT_HZ = 2000;
const MIN_HARMONIC_COUNT = 3;
const LOW_PASS_CUTOFF_HZ = 600;

/** Renders a whole number of cycles in a whole number of samples, so that the end joins the start. */
function renderSegment(frequency: number): Pcm {
  const cycleCount = Math.ceil(frequency * SEGMENT_SECONDS);
  const samples = new Float32Array(Math.round((cycleCount / frequency) * OUTPUT_SAMPLE_RATE));
  const harmonicCount = Math.max(MIN_HARMONIC_COUNT, Math.floor(HARMONIC_LIMIT_HZ / frequency));

  for (let harmonic = 1; harmonic <= harmonicCount; harmonic++) {
    // Schroeder's phases, limited to 0 and π, lower the crest factor, so the same peak is louder.
    const sign = (-1) ** Math.floor(harmonic ** 2 / (2 * harmonicCount));
    const amplitude = sign / Math.hypot(1, (harmonic * frequency) / LOW_PASS_CUTOFF_HZ);
    const phaseStep = (2 * Math.PI * harmonic * cycleCount) / samples.length;
    for (let index = 0; index < samples.length; index++)
      samples[index] += amplitude * Math.sin(phaseStep * index);
  }
  return normalizeToPcm(samples, PEAK);
}

export function renderToneLoop(frequency: number): Pcm {
  const segment = renderSegment(frequency);
  const segmentCount = Math.ceil((MIN_LOOP_SECONDS * OUTPUT_SAMPLE_RATE) / segment.length);
  const loop = new Int16Array(segmentCount * segment.length);
  for (let offset = 0; offset < loop.length; offset += segment.length) loop.set(segment, offset);
  return loop;
}
