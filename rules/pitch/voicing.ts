import { BIN_WIDTH } from './constants';
import { isSameNote } from './fundamental';
import type { PitchEstimate } from './harmonicFit';
import { MIN_PEAK_SNR, type Peak } from './peaks';

/** Evidence that starts a note: one partial 17 dB above the noise, or several weaker ones. */
const START_EVIDENCE = 45;

/** Evidence that sustains a note: one of its previous partials 8.5 dB above the noise. */
const SUSTAIN_EVIDENCE = 2;

const MIN_START_CORRELATION = 0.3;

function sumEvidence(partials: Peak[]): number {
  return partials.reduce((sum, { snr }) => sum + snr - MIN_PEAK_SNR, 0);
}

function startsNote({ partials, correlation }: PitchEstimate): boolean {
  return correlation > MIN_START_CORRELATION && sumEvidence(partials) > START_EVIDENCE;
}

/** Only the partials of `previous` count, since noise soon offers a peak near some other harmonic. */
function sustainsNote(estimate: PitchEstimate, previous: PitchEstimate): boolean {
  const continuedPartials = estimate.partials.filter((partial) =>
    previous.partials.some(({ frequency }) => Math.abs(frequency - partial.frequency) < BIN_WIDTH),
  );
  return (
    isSameNote(estimate.frequency, previous.frequency) && sumEvidence(continuedPartials) > SUSTAIN_EVIDENCE
  );
}

/** Returns whether `estimate` is a note. Starting one takes more evidence than sustaining `previous`. */
export function isVoiced(estimate: PitchEstimate, previous: PitchEstimate | null): boolean {
  return startsNote(estimate) || (previous !== null && sustainsNote(estimate, previous));
}
