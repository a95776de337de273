import type { Settings, TunerPreset } from '@/rules/records/types';

import { getNoteFrequency, getTemperedTarget, type Note, type Target } from './notes';

export type PresetSettings = Pick<Settings, 'a4Hz' | 'tunerPreset' | 'pureFifths'>;

interface Preset {
  name: string;
  /** Open strings, from the highest string number to the first string. */
  strings: readonly Note[];
  /** The A string, on an instrument that is tuned in fifths from it. */
  fifthsRoot?: Note;
}

export const PRESETS: Record<TunerPreset, Preset> = {
  chromatic: { name: 'Chromatic', strings: [] },
  violin: { name: 'Violin', strings: [55, 62, 69, 76], fifthsRoot: 69 },
  viola: { name: 'Viola', strings: [48, 55, 62, 69], fifthsRoot: 69 },
  cello: { name: 'Cello', strings: [36, 43, 50, 57], fifthsRoot: 57 },
  doubleBass: { name: 'Double bass', strings: [28, 33, 38, 43] },
  guitar: { name: 'Guitar', strings: [40, 45, 50, 55, 59, 64] },
  bassGuitar: { name: 'Bass guitar', strings: [28, 33, 38, 43] },
  ukulele: { name: 'Ukulele', strings: [67, 60, 64, 69] },
};

const PURE_FIFTH_RATIO = 3 / 2;
const SEMITONES_PER_FIFTH = 7;

/** The string that the others are tuned from, or undefined when all are tempered. */
export function getPureFifthsRoot({ tunerPreset, pureFifths }: PresetSettings): Note | undefined {
  return pureFifths ? PRESETS[tunerPreset].fifthsRoot : undefined;
}

export function getStringTargets(settings: PresetSettings): Target[] {
  const { strings } = PRESETS[settings.tunerPreset];
  const fifthsRoot = getPureFifthsRoot(settings);
  if (fifthsRoot === undefined) return strings.map((note) => getTemperedTarget(note, settings.a4Hz));

  const rootFrequency = getNoteFrequency(fifthsRoot, settings.a4Hz);
  return strings.map((note) => ({
    note,
    frequency: rootFrequency * PURE_FIFTH_RATIO ** ((note - fifthsRoot) / SEMITONES_PER_FIFTH),
  }));
}

/** The preset's string if `note` is one, else the tempered note. */
export function getNoteTarget(note: Note, settings: PresetSettings): Target {
  return (
    getStringTargets(settings).find((target) => target.note === note) ??
    getTemperedTarget(note, settings.a4Hz)
  );
}
