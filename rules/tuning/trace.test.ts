import * as fc from 'fast-check';

import type { PitchFrame } from './frames';
import { appendFrame, computeTrace, createHistory, type Trace } from './trace';

function traceFrames(frames: PitchFrame[], a4Hz = 440): Trace {
  return computeTrace(frames.reduce(appendFrame, createHistory()), { a4Hz, strings: [] });
}

function createSilence(frameCount: number): PitchFrame[] {
  return new Array(frameCount).fill(null);
}

test('an empty history is stale and has no reading', () => {
  expect(traceFrames([])).toEqual({ segments: [], lastReading: null, isStale: true });
});

test.each([
  [9, false],
  [10, true],
])('after %d silent frames, isStale is %s', (frameCount, expected) => {
  expect(traceFrames([440, ...createSilence(frameCount)]).isStale).toBe(expected);
});

test('the last reading outlasts the trace', () => {
  expect(traceFrames([440, ...createSilence(100)])).toMatchObject({
    segments: [],
    lastReading: { frequency: 440 },
  });
});

test('a silence or another note starts a new segment', () => {
  expect(traceFrames([440, 440, null, 440, 880]).segments).toEqual([
    { note: 69, startIndex: 95, cents: [0, 0] },
    { note: 69, startIndex: 98, cents: [0] },
    { note: 81, startIndex: 99, cents: [0] },
  ]);
});

test('the last reading has the hysteresis of the frames before it', () => {
  expect(traceFrames([440, 441]).lastReading?.verdict).toBe('inTune');
});

test('the history is measured against the given A4', () => {
  expect(traceFrames([442], 442).segments[0].cents).toEqual([0]);
});

test('the segments hold exactly the pitched frames of the last ten seconds', () => {
  const frameLists = fc.array(fc.option(fc.integer({ min: 400, max: 500 })), { maxLength: 200, size: 'max' });
  fc.assert(
    fc.property(frameLists, (frames) => {
      const points = traceFrames(frames).segments.flatMap((segment) => segment.cents);
      expect(points).toHaveLength(frames.slice(-100).filter((frame) => frame !== null).length);
    }),
  );
});
