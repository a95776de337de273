import { generateNoise } from '@/test/signals/noise';
import { mixSignals } from '@/test/signals/samples';
import { generateTone, SAWTOOTH_HARMONICS } from '@/test/signals/tones';

import { ANALYSIS_RATE, FRAME_SIZE } from './constants';
import { createNoiseFloorEstimator } from './noiseFloor';
import { createSpectrumAnalyzer } from './spectrum';

const frameOptions = { seconds: FRAME_SIZE / ANALYSIS_RATE, sampleRate: ANALYSIS_RATE };
const noise = generateNoise({ ...frameOptions, color: 'white', level: -40 });
const tone = generateTone({ ...frameOptions, frequency: 440, harmonics: SAWTOOTH_HARMONICS, level: -30 });

function computeSpectrum(samples: Float32Array): Float64Array {
  return createSpectrumAnalyzer()(Float64Array.from(samples));
}

function measureLevel(power: Float64Array): number {
  return 10 * Math.log10(power.reduce((sum, binPower) => sum + binPower));
}

test.each([
  { name: 'alone', samples: noise },
  { name: 'under a louder note', samples: mixSignals(noise, tone) },
])('estimates noise $name within 2 dB', ({ samples }) => {
  const noiseFloor = createNoiseFloorEstimator()(computeSpectrum(samples));
  expect(Math.abs(measureLevel(noiseFloor) - measureLevel(computeSpectrum(noise)))).toBeLessThan(2);
});
