import { getActiveTransposition, type NamingSettings, TRANSPOSITION_NAMES } from './names';
import { CENTS_PER_SEMITONE } from './notes';
import { getPureFifthsRoot, type PresetSettings } from './presets';
import type { Verdict } from './reading';

interface Interval {
  size: number;
  unit: string;
}

/** Whole cents below a semitone, and semitones to one decimal from there. */
function convertToInterval(cents: number): Interval {
  const wholeCents = Math.round(Math.abs(cents));
  if (wholeCents < CENTS_PER_SEMITONE) return { size: wholeCents, unit: wholeCents === 1 ? 'cent' : 'cents' };
  const semitones = Number((wholeCents / CENTS_PER_SEMITONE).toFixed(1));
  return { size: semitones, unit: semitones === 1 ? 'semitone' : 'semitones' };
}

/** For example "−18 cents" or "+2.5 semitones". */
export function formatDeviation(cents: number): string {
  const { size, unit } = convertToInterval(cents);
  const sign = cents < 0 ? '−' : '+';
  return `${size === 0 ? '' : sign}${size} ${unit}`;
}

/** For example "18 cents flat". */
export function describeDeviation(cents: number): string {
  const { size, unit } = convertToInterval(cents);
  return `${size} ${unit} ${cents < 0 ? 'flat' : 'sharp'}`;
}

export function formatFrequency(frequency: number): string {
  return `${frequency.toFixed(1)} Hz`;
}

/** Names the remembered setting, if any, that makes a reading differ from a plain tuner's. */
export function describeTuningMode(settings: NamingSettings & PresetSettings): string | null {
  if (getPureFifthsRoot(settings) !== undefined) return 'Pure fifths';
  const transposition = getActiveTransposition(settings);
  return transposition === 'C' ? null : `Written in ${TRANSPOSITION_NAMES[transposition]}`;
}

/** For a string, it includes which way to turn the peg. */
export function describeVerdict(verdict: Verdict, isString: boolean): string {
  if (verdict === 'inTune') return 'In tune';
  if (verdict === 'flat') return isString ? 'Flat · tighten' : 'Flat';
  return isString ? 'Sharp · loosen' : 'Sharp';
}
