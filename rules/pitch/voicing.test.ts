import { buildEstimate, buildPeak } from '@/test/signals/peaks';

import { isVoiced } from './voicing';

const lowSnrEstimate = buildEstimate(440, { partials: [buildPeak(440, { snr: 12 })] });

test('a high-SNR partial starts a note', () => {
  expect(isVoiced(buildEstimate(440), null)).toBe(true);
});

test('a high-SNR partial starts no note in a mostly aperiodic sound', () => {
  expect(isVoiced(buildEstimate(440, { correlation: 0.2 }), null)).toBe(false);
});

test('a low-SNR partial starts no note', () => {
  expect(isVoiced(lowSnrEstimate, null)).toBe(false);
});

test('a low-SNR partial sustains the note that it belonged to', () => {
  expect(isVoiced(lowSnrEstimate, buildEstimate(440))).toBe(true);
});

test('a low-SNR peak at a harmonic that the note lacked does not sustain it', () => {
  expect(isVoiced(lowSnrEstimate, buildEstimate(440, { partials: [buildPeak(880)] }))).toBe(false);
});
