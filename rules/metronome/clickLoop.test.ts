import * as fc from 'fast-check';
import { readFileSync } from 'node:fs';
import { join } from 'node:path';

import { OUTPUT_SAMPLE_RATE } from '@/rules/audio/pcm';
import type { Pcm } from '@/rules/audio/types';
import { decodeWav } from '@/rules/audio/wav';
import { BPM_RANGE } from '@/rules/records/limits';

import { BEATS_PER_BAR, getBeatIndex, renderClickLoop, TIME_SIGNATURES } from './clickLoop';

const TEN_MINUTES = 600;
const MIN_GAP_SAMPLES = 0.1 * OUTPUT_SAMPLE_RATE;

const readClick = (name: string) => decodeWav(readFileSync(join(__dirname, '../../assets/sounds', name)));
const clicks = { accent: readClick('accent.wav'), beat: readClick('beat.wav') };
const rhythms = fc.record({ bpm: fc.integer(BPM_RANGE), timeSignature: fc.constantFrom(...TIME_SIGNATURES) });

/** The indexes of the samples that end a silence. */
function findOnsets(loop: Pcm): number[] {
  const onsets: number[] = [];
  let lastSoundIndex = -Infinity;
  for (let index = 0; index < loop.length; index++) {
    if (loop[index] === 0) continue;
    if (index - lastSoundIndex > MIN_GAP_SAMPLES) onsets.push(index);
    lastSoundIndex = index;
  }
  return onsets;
}

/** The time of each click after the first one, with `loop` repeated for ten minutes. */
function listClickTimes(loop: Pcm): number[] {
  const onsets = findOnsets(loop);
  const totalSampleCount = TEN_MINUTES * OUTPUT_SAMPLE_RATE;
  return Array.from({ length: Math.ceil(totalSampleCount / loop.length) })
    .flatMap((_, repetition) => onsets.map((onset) => repetition * loop.length + onset))
    .filter((onset) => onset < totalSampleCount)
    .map((onset) => (onset - onsets[0]) / OUTPUT_SAMPLE_RATE);
}

function measureMaxError(times: number[], bpm: number): number {
  return Math.max(...times.map((time, index) => Math.abs(time - (index * 60) / bpm)));
}

function countZeroCrossings(pcm: Pcm): number {
  return pcm.filter((sample, index) => sample > 0 && pcm[index - 1] <= 0).length;
}

describe.each([40, 97, 208])('ten minutes at %d BPM', (bpm) => {
  test.each(TIME_SIGNATURES)('in %s has every click, each within 1 ms of its ideal time', (timeSignature) => {
    const times = listClickTimes(renderClickLoop(clicks, { bpm, timeSignature }));

    expect(times).toHaveLength(10 * bpm);
    expect(measureMaxError(times, bpm)).toBeLessThan(0.001);
  });
});

test('no rhythm drifts by 0.25 ms in ten minutes', () => {
  fc.assert(
    fc.property(rhythms, (rhythm) => {
      const times = listClickTimes(renderClickLoop(clicks, rhythm));
      expect(measureMaxError(times, rhythm.bpm)).toBeLessThan(0.00025);
    }),
    { numRuns: 20 },
  );
});

test.each(TIME_SIGNATURES)('a loop in %s is whole bars that start with the accent', (timeSignature) => {
  const loop = renderClickLoop(clicks, { bpm: 97, timeSignature });

  const pattern = findOnsets(loop).map((onset) => (loop[onset] === clicks.accent[1] ? 'A' : 'b'));

  expect(pattern.join('')).toMatch(new RegExp(`^(Ab{${BEATS_PER_BAR[timeSignature] - 1}})+$`));
});

test('the bundled accent is higher than the other click', () => {
  expect(countZeroCrossings(clicks.accent)).toBeGreaterThan(1.3 * countZeroCrossings(clicks.beat));
});

test('getBeatIndex advances within 1 ms of each rendered click', () => {
  fc.assert(
    fc.property(rhythms, (rhythm) => {
      const times = findOnsets(renderClickLoop(clicks, rhythm)).map((onset) => onset / OUTPUT_SAMPLE_RATE);
      const expected = times.map((_, index) => index % BEATS_PER_BAR[rhythm.timeSignature]);

      expect(times.map((time) => getBeatIndex(time - 0.001, rhythm))).toEqual([
        null,
        ...expected.slice(0, -1),
      ]);
      expect(times.map((time) => getBeatIndex(time + 0.001, rhythm))).toEqual(expected);
    }),
    { numRuns: 20 },
  );
});
