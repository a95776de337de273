import { MIN_LOOP_SECONDS, OUTPUT_SAMPLE_RATE } from '@/rules/audio/pcm';
import type { Clicks, Pcm } from '@/rules/audio/types';

export const TIME_SIGNATURES = ['2/4', '3/4', '4/4', '6/8'] as const;
export type TimeSignature = (typeof TIME_SIGNATURES)[number];

/** The tempo counts clicks, so in 6/8 it counts eighth notes. */
export const BEATS_PER_BAR: Record<TimeSignature, number> = { '2/4': 2, '3/4': 3, '4/4': 4, '6/8': 6 };

/** Silence before the first click, so that neither the output's start-up nor the loop's seam cuts into it. */
const LEAD_IN_SECONDS = 0.05;

export interface Rhythm {
  bpm: number;
  timeSignature: TimeSignature;
}

function getBeatSeconds(bpm: number): number {
  return 60 / bpm;
}

/** Renders whole bars. Each click is rounded to a sample on its own, so rounding errors do not accumulate. */
export function renderClickLoop(clicks: Clicks, { bpm, timeSignature }: Rhythm): Pcm {
  const beatSeconds = getBeatSeconds(bpm);
  const beatsPerBar = BEATS_PER_BAR[timeSignature];
  const beatCount = Math.ceil(MIN_LOOP_SECONDS / (beatSeconds * beatsPerBar)) * beatsPerBar;
  const loop = new Int16Array(Math.round(beatCount * beatSeconds * OUTPUT_SAMPLE_RATE));
  for (let index = 0; index < beatCount; index++) {
    const offset = Math.round((LEAD_IN_SECONDS + index * beatSeconds) * OUTPUT_SAMPLE_RATE);
    loop.set(index % beatsPerBar === 0 ? clicks.accent : clicks.beat, offset);
  }
  return loop;
}

/** The index in the bar of the latest click at `position` seconds into the loop, or null in the lead-in. */
export function getBeatIndex(position: number, { bpm, timeSignature }: Rhythm): number | null {
  if (position < LEAD_IN_SECONDS) return null;
  return Math.floor((position - LEAD_IN_SECONDS) / getBeatSeconds(bpm)) % BEATS_PER_BAR[timeSignature];
}
