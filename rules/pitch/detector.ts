import { cleanSpectrum } from './cleanSpectrum';
import { createDecayMeter } from './decay';
import { findFundamental } from './fundamental';
import { fitHarmonics, type PitchEstimate } from './harmonicFit';
import { createHumFilter, isMainsHum } from './hum';
import { correctOctave } from './octave';
import type { Peak } from './peaks';
import { smoothEstimate } from './smoothing';
import { isVoiced } from './voicing';

/** Consecutive unvoiced frames that a note can resume from. A longer gap resets the note. */
const MAX_GAP_FRAME_COUNT = 2;

/** Creates a function that takes each frame's peaks and spectrum, and returns the pitch in Hz or null. */
export function createPitchDetector(): (peaks: Peak[], power: Float64Array) => number | null {
  const humFilter = createHumFilter();
  const measureDecay = createDecayMeter();
  let note: PitchEstimate | null = null;
  let gapFrameCount = 0;

  function estimatePitch(peaks: Peak[], power: Float64Array): PitchEstimate | null {
    const spectrum = cleanSpectrum(peaks);
    const previousFrequency = note?.frequency ?? null;
    const candidate = findFundamental(spectrum, previousFrequency, measureDecay(peaks, power));
    if (candidate === null) return null;
    return fitHarmonics(spectrum, correctOctave(peaks, candidate, previousFrequency), note);
  }

  return function detectPitch(peaks, power) {
    const estimate = estimatePitch(humFilter.removeHum(peaks), power);
    if (estimate && isVoiced(estimate, note) && !isMainsHum(estimate)) {
      note = smoothEstimate(estimate, note);
      gapFrameCount = 0;
      return note.frequency;
    }

    gapFrameCount++;
    if (gapFrameCount > MAX_GAP_FRAME_COUNT) note = null;
    if (note === null) humFilter.learnHum(peaks);
    // The previous pitch is held during a dropout of one frame.
    return note && gapFrameCount === 1 ? note.frequency : null;
  };
}
