import { buildPeak } from '@/test/signals/peaks';

import { cleanSpectrum } from './cleanSpectrum';

test('merges sidebands at their power-weighted mean frequency', () => {
  const spectrum = cleanSpectrum([buildPeak(1000, { power: 3 }), buildPeak(1020, { power: 1 })]);
  expect(spectrum).toMatchObject([{ frequency: 1005, weight: 1 }]);
});

test('keeps the high partials of B0 apart', () => {
  expect(cleanSpectrum([buildPeak(60 * 30.87), buildPeak(61 * 30.87)])).toHaveLength(2);
});

test('leaves a partial 20 dB below another more than a tenth of the weight', () => {
  const [, weaker] = cleanSpectrum([
    buildPeak(400, { power: 0.01, snr: 100 }),
    buildPeak(800, { power: 1, snr: 10000 }),
  ]);
  expect(weaker.frequency).toBe(400);
  expect(weaker.weight).toBeGreaterThan(0.1);
});
