import * as fc from 'fast-check';

import { A4_RANGE } from '@/rules/records/limits';

import { CALIBRATION_FRAME_COUNT, measureA4 } from './calibration';

function createSteadyFrames(frequency: number): number[] {
  return new Array(CALIBRATION_FRAME_COUNT).fill(frequency);
}

test('a steady A3, A4 or A5 gives A4 to the nearest hertz', () => {
  const errors = fc.double({ min: -0.49, max: 0.49, noNaN: true });
  fc.assert(
    fc.property(fc.integer(A4_RANGE), errors, fc.constantFrom(0.5, 1, 2), (a4Hz, error, octaveRatio) => {
      expect(measureA4(createSteadyFrames((a4Hz + error) * octaveRatio))?.a4Hz).toBe(a4Hz);
    }),
  );
});

test.each([392, 429.4, 450.6, 110, 1760])('a steady %d Hz gives no A4', (frequency) => {
  expect(measureA4(createSteadyFrames(frequency))).toEqual({ frequency, a4Hz: null });
});

test.each([
  ['too short', createSteadyFrames(440).slice(1)],
  ['interrupted', [...createSteadyFrames(440), null, 440]],
  ['unsteady', [...createSteadyFrames(440), 444]],
])('a note that is %s is not measured', (_, frames) => {
  expect(measureA4(frames)).toBeNull();
});
