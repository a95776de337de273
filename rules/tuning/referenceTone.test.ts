import * as fc from 'fast-check';
import FFT from 'fft.js';

import { OUTPUT_SAMPLE_RATE } from '@/rules/audio/pcm';
import type { Pcm } from '@/rules/audio/types';
import { A4_RANGE } from '@/rules/records/limits';

import { getNoteFrequency, measureCents, NOTE_RANGE } from './notes';
import { renderToneLoop } from './referenceTone';

const FFT_SIZE = 32_768;
const frequencies = fc
  .tuple(fc.integer(NOTE_RANGE), fc.integer(A4_RANGE))
  .map(([note, a4Hz]) => getNoteFrequency(note, a4Hz));

/** The phase of the component near `frequency`, in a Hann window of half a second from `offset`. */
function measurePhase(loop: Pcm, frequency: number, offset: number): number {
  const { cos, sin, PI } = Math;
  const length = OUTPUT_SAMPLE_RATE / 2;
  let sineSum = 0;
  let cosineSum = 0;
  for (let index = 0; index < length; index++) {
    const sample = loop[offset + index] * sin((PI * index) / length) ** 2;
    const angle = (2 * PI * frequency * (offset + index)) / OUTPUT_SAMPLE_RATE;
    sineSum += sample * sin(angle);
    cosineSum += sample * cos(angle);
  }
  return Math.atan2(cosineSum, sineSum);
}

function measureEnergyAbove(loop: Pcm, cutoffHz: number): number {
  const fft = new FFT(FFT_SIZE);
  const spectrum: number[] = fft.createComplexArray();
  fft.realTransform(spectrum, loop.subarray(0, FFT_SIZE));
  const cutoffBin = Math.round((cutoffHz * FFT_SIZE) / OUTPUT_SAMPLE_RATE);
  return spectrum.slice(2 * cutoffBin, FFT_SIZE).reduce((sum, value) => sum + value ** 2, 0);
}

test('the fundamental is within 0.1 cent of the requested frequency', () => {
  fc.assert(
    fc.property(frequencies, (frequency) => {
      const loop = renderToneLoop(frequency);
      const phaseDrift = measurePhase(loop, frequency, OUTPUT_SAMPLE_RATE) - measurePhase(loop, frequency, 0);
      const actualFrequency = frequency + phaseDrift / (2 * Math.PI);
      expect(Math.abs(measureCents(actualFrequency, frequency))).toBeLessThan(0.1);
    }),
    { numRuns: 20 },
  );
});

// A sum of sines is odd about its start, so a seamless loop ends with its first samples negated and reversed.
test('the waveform continues across the seam', () => {
  fc.assert(
    fc.property(frequencies, (frequency) => {
      const loop = renderToneLoop(frequency);
      const errors = [1, 2, 3, 4].map((index) => Math.abs(loop[index] + loop[loop.length - index]));
      expect(Math.max(Math.abs(loop[0]), ...errors)).toBeLessThanOrEqual(1);
    }),
    { numRuns: 20 },
  );
});

test.each([30.87, 41.2, 65.41, 82.41, 196])(
  'a tone at %d Hz has over 40%% of its energy above 400 Hz, where a phone speaker works',
  (frequency) => {
    const loop = renderToneLoop(frequency);

    expect(measureEnergyAbove(loop, 400) / measureEnergyAbove(loop, 0)).toBeGreaterThan(0.4);
  },
);
