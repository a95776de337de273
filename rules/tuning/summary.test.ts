import * as fc from 'fast-check';

import type { NamingSettings } from './names';
import { getNoteFrequency } from './notes';
import { formatSummary, summarizeIntonation } from './summary';

const NAMING: NamingSettings = {
  tunerPreset: 'chromatic',
  transposition: 'C',
  accidentalStyle: 'sharps',
  noteNaming: 'letters',
};

/** `pitches` are fractional MIDI note numbers. */
function summarizePitches(pitches: number[], naming = NAMING): string {
  const frequencies = pitches.map((pitch) => getNoteFrequency(pitch, 440));
  return formatSummary(summarizeIntonation(frequencies, 440), naming);
}

test('repeats of a note are summed up at their median', () => {
  expect(summarizePitches([65.82, 65.6, 65.85])).toBe('Intonation: F♯4 18 cents flat, 3 times.');
});

test('the note furthest out of tune comes first', () => {
  expect(summarizePitches([69.01, 60.09, 69, 65.8])).toBe(
    'Intonation: F♯4 20 cents flat, once; C4 9 cents sharp, once; A4 in tune, twice.',
  );
});

test('a flat and a sharp attempt do not cancel out', () => {
  expect(summarizePitches([68.8, 69.19])).toBe(
    'Intonation: A4 20 cents flat, once; A4 19 cents sharp, once.',
  );
});

test('notes have their written names', () => {
  expect(summarizePitches([58], { ...NAMING, transposition: 'Bb' })).toBe('Intonation: C4 in tune, once.');
});

test('every held note is counted in exactly one row', () => {
  fc.assert(
    fc.property(fc.array(fc.integer({ min: 400, max: 500 })), (frequencies) => {
      const rows = summarizeIntonation(frequencies, 440);
      expect(rows.reduce((sum, row) => sum + row.count, 0)).toBe(frequencies.length);
    }),
  );
});
