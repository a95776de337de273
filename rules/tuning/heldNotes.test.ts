import * as fc from 'fast-check';

import { EMPTY_NOTE_LOG, logFrame, type NoteLog, RELEASE_FRAME_COUNT } from './heldNotes';
import { getNoteFrequency, measureCents } from './notes';

/** Takes the frames of sounds that each end in a silence, and returns the held notes, both in cents from A4. */
function findHeldNotes(...sounds: number[][]): number[] {
  const frames = sounds.flatMap((sound) => {
    const frequencies = sound.map((cents) => getNoteFrequency(69 + cents / 100, 440));
    return [...frequencies, ...new Array(RELEASE_FRAME_COUNT).fill(frequencies.at(-1) ?? null), null];
  });
  const { heldFrequencies } = frames.reduce<NoteLog>(logFrame, EMPTY_NOTE_LOG);
  return heldFrequencies.map((frequency) => Math.round(measureCents(frequency, 440)));
}

test('a note held for 0.4 s counts at its median pitch', () => {
  expect(findHeldNotes([-30, -18, -18, -17])).toEqual([-18]);
});

test('a note held for 0.3 s does not count', () => {
  expect(findHeldNotes([0, 0, 0], [0, 0, 0, 200, 200, 200])).toEqual([]);
});

test('a note that is slowly scooped into counts at its settled pitch', () => {
  expect(findHeldNotes([-68, -46, -26, -20, -13, 0, 7, 7, 7, 7, 7, 7])).toEqual([7]);
});

test('a note repeated after a rest counts twice', () => {
  expect(findHeldNotes([5, 5, 5, 5], [7, 7, 7, 7])).toEqual([5, 7]);
});

test('an octave error in one frame does not split a note', () => {
  expect(findHeldNotes([5, 5, 5, 5, 1205, 5, 5, 5, 5])).toEqual([5]);
});

test('a slide into a note does not shift it', () => {
  expect(findHeldNotes([-300, -210, -120, -40, 5, 5, 5, 5, 5, 5])).toEqual([5]);
});

test('the pitch contour of speech does not count', () => {
  const speech = [-1200, -1120, -1090, -1180, -1310, null, -1010, -1060, -1100, -1150, -1290, -1420];

  expect(findHeldNotes(speech)).toEqual([]);
});

test('each note of a slurred passage counts, down to a narrow semitone apart', () => {
  const steps = fc.record({
    interval: fc.oneof(fc.integer({ min: 65, max: 400 }), fc.integer({ min: -400, max: -65 })),
    frameCount: fc.integer({ min: 4, max: 15 }),
  });
  fc.assert(
    fc.property(fc.array(steps), (passage) => {
      let cents = 0;
      const expected = passage.map(({ interval }) => (cents += interval));
      const frames = passage.flatMap(({ frameCount }, index) => new Array(frameCount).fill(expected[index]));
      expect(findHeldNotes(frames)).toEqual(expected);
    }),
  );
});

test('a slide of a semitone a second or faster does not count', () => {
  fc.assert(
    fc.property(
      fc.integer({ min: 10, max: 100 }),
      fc.integer({ min: 4, max: 30 }),
      (centsPerFrame, length) => {
        expect(findHeldNotes(Array.from({ length }, (_, index) => index * centsPerFrame))).toEqual([]);
      },
    ),
  );
});

test('a note with a vibrato of ±30 cents counts once, within 4 cents of its centre', () => {
  const vibratos = fc.record({
    decihertz: fc.integer({ min: 50, max: 65 }),
    phase: fc.integer({ min: 0, max: 99 }),
    length: fc.integer({ min: 15, max: 30 }),
  });
  fc.assert(
    fc.property(vibratos, ({ decihertz, phase, length }) => {
      const frames = Array.from(
        { length },
        (_, index) => 30 * Math.sin((2 * Math.PI * (index * decihertz + phase)) / 100),
      );

      const heldNotes = findHeldNotes(frames);

      expect(heldNotes).toHaveLength(1);
      expect(Math.abs(heldNotes[0])).toBeLessThanOrEqual(4);
    }),
  );
});
