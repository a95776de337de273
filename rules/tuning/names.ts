import type { NoteNaming, Settings, Transposition } from '@/rules/records/types';

import { type Note, SEMITONES_PER_OCTAVE } from './notes';

export type NamingSettings = Pick<
  Settings,
  'tunerPreset' | 'transposition' | 'accidentalStyle' | 'noteNaming'
>;

export interface NoteName {
  step: string;
  accidental: '' | '♯' | '♭';
  octave: number;
}

export const TRANSPOSITION_NAMES: Record<Transposition, string> = { C: 'C', Bb: 'B♭', Eb: 'E♭', F: 'F' };

const STEP_NAMES: Record<NoteNaming, readonly string[]> = {
  letters: ['C', 'D', 'E', 'F', 'G', 'A', 'B'],
  solfege: ['Do', 'Re', 'Mi', 'Fa', 'Sol', 'La', 'Si'],
};
const STEP_PITCH_CLASSES = [0, 2, 4, 5, 7, 9, 11];
const SPOKEN_ACCIDENTALS = { '': '', '♯': ' sharp', '♭': ' flat' };

/** Semitones from sounding up to written pitch, as for B♭ clarinet, E♭ alto saxophone and F horn. */
const WRITTEN_OFFSETS: Record<Transposition, number> = { C: 0, Bb: 2, Eb: 9, F: 7 };

/** A string preset ignores the transposition: a violin's A string is an A whoever was taught before. */
export function getActiveTransposition(settings: NamingSettings): Transposition {
  return settings.tunerPreset === 'chromatic' ? settings.transposition : 'C';
}

function getWrittenNote(note: Note, settings: NamingSettings): number {
  return note + WRITTEN_OFFSETS[getActiveTransposition(settings)];
}

export function getNoteName(note: Note, settings: NamingSettings): NoteName {
  const writtenNote = getWrittenNote(note, settings);
  const pitchClass = writtenNote % SEMITONES_PER_OCTAVE;
  const octave = Math.floor(writtenNote / SEMITONES_PER_OCTAVE) - 1;
  const getStep = (stepPitchClass: number): string =>
    STEP_NAMES[settings.noteNaming][STEP_PITCH_CLASSES.indexOf(stepPitchClass)];

  if (STEP_PITCH_CLASSES.includes(pitchClass)) return { step: getStep(pitchClass), accidental: '', octave };
  return settings.accidentalStyle === 'sharps'
    ? { step: getStep(pitchClass - 1), accidental: '♯', octave }
    : { step: getStep(pitchClass + 1), accidental: '♭', octave };
}

/** For example "F♯4". */
export function formatNote(note: Note, settings: NamingSettings): string {
  const { step, accidental, octave } = getNoteName(note, settings);
  return `${step}${accidental}${octave}`;
}

/** For a screen reader, for example "F sharp 4". */
export function formatSpokenNote(note: Note, settings: NamingSettings): string {
  const { step, accidental, octave } = getNoteName(note, settings);
  return `${step}${SPOKEN_ACCIDENTALS[accidental]} ${octave}`;
}

/** The twelve notes that share the written octave of `note`, from its C upwards. */
export function listOctaveNotes(note: Note, settings: NamingSettings): Note[] {
  const firstNote = note - (getWrittenNote(note, settings) % SEMITONES_PER_OCTAVE);
  return Array.from({ length: SEMITONES_PER_OCTAVE }, (_, index) => firstNote + index);
}
