import type { Settings } from './types';

/** The currency has no fixed default: it is taken from the device. */
export const DEFAULT_SETTINGS: Omit<Settings, 'currency'> = {
  weekStart: 1,
  defaultDuration: 60,
  hideAmounts: false,
  a4Hz: 440,
  lastBpm: 80,
  tunerPreset: 'chromatic',
  pureFifths: false,
  transposition: 'C',
  accidentalStyle: 'sharps',
  noteNaming: 'letters',
};
