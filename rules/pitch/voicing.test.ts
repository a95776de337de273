import { buildEstimate, buildPeak } from '@/test/signals/peaks';

import { isVoiced } from './voicing';

const faintEstimate = buildEstimate(440, { partials: [buildPeak(440, { snr: 12 })] });

test('a strong partial starts a note', () => {
  expect(isVoiced(buildEstimate(440), null)).toBe(true);
});

test('a strong partial starts no note in a mostly aperiodic sound', () => {
  expect(isVoiced(buildEstimate(440, { correlation: 0.2 }), null)).toBe(false);
});

test('a faint partial starts no note', () => {
  expect(isVoiced(faintEstimate, null)).toBe(false);
});

test('a faint partial sustains the note that it belonged to', () => {
  expect(isVoiced(faintEstimate, buildEstimate(440))).toBe(true);
});

test('a faint peak at a harmonic that the note lacked does not sustain it', () => {
  expect(isVoiced(faintEstimate, buildEstimate(440, { partials: [buildPeak(880)] }))).toBe(false);
});
