import { BIN_WIDTH } from './constants';
import { isSameNote } from './fundamental';
import type { PitchEstimate } from './harmonicFit';
import { MIN_PEAK_SNR, type Peak } from './peaks';

/** Summed SNR above MIN_PEAK_SNR that starts a note: one partial 17 dB above the noise, or several. */
const START_EXCESS_SNR = 45;

/** The sum that sustains a note: one of its previous partials 8.5 dB above the noise. */
const SUSTAIN_EXCESS_SNR = 2;

const MIN_START_CORRELATION = 0.3;

function sumExcessSnr(partials: Peak[]): number {
  return partials.reduce((sum, { snr }) => sum + snr - MIN_PEAK_SNR, 0);
}

function startsNote({ partials, correlation }: PitchEstimate): boolean {
  return correlation > MIN_START_CORRELATION && sumExcessSnr(partials) > START_EXCESS_SNR;
}

/** Only the partials of `previous` count, since noise peaks often match some other harmonic. */
function sustainsNote(estimate: PitchEstimate, previous: PitchEstimate): boolean {
  const continuedPartials = estimate.partials.filter((partial) =>
    previous.partials.some(({ frequency }) => Math.abs(frequency - partial.frequency) < BIN_WIDTH),
  );
  return (
    isSameNote(estimate.frequency, previous.frequency) && sumExcessSnr(continuedPartials) > SUSTAIN_EXCESS_SNR
  );
}

/** Returns whether `estimate` is a note. Starting one takes a higher SNR than sustaining `previous`. */
export function isVoiced(estimate: PitchEstimate, previous: PitchEstimate | null): boolean {
  return startsNote(estimate) || (previous !== null && sustainsNote(estimate, previous));
}
