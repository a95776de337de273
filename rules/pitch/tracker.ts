import { removeAliases } from './aliases';
import { ANALYSIS_RATE, FRAME_SIZE, HOP_SECONDS } from './constants';
import { createPitchDetector } from './detector';
import { createNoiseFloorEstimator } from './noiseFloor';
import { findPeaks } from './peaks';
import { createResampler } from './resampler';
import { createRumbleEstimator } from './rumble';
import { createSpectrumAnalyzer } from './spectrum';

export type PitchReading = { frequency: number };

export type PitchTracker = {
  /** Takes the next samples, any number of them, and returns the pitch now sounding. */
  push(samples: Float32Array): PitchReading | null;
};

const MIN_SAMPLE_RATE = 8000;
const HOPS_PER_FRAME = Math.ceil(FRAME_SIZE / ANALYSIS_RATE / HOP_SECONDS);

/**
 * Creates a tracker that analyzes one frame per HOP_SECONDS of input, so that neither its readings nor
 * its cost depend on how the input is split into buffers.
 */
export function createPitchTracker({ sampleRate }: { sampleRate: number }): PitchTracker {
  if (!Number.isFinite(sampleRate) || sampleRate < MIN_SAMPLE_RATE) {
    throw new RangeError(`sampleRate must be finite and at least ${MIN_SAMPLE_RATE} Hz, got ${sampleRate}`);
  }
  const hop = new Float32Array(Math.round(HOP_SECONDS * sampleRate));
  const resampleHop = createResampler(sampleRate, hop.length);
  const computeSpectrum = createSpectrumAnalyzer();
  const estimateNoiseFloor = createNoiseFloorEstimator();
  const raiseFloorToRumble = createRumbleEstimator();
  const detectPitch = createPitchDetector();
  let bufferedCount = 0;
  let hopCount = 0;
  let reading: PitchReading | null = null;

  function analyzeHop(): PitchReading | null {
    const frame = resampleHop(hop);
    hopCount++;
    if (hopCount < HOPS_PER_FRAME) return null;

    const power = computeSpectrum(frame);
    const noiseFloor = estimateNoiseFloor(power);
    raiseFloorToRumble(power, noiseFloor);
    const peaks = removeAliases(findPeaks(power, noiseFloor), hop, sampleRate);
    const frequency = detectPitch(peaks, power);
    return frequency === null ? null : { frequency };
  }

  return {
    push(samples) {
      let offset = 0;
      while (offset < samples.length) {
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
