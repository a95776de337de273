import { buildPeak } from '@/test/signals/peaks';

import { computeAutocorrelation } from './autocorrelation';

const spectrum = [200, 400, 600, 800].map((frequency) => ({ ...buildPeak(frequency), weight: 0.25 }));

test('is 1 at the period', () => {
  expect(computeAutocorrelation(spectrum, 1 / 200)).toBeCloseTo(1);
});

test('counts only the even harmonics at half the period', () => {
  expect(computeAutocorrelation(spectrum, 1 / 400)).toBeCloseTo(0.5);
});

test('is 0 a semitone from the period', () => {
  expect(computeAutocorrelation(spectrum, 1 / 212)).toBeCloseTo(0);
});

test('is 0 in the zero-lag lobe', () => {
  expect(computeAutocorrelation(spectrum, 1 / 4000)).toBe(0);
});
