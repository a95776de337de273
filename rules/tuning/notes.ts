import type { Range } from '@/rules/records/limits';

/** A MIDI note number at concert pitch: 60 is middle C. */
export type Note = number;

/** A pitch to tune to. `frequency` differs from the note's tempered one for a string in pure fifths. */
export interface Target {
  note: Note;
  frequency: number;
}

export const A4_NOTE: Note = 69;
export const STANDARD_A4_HZ = 440;
export const SEMITONES_PER_OCTAVE = 12;
export const CENTS_PER_SEMITONE = 100;
/** B0 to C8. */
export const NOTE_RANGE: Range = { min: 23, max: 108 };

/** The frequency of `note` in equal temperament. */
export function getNoteFrequency(note: Note, a4Hz: number): number {
  return a4Hz * 2 ** ((note - A4_NOTE) / SEMITONES_PER_OCTAVE);
}

export function getTemperedTarget(note: Note, a4Hz: number): Target {
  return { note, frequency: getNoteFrequency(note, a4Hz) };
}

/** Positive when `frequency` is above `referenceFrequency`. */
export function measureCents(frequency: number, referenceFrequency: number): number {
  return SEMITONES_PER_OCTAVE * CENTS_PER_SEMITONE * Math.log2(frequency / referenceFrequency);
}

export function findNearestNote(frequency: number, a4Hz: number): Target {
  return getTemperedTarget(A4_NOTE + Math.round(measureCents(frequency, a4Hz) / CENTS_PER_SEMITONE), a4Hz);
}
