import * as fc from 'fast-check';

import type { InputBuffer } from '@/rules/audio/types';
import { generateTone } from '@/test/signals/tones';

import { createFrameExtractor } from './frames';
import { measureCents } from './notes';

const SAMPLE_RATES = [8000, 16_000, 22_050, 44_100, 48_000];

function createOneSecondOfA4(sampleRate: number): InputBuffer {
  return { samples: generateTone({ frequency: 440, seconds: 1, sampleRate }), sampleRate };
}

test.each(SAMPLE_RATES)('one second at %d Hz is ten frames', (sampleRate) => {
  expect(createFrameExtractor()(createOneSecondOfA4(sampleRate))).toHaveLength(10);
});

test('440 Hz stays within 1 cent while the sample rate changes mid-stream', () => {
  const extractFrames = createFrameExtractor();

  for (const sampleRate of [...SAMPLE_RATES, 8000]) {
    const frequency = extractFrames(createOneSecondOfA4(sampleRate)).at(-1) ?? 0;
    expect(Math.abs(measureCents(frequency, 440))).toBeLessThan(1);
  }
});

test('the frames do not depend on where the buffers are cut', () => {
  const { samples, sampleRate } = createOneSecondOfA4(8000);
  const expected = createFrameExtractor()({ samples, sampleRate });

  fc.assert(
    fc.property(fc.array(fc.nat(samples.length)), (cuts) => {
      const offsets = [0, ...cuts].sort((a, b) => a - b);
      const extractFrames = createFrameExtractor();
      const frames = offsets.flatMap((offset, index) =>
        extractFrames({ samples: samples.subarray(offset, offsets[index + 1]), sampleRate }),
      );
      expect(frames).toEqual(expected);
    }),
    { numRuns: 15 },
  );
});
