import { buildPeak } from '@/test/signals/peaks';
import { measureTrackingError } from '@/test/signals/readings';
import { mixSignals } from '@/test/signals/samples';
import { generateTone, HUM_HARMONICS, SAWTOOTH_HARMONICS } from '@/test/signals/tones';

import { correctOctave } from './octave';
import type { Peak } from './peaks';

describe('correctOctave', () => {
  const candidate = { frequency: 220, correlation: 0.9 };

  function buildPeaks(multiples: number[], power: number): Peak[] {
    return multiples.map((multiple) => buildPeak(110 * multiple, { power }));
  }

  function correctFrequency(extraPeaks: Peak[], previousFrequency: number | null = null): number {
    return correctOctave([...buildPeaks([2, 4, 6], 1), ...extraPeaks], candidate, previousFrequency)
      .frequency;
  }

  test('selects the lower octave for three odd harmonics', () => {
    expect(correctFrequency(buildPeaks([3, 5, 7], 0.1))).toBe(110);
  });

  test('keeps the candidate for two odd harmonics', () => {
    expect(correctFrequency(buildPeaks([3, 5], 0.1))).toBe(220);
  });

  test('sustains the lower octave with two odd harmonics', () => {
    expect(correctFrequency(buildPeaks([3, 5], 0.1), 110)).toBe(110);
  });

  test('ignores a lower octave 20 dB below the candidate', () => {
    expect(correctFrequency(buildPeaks([1, 3, 5], 0.01))).toBe(220);
  });

  test('ignores a second note a fifth above the candidate', () => {
    expect(correctFrequency(buildPeaks([3, 9, 15], 0.1))).toBe(220);
  });

  test('ignores odd harmonics among unmatched peaks of equal power', () => {
    expect(correctFrequency(buildPeaks([2.5, 3, 4.6, 5, 6.4, 7], 0.1))).toBe(220);
  });
});

describe('tracker', () => {
  const harmonics = Array.from({ length: 20 }, (_, index) => 1 / Math.sqrt(index + 1));

  test.each([65.41, 87.31, 130.81])(
    'reads a reed at %d Hz that is 12 dB below its coupled octave',
    (frequency) => {
      const coupledReeds = mixSignals(
        generateTone({ frequency, harmonics, level: -37 }),
        generateTone({ frequency: 2 * frequency, harmonics, level: -25 }),
      );
      expect(measureTrackingError(coupledReeds, frequency)).toBeLessThan(1);
    },
  );

  test('does not count 50 Hz hum under G2 as the odd harmonics of G1', () => {
    const samples = mixSignals(
      generateTone({ frequency: 98, harmonics: SAWTOOTH_HARMONICS, level: -25 }),
      generateTone({ frequency: 50, harmonics: HUM_HARMONICS, level: -40 }),
    );
    expect(measureTrackingError(samples, 98)).toBeLessThan(3);
  });
});
