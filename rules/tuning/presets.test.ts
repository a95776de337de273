import * as fc from 'fast-check';

import { A4_RANGE } from '@/rules/records/limits';
import type { TunerPreset } from '@/rules/records/types';

import { formatNote } from './names';
import { getNoteTarget, getStringTargets, PRESETS } from './presets';

test.each<[TunerPreset, string]>([
  ['chromatic', ''],
  ['violin', 'G3 D4 A4 E5'],
  ['viola', 'C3 G3 D4 A4'],
  ['cello', 'C2 G2 D3 A3'],
  ['doubleBass', 'E1 A1 D2 G2'],
  ['guitar', 'E2 A2 D3 G3 B3 E4'],
  ['bassGuitar', 'E1 A1 D2 G2'],
  ['ukulele', 'G4 C4 E4 A4'],
])('%s has the strings "%s"', (tunerPreset, expected) => {
  const names = PRESETS[tunerPreset].strings.map((note) =>
    formatNote(note, { tunerPreset, transposition: 'C', accidentalStyle: 'sharps', noteNaming: 'letters' }),
  );

  expect(names.join(' ')).toBe(expected);
});

test.each<[TunerPreset, number[]]>([
  ['violin', [4 / 9, 2 / 3, 1, 3 / 2]],
  ['viola', [8 / 27, 4 / 9, 2 / 3, 1]],
  ['cello', [4 / 27, 2 / 9, 1 / 3, 1 / 2]],
])('%s in pure fifths has exact ratios to any A4', (tunerPreset, expectedRatios) => {
  fc.assert(
    fc.property(fc.integer(A4_RANGE), (a4Hz) => {
      const targets = getStringTargets({ a4Hz, tunerPreset, pureFifths: true });
      expect(targets.map(({ frequency }) => frequency / a4Hz)).toEqual(
        expectedRatios.map((ratio) => expect.closeTo(ratio, 10)),
      );
    }),
  );
});

test('pure fifths leave a guitar tempered', () => {
  const [lowE] = getStringTargets({ a4Hz: 440, tunerPreset: 'guitar', pureFifths: true });

  expect(lowE.frequency).toBeCloseTo(82.41, 2);
});

test.each([
  ['an open string is pure', 76, 660],
  ['any other note is tempered', 64, 329.63],
])('on a violin in pure fifths, %s', (_, note, expected) => {
  const target = getNoteTarget(note, { a4Hz: 440, tunerPreset: 'violin', pureFifths: true });

  expect(target.frequency).toBeCloseTo(expected, 2);
});
