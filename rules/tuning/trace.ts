import { FRAMES_PER_SECOND, type PitchFrame } from './frames';
import type { Note } from './notes';
import { computeReading, type Reading, type Tuning } from './reading';

export const TRACE_SECONDS = 10;
export const TRACE_FRAME_COUNT = TRACE_SECONDS * FRAMES_PER_SECOND;
/** A reading is stale after one second without a pitch. */
const STALE_FRAME_COUNT = FRAMES_PER_SECOND;

export interface PitchHistory {
  /** The last `TRACE_FRAME_COUNT` frames, oldest first. */
  frames: readonly PitchFrame[];
  /** The latest pitch, however old. */
  lastFrequency: number | null;
}

/** Consecutive readings of one note. */
export interface TraceSegment {
  note: Note;
  /** Index of the first reading in `PitchHistory.frames`. */
  startIndex: number;
  cents: number[];
}

export interface Trace {
  segments: TraceSegment[];
  lastReading: Reading | null;
  isStale: boolean;
}

export function createHistory(lastFrequency: number | null = null): PitchHistory {
  return { frames: new Array<PitchFrame>(TRACE_FRAME_COUNT).fill(null), lastFrequency };
}

export function appendFrame(history: PitchHistory, frame: PitchFrame): PitchHistory {
  return { frames: [...history.frames.slice(1), frame], lastFrequency: frame ?? history.lastFrequency };
}

/** Evaluates the whole history under `tuning`, so that a changed setting also applies to what is on screen. */
export function computeTrace({ frames, lastFrequency }: PitchHistory, tuning: Tuning): Trace {
  const segments: TraceSegment[] = [];
  let lastReading: Reading | null = null;

  for (const [index, frame] of frames.entries()) {
    if (frame === null) continue;
    const previous: Reading | null = frames[index - 1] ? lastReading : null;
    lastReading = computeReading(frame, tuning, previous);
    const { note } = lastReading.target;
    if (note !== previous?.target.note) segments.push({ note, startIndex: index, cents: [] });
    segments[segments.length - 1].cents.push(lastReading.cents);
  }
  if (lastFrequency !== null) lastReading ??= computeReading(lastFrequency, tuning);

  const isStale = frames.slice(-STALE_FRAME_COUNT).every((frame) => frame === null);
  return { segments, lastReading, isStale };
}
