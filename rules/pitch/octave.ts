import { MIN_FREQUENCY } from './constants';
import { isSameNote, type Candidate } from './fundamental';
import { matchHarmonic, MAX_HARMONIC } from './harmonics';
import { isMainsHarmonic } from './hum';
import { sumPower, type Peak } from './peaks';

/** 8.5 dB, which 0.1% of noise bins exceed. */
const MIN_PARTIAL_SNR = 7;

/** Number of odd harmonics that selects the lower octave, and that keeps it if it is the previous note. */
const START_HARMONIC_COUNT = 3;
const SUSTAIN_HARMONIC_COUNT = 2;

/** -18 dB. A weaker odd series is likely reverberation or the resonance of another string. */
const MIN_ODD_POWER_SHARE = 0.015;

/** Among many unmatched peaks, as in a transient or a chord, some match an odd harmonic by chance. */
const MIN_ODD_TO_UNMATCHED_RATIO = 2;

/** Returns whether `peaks` include a significant series of at least `minCount` odd harmonics of `fundamental`. */
function hasOddHarmonics(peaks: Peak[], fundamental: number, minCount: number): boolean {
  const partials = peaks.filter(
    ({ frequency, snr }) => snr > MIN_PARTIAL_SNR && Math.round(frequency / fundamental) <= MAX_HARMONIC,
  );
  const oddHarmonics = new Set<number>();
  let oddPower = 0;
  let unmatchedPower = 0;
  for (const partial of partials) {
    const harmonic = matchHarmonic(partial.frequency, fundamental);
    if (harmonic === null) {
      unmatchedPower += partial.power;
    } else if (harmonic % 2 === 1 && !isMainsHarmonic(partial)) {
      oddHarmonics.add(harmonic);
      oddPower += partial.power;
    }
  }

  // Harmonics 3, 9 and 15 alone belong to a second note, a fifth above the candidate.
  const isFifth = [...oddHarmonics].every((harmonic) => harmonic % 3 === 0);
  return (
    oddHarmonics.size >= minCount &&
    !isFifth &&
    oddPower > MIN_ODD_POWER_SHARE * sumPower(partials) &&
    oddPower > MIN_ODD_TO_UNMATCHED_RATIO * unmatchedPower
  );
}

/**
 * Returns `candidate`, an octave lower if `peaks` include the odd harmonics of that octave. Pipes and reeds
 * coupled in octaves have so many strong even harmonics that the odd ones barely affect the autocorrelation.
 */
export function correctOctave(
  peaks: Peak[],
  candidate: Candidate,
  previousFrequency: number | null,
): Candidate {
  const frequency = candidate.frequency / 2;
  if (frequency < MIN_FREQUENCY) return candidate;

  const continuesNote = previousFrequency !== null && isSameNote(frequency, previousFrequency);
  const minCount = continuesNote ? SUSTAIN_HARMONIC_COUNT : START_HARMONIC_COUNT;
  return hasOddHarmonics(peaks, frequency, minCount) ? { ...candidate, frequency } : candidate;
}
