import * as fc from 'fast-check';

import { BPM_RANGE } from '@/rules/records/limits';

import { appendTap, clampBpm, computeTapTempo } from './tempo';

function computeTempoOfTaps(times: number[]): number | null {
  return computeTapTempo(times.reduce<number[]>(appendTap, []));
}

test.each([
  [39, 40],
  [209, 208],
  [96.6, 97],
])('clampBpm(%d) is %d', (bpm, expected) => {
  expect(clampBpm(bpm)).toBe(expected);
});

describe('tap tempo', () => {
  test('needs two taps', () => {
    expect(computeTempoOfTaps([1000])).toBeNull();
  });

  test('recovers any tempo from evenly spaced taps', () => {
    fc.assert(
      fc.property(fc.integer(BPM_RANGE), fc.integer({ min: 2, max: 12 }), (bpm, length) => {
        const times = Array.from({ length }, (_, index) => (index * 60_000) / bpm);
        expect(computeTempoOfTaps(times)).toBe(bpm);
      }),
    );
  });

  test('averages only the last four taps', () => {
    expect(computeTempoOfTaps([0, 1500, 1950, 2500, 3000])).toBe(120);
  });

  test('starts over after a gap of two seconds', () => {
    expect(computeTempoOfTaps([0, 300, 600, 2600, 3600])).toBe(60);
  });

  test('clamps two simultaneous taps to the fastest tempo', () => {
    expect(computeTempoOfTaps([500, 500])).toBe(208);
  });
});
