import { generateNoise } from '@/test/signals/noise';
import { measureMaxCents, measureTrackingError, trackPitch } from '@/test/signals/readings';
import { concatenateSignals, mixSignals } from '@/test/signals/samples';
import { generateTone, SAWTOOTH_HARMONICS } from '@/test/signals/tones';

import {
  averageInharmonicity,
  measureInharmonicity,
  removeInharmonicity,
  type Observation,
} from './inharmonicity';

function buildObservations(harmonics: number[], coefficient: number): Observation[] {
  return harmonics.map((harmonic) => ({
    harmonic,
    frequency: 440 * Math.sqrt(1 + coefficient * harmonic ** 2),
    standardError: 0.1,
    weight: 1,
  }));
}

describe('coefficient', () => {
  test('is measured from the partials of a stiff string', () => {
    expect(measureInharmonicity(buildObservations([1, 2, 3, 4], 0.0007)).coefficient).toBeCloseTo(0.0007, 4);
  });

  test('has a precision of 0 when all partials match one harmonic', () => {
    expect(measureInharmonicity(buildObservations([3, 3], 0.0007)).precision).toBe(0);
  });

  test('is barely changed by a frame of low precision', () => {
    const average = averageInharmonicity(
      { coefficient: 0.005, precision: 1e5 },
      { coefficient: 0.0007, precision: 1e8 },
    );
    expect(average.coefficient).toBeCloseTo(0.0007, 4);
  });

  test.each([
    { name: 'not significant', coefficient: 0.0007, precision: 1e6 },
    { name: 'negative', coefficient: -0.0007, precision: 1e10 },
  ])('is not applied when it is $name', ({ coefficient, precision }) => {
    const observations = buildObservations([1, 2, 3], coefficient);
    expect(removeInharmonicity(observations, { coefficient, precision })).toEqual(observations);
  });
});

describe('tracker', () => {
  const pianoA4 = generateTone({ frequency: 440, harmonics: SAWTOOTH_HARMONICS, inharmonicity: 0.0007 });

  test('reads the first partial of a piano A4', () => {
    expect(measureTrackingError(pianoA4, 440)).toBeLessThan(0.5);
  });

  test('reads the first partial of a piano A4 at an SNR of 8 dB', () => {
    const noise = generateNoise({ color: 'pink', seconds: 0.5, level: -33 });
    expect(measureTrackingError(mixSignals(pianoA4, noise), 440)).toBeLessThan(1);
  });

  test('extrapolates to the missing first partial of a stiff string', () => {
    const tone = generateTone({ frequency: 55, harmonics: [0, 0, 1, 1, 1, 1, 1, 1], inharmonicity: 0.0003 });
    expect(measureTrackingError(tone, 55)).toBeLessThan(0.5);
  });

  test('does not apply the inharmonicity of one note to the next', () => {
    const harmonicTone = generateTone({ frequency: 330, harmonics: SAWTOOTH_HARMONICS });
    const readings = trackPitch(concatenateSignals(pianoA4, harmonicTone));
    expect(measureMaxCents(readings.slice(-3), 330)).toBeLessThan(0.5);
  });
});
