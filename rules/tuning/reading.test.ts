import * as fc from 'fast-check';

import { getNoteFrequency } from './notes';
import { getStringTargets } from './presets';
import { computeReading, type Reading, type Tuning } from './reading';

const CHROMATIC: Tuning = { a4Hz: 440, strings: [] };
const VIOLIN_STRINGS = getStringTargets({ a4Hz: 440, tunerPreset: 'violin', pureFifths: false });

/** Successive chromatic readings of pitches given in cents from A4. */
function computeReadings(deviations: number[]): Reading[] {
  const readings: Reading[] = [];
  for (const cents of deviations) {
    readings.push(computeReading(getNoteFrequency(69 + cents / 100, 440), CHROMATIC, readings.at(-1)));
  }
  return readings;
}

test.each([
  [-4, 'flat'],
  [-3, 'inTune'],
  [3.4, 'inTune'],
  [4, 'sharp'],
])('a first reading at %d cents is %s', (cents, expected) => {
  expect(computeReadings([cents])[0].verdict).toBe(expected);
});

test('jitter around the edge of the band changes the verdict at most once', () => {
  fc.assert(
    fc.property(fc.array(fc.double({ min: 2, max: 4.4, noNaN: true }), { minLength: 10 }), (deviations) => {
      const verdicts = computeReadings(deviations).map((reading) => reading.verdict);
      expect(verdicts.join('')).toMatch(/^(sharp)*(inTune)*$/);
    }),
  );
});

test('a note that was in tune is sharp at 5 cents', () => {
  expect(computeReadings([0, 5])[1].verdict).toBe('sharp');
});

test('a new note does not inherit the wider band', () => {
  expect(computeReadings([0, 104])[1].verdict).toBe('sharp');
});

test('a pitch midway between two notes keeps its note until the other is clearly nearer', () => {
  const notes = computeReadings([48, 52, 49, 55, 49]).map((reading) => reading.target.note);

  expect(notes).toEqual([69, 69, 69, 70, 70]);
});

test('a preset finds a string that is up to three semitones off', () => {
  fc.assert(
    fc.property(fc.constantFrom(...VIOLIN_STRINGS), fc.integer({ min: -300, max: 300 }), (target, cents) => {
      const frequency = getNoteFrequency(target.note + cents / 100, 440);
      expect(computeReading(frequency, { a4Hz: 440, strings: VIOLIN_STRINGS })).toMatchObject({
        target,
        cents: expect.closeTo(cents),
      });
    }),
  );
});

test('a locked E string that sounds an A is seven semitones flat', () => {
  const reading = computeReading(440, { a4Hz: 440, strings: [VIOLIN_STRINGS[3]] });

  expect(reading).toMatchObject({ verdict: 'flat', cents: expect.closeTo(-700) });
});
