import { findFundamental } from './autocorrelation';
import { HOP_SECONDS } from './constants';
import { createNoiseFloorEstimator } from './noise-floor';
import { findPeaks } from './peaks';
import { createResampler } from './resampler';
import { createSpectrumAnalyzer } from './spectrum';

export type PitchReading = { frequency: number };

export type PitchTracker = {
  /** Takes the next samples, any number of them, and returns the pitch now sounding. */
  push(samples: Float32Array): PitchReading | null;
};

/** Creates a tracker that analyzes one frame per HOP_SECONDS of input, whatever the buffer length. */
export function createPitchTracker({ sampleRate }: { sampleRate: number }): PitchTracker {
  const hop = new Float32Array(Math.round(HOP_SECONDS * sampleRate));
  const resampleHop = createResampler(sampleRate, hop.length);
  const computeSpectrum = createSpectrumAnalyzer();
  const estimateNoiseFloor = createNoiseFloorEstimator();
  let bufferedCount = 0;
  let reading: PitchReading | null = null;

  function analyzeHop(): PitchReading | null {
    const power = computeSpectrum(resampleHop(hop));
    const frequency = findFundamental(findPeaks(power, estimateNoiseFloor(power)));
    return frequency === null ? null : { frequency };
  }

  return {
    push(samples) {
      for (let offset = 0; offset < samples.length;) {
        const count = Math.min(samples.length - offset, hop.length - bufferedCount);
        hop.set(samples.subarray(offset, offset + count), bufferedCount);
        offset += count;
        bufferedCount += count;
        if (bufferedCount === hop.length) {
          reading = analyzeHop();
          bufferedCount = 0;
        }
      }
      return reading;
    },
  };
}
