/** Highest harmonic number that identifies a fundamental or refines its frequency. */
export const MAX_HARMONIC = 16;

/** A partial matches a harmonic within RELATIVE_TOLERANCE of its frequency plus ABSOLUTE_TOLERANCE Hz. */
const RELATIVE_TOLERANCE = 0.015;
const ABSOLUTE_TOLERANCE = 2;

/** Returns the number of the harmonic of `fundamental` Hz that `frequency` matches, or null if none does. */
export function matchHarmonic(frequency: number, fundamental: number): number | null {
  const harmonic = Math.round(frequency / fundamental);
  const expected = harmonic * fundamental;
  const tolerance = RELATIVE_TOLERANCE * expected + ABSOLUTE_TOLERANCE;
  return harmonic <= MAX_HARMONIC && Math.abs(frequency - expected) <= tolerance ? harmonic : null;
}
