import { computeAutocorrelation } from './autocorrelation';
import type { Component } from './cleanSpectrum';
import { MIN_FREQUENCY } from './constants';
import { MAX_HARMONIC } from './harmonics';

export type Candidate = {
  /** Reciprocal of the lag, in Hz. */
  frequency: number;
  /** Normalized autocorrelation at the lag, from 0 to 1. */
  correlation: number;
};

/** Candidates assume that one of the ANCHOR_COUNT highest-weight components is a harmonic. */
const ANCHOR_COUNT = 4;

/** Every multiple of a period correlates as well as the period, so a longer lag must gain 12% per octave. */
const OCTAVE_COST = 0.12;

/** A decaying note loses its weaker partials first. This bonus keeps it from jumping to one that remains. */
const BONUS_PER_DECIBEL = 0.05;
const MAX_DECAY_BONUS = 0.3;

/** Half a semitone. */
const SAME_NOTE_TOLERANCE = 0.03;

export function isSameNote(frequency: number, otherFrequency: number): boolean {
  return Math.abs(frequency / otherFrequency - 1) < SAME_NOTE_TOLERANCE;
}

function listCandidateFrequencies(spectrum: Component[]): number[] {
  const frequencies: number[] = [];
  for (const anchor of spectrum.slice(0, ANCHOR_COUNT)) {
    const maxHarmonic = Math.min(MAX_HARMONIC, anchor.frequency / MIN_FREQUENCY);
    for (let harmonic = 1; harmonic <= maxHarmonic; harmonic++) frequencies.push(anchor.frequency / harmonic);
  }
  return frequencies;
}

/**
 * Returns the fundamental at whose period `spectrum` correlates best, or null if it has no candidate.
 * `previousFrequency` is favoured in proportion to `decayDecibels`.
 */
export function findFundamental(
  spectrum: Component[],
  previousFrequency: number | null,
  decayDecibels: number,
): Candidate | null {
  const frequencies = listCandidateFrequencies(spectrum);
  if (previousFrequency !== null) frequencies.push(previousFrequency);
  const decayBonus = Math.min(MAX_DECAY_BONUS, BONUS_PER_DECIBEL * decayDecibels);

  let best: Candidate | null = null;
  let bestScore = -Infinity;
  for (const frequency of frequencies) {
    const correlation = computeAutocorrelation(spectrum, 1 / frequency);
    const continuesNote = previousFrequency !== null && isSameNote(frequency, previousFrequency);
    const score =
      Math.log(correlation) + OCTAVE_COST * Math.log2(frequency) + (continuesNote ? decayBonus : 0);
    if (score > bestScore) {
      best = { frequency, correlation };
      bestScore = score;
    }
  }
  return best;
}
