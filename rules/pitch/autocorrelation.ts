import type { Component } from './cleanSpectrum';

/** Standard deviation of a real partial from its harmonic, relative to its frequency: 20 cents. */
const PARTIAL_DEVIATION = 0.012;

/** Harmonic number at which the weight is halved. Unrelated components match high harmonics by chance. */
const HALF_WEIGHT_HARMONIC = 30;

/**
 * Returns the normalized autocorrelation of `spectrum`, averaged over the multiples of `lag` seconds:
 * 1 for a sound with that period, and 0 for a sound with no component at a harmonic of it.
 *
 * At one lag, a component contributes cos(2π · frequency · lag). The binomially weighted mean of that
 * over the multiples from -n to n is ((1 + cos) / 2) ** n. Each component is averaged over as many
 * multiples as it stays in phase for when it is off by PARTIAL_DEVIATION.
 */
export function computeAutocorrelation(spectrum: Component[], lag: number): number {
  let sum = 0;
  for (const { frequency, weight } of spectrum) {
    const cycleCount = frequency * lag;
    // A component far below the fundamental is still in its zero-lag lobe, which shows no periodicity.
    if (cycleCount < 0.5) continue;
    const multipleCount = 1 + 0.5 / (Math.PI * PARTIAL_DEVIATION * cycleCount) ** 2;
    const correlation = ((1 + Math.cos(2 * Math.PI * cycleCount)) / 2) ** multipleCount;
    sum += (weight * correlation) / (1 + (cycleCount / HALF_WEIGHT_HARMONIC) ** 4);
  }
  return sum;
}
