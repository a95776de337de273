import * as fc from 'fast-check';

import { A4_RANGE } from '@/rules/records/limits';

import { findNearestNote, getNoteFrequency, measureCents, NOTE_RANGE } from './notes';

test.each([
  [23, 440, 30.87],
  [60, 440, 261.63],
  [108, 440, 4186.01],
  [57, 442, 221],
])('note %d at A4 = %d Hz is %d Hz', (note, a4Hz, expected) => {
  expect(getNoteFrequency(note, a4Hz)).toBeCloseTo(expected, 2);
});

test('a detuned note resolves to that note and its deviation, at any A4', () => {
  const deviations = fc.integer({ min: -49, max: 49 });
  fc.assert(
    fc.property(fc.integer(NOTE_RANGE), deviations, fc.integer(A4_RANGE), (note, cents, a4Hz) => {
      const frequency = getNoteFrequency(note, a4Hz) * 2 ** (cents / 1200);

      const target = findNearestNote(frequency, a4Hz);

      expect(target.note).toBe(note);
      expect(measureCents(frequency, target.frequency)).toBeCloseTo(cents);
    }),
  );
});
