import * as fc from 'fast-check';

import { ACCIDENTAL_STYLES, NOTE_NAMINGS, TRANSPOSITIONS } from '@/rules/records/types';

import { formatNote, formatSpokenNote, getNoteName, listOctaveNotes, type NamingSettings } from './names';
import { NOTE_RANGE } from './notes';

const DEFAULTS: NamingSettings = {
  tunerPreset: 'chromatic',
  transposition: 'C',
  accidentalStyle: 'sharps',
  noteNaming: 'letters',
};
const namingSettings = fc.record<NamingSettings>({
  tunerPreset: fc.constant('chromatic'),
  transposition: fc.constantFrom(...TRANSPOSITIONS),
  accidentalStyle: fc.constantFrom(...ACCIDENTAL_STYLES),
  noteNaming: fc.constantFrom(...NOTE_NAMINGS),
});

test.each<[number, Partial<NamingSettings>, string]>([
  [23, {}, 'B0'],
  [60, {}, 'C4'],
  [66, {}, 'F♯4'],
  [66, { accidentalStyle: 'flats' }, 'G♭4'],
  [68, { noteNaming: 'solfege' }, 'Sol♯4'],
  [70, { noteNaming: 'solfege', accidentalStyle: 'flats' }, 'Si♭4'],
  [58, { transposition: 'Bb' }, 'C4'],
  [51, { transposition: 'Eb' }, 'C4'],
  [53, { transposition: 'F' }, 'C4'],
])('note %d with %j is %s', (note, settings, expected) => {
  expect(formatNote(note, { ...DEFAULTS, ...settings })).toBe(expected);
});

test('a string preset ignores the transposition', () => {
  expect(formatNote(69, { ...DEFAULTS, tunerPreset: 'violin', transposition: 'Bb' })).toBe('A4');
});

test('a spoken name spells out the accidental', () => {
  expect(formatSpokenNote(66, DEFAULTS)).toBe('F sharp 4');
});

test('no two notes share a name', () => {
  fc.assert(
    fc.property(
      fc.uniqueArray(fc.integer(NOTE_RANGE), { minLength: 30 }),
      namingSettings,
      (notes, settings) => {
        expect(new Set(notes.map((note) => formatNote(note, settings))).size).toBe(notes.length);
      },
    ),
  );
});

test('listOctaveNotes returns the twelve notes with the same written octave', () => {
  fc.assert(
    fc.property(fc.integer(NOTE_RANGE), namingSettings, (note, settings) => {
      const octaves = listOctaveNotes(note, settings).map((other) => getNoteName(other, settings).octave);
      expect(octaves).toEqual(new Array(12).fill(getNoteName(note, settings).octave));
    }),
  );
});
