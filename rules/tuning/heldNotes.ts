import { mean, median } from 'es-toolkit/math';

import { FRAMES_PER_SECOND, type PitchFrame } from './frames';
import { measureCents } from './notes';

const MIN_FRAME_COUNT = 0.4 * FRAMES_PER_SECOND;
/** The tracker reports a note this long after its end: one frame from its window, one to bridge a dropout. */
export const RELEASE_FRAME_COUNT = 2;
/** Two successive frames this far to one side start a new note. Vibrato returns within one frame. */
const NOTE_CHANGE_CENTS = 50;
/** A frame this far from the median is beyond any vibrato. */
const OUTLIER_CENTS = 75;
const MIN_INLIER_RATIO = 0.75;
/** A run is a slide when its two halves differ by more than both of these. */
const MAX_DRIFT_CENTS = 18;
const MAX_DRIFT_CENTS_PER_SECOND = 30;

export interface NoteLog {
  /** The median frequency of each finished held note. */
  heldFrequencies: readonly number[];
  /** The frames of the sound in progress. */
  run: readonly number[];
}

export const EMPTY_NOTE_LOG: NoteLog = { heldFrequencies: [], run: [] };

/** Successive frames fall on opposite sides of a vibrato, so each is first averaged with the next. */
function computeMedianPitch(run: readonly number[]): number {
  if (run.length === 1) return run[0];
  return median(run.slice(1).map((frequency, index) => Math.sqrt(frequency * run[index])));
}

function isSlide(deviations: readonly number[]): boolean {
  const halfLength = Math.floor(deviations.length / 2);
  const drift = mean(deviations.slice(-halfLength)) - mean(deviations.slice(0, halfLength));
  const seconds = (deviations.length - halfLength) / FRAMES_PER_SECOND;
  return Math.abs(drift) > Math.max(MAX_DRIFT_CENTS, MAX_DRIFT_CENTS_PER_SECOND * seconds);
}

/** The median frequency of `run` if it is a held note, else null. */
function measureHeldNote(run: readonly number[]): number | null {
  if (run.length < MIN_FRAME_COUNT) return null;
  const medianPitch = computeMedianPitch(run);
  const deviations = run
    .map((frequency) => measureCents(frequency, medianPitch))
    .filter((cents) => Math.abs(cents) < OUTLIER_CENTS);
  const isStable = deviations.length >= Math.max(MIN_FRAME_COUNT, MIN_INLIER_RATIO * run.length);
  if (isStable && !isSlide(deviations)) return medianPitch;
  // A note that is scooped into counts from where it has settled.
  return measureHeldNote(run.slice(Math.floor(run.length / 2)));
}

function isNoteChange(run: readonly number[], nextFrequencies: readonly number[]): boolean {
  if (run.length === 0) return false;
  const medianPitch = computeMedianPitch(run);
  const deviations = nextFrequencies.map((frequency) => measureCents(frequency, medianPitch));
  return Math.min(...deviations) > NOTE_CHANGE_CENTS || Math.max(...deviations) < -NOTE_CHANGE_CENTS;
}

/** Ends the sound in progress, and keeps it if it was a held note. */
function closeRun({ heldFrequencies, run }: NoteLog): NoteLog {
  const frequency = measureHeldNote(run);
  return { heldFrequencies: frequency === null ? heldFrequencies : [...heldFrequencies, frequency], run: [] };
}

export function logSilence(log: NoteLog): NoteLog {
  return closeRun({ ...log, run: log.run.slice(0, -RELEASE_FRAME_COUNT) });
}

export function logFrame(log: NoteLog, frame: PitchFrame): NoteLog {
  if (frame === null) return logSilence(log);
  const run = [...log.run, frame];
  const earlierFrames = run.slice(0, -2);
  const latestFrames = run.slice(-2);
  return isNoteChange(earlierFrames, latestFrames)
    ? { ...closeRun({ ...log, run: earlierFrames }), run: latestFrames }
    : { ...log, run };
}
