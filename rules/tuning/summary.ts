import { groupBy } from 'es-toolkit/array';
import { median } from 'es-toolkit/math';

import { describeDeviation } from './descriptions';
import { formatNote, type NamingSettings } from './names';
import type { Note } from './notes';
import { computeReading, type Verdict } from './reading';

export interface SummaryRow {
  note: Note;
  verdict: Verdict;
  /** The median over the times that it was played. */
  cents: number;
  count: number;
}

function getSeverity({ verdict, cents }: SummaryRow): number {
  return verdict === 'inTune' ? 0 : Math.round(Math.abs(cents));
}

/**
 * One row for each note and verdict, furthest out of tune first. A note that was played both flat and sharp
 * gets two rows, because their average would pass for in tune.
 */
export function summarizeIntonation(heldFrequencies: readonly number[], a4Hz: number): SummaryRow[] {
  const groups = groupBy(
    heldFrequencies.map((frequency) => computeReading(frequency, { a4Hz, strings: [] })),
    ({ target, verdict }) => `${target.note} ${verdict}`,
  );
  return Object.values(groups)
    .map((readings) => ({
      note: readings[0].target.note,
      verdict: readings[0].verdict,
      cents: median(readings.map((reading) => reading.cents)),
      count: readings.length,
    }))
    .sort((a, b) => getSeverity(b) - getSeverity(a) || a.note - b.note);
}

export function describeIntonation({ verdict, cents }: SummaryRow): string {
  return verdict === 'inTune' ? 'in tune' : describeDeviation(cents);
}

export function describeCount(count: number): string {
  if (count === 1) return 'once';
  return count === 2 ? 'twice' : `${count} times`;
}

/** The text for a progress note, for example "Intonation: F♯4 18 cents flat, 3 times; A4 in tune, once." */
export function formatSummary(rows: readonly SummaryRow[], settings: NamingSettings): string {
  const entries = rows.map(
    (row) => `${formatNote(row.note, settings)} ${describeIntonation(row)}, ${describeCount(row.count)}`,
  );
  return `Intonation: ${entries.join('; ')}.`;
}
