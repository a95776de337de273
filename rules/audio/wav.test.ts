import * as fc from 'fast-check';
import { WaveFile } from 'wavefile';

import { OUTPUT_SAMPLE_RATE } from './pcm';
import { decodeWav, encodeWav } from './wav';

function encodeWithWaveFile(pcm: Int16Array, sampleRate: number): Uint8Array {
  const file = new WaveFile();
  file.fromScratch(1, sampleRate, '16', pcm);
  return file.toBuffer();
}

test('encodeWav writes the same bytes as the wavefile library', () => {
  fc.assert(
    fc.property(fc.int16Array({ minLength: 1 }), (pcm) => {
      expect([...encodeWav(pcm)]).toEqual([...encodeWithWaveFile(pcm, OUTPUT_SAMPLE_RATE)]);
    }),
  );
});

test('decodeWav inverts encodeWav', () => {
  fc.assert(
    fc.property(fc.int16Array(), (pcm) => {
      expect(decodeWav(encodeWav(pcm))).toEqual(pcm);
    }),
  );
});

test('decodeWav rejects another sample rate', () => {
  expect(() => decodeWav(encodeWithWaveFile(Int16Array.of(1, 2), 44_100))).toThrow('48000 Hz');
});

test('decodeWav rejects a truncated file', () => {
  expect(() => decodeWav(encodeWav(Int16Array.of(1, 2)).subarray(0, -2))).toThrow('canonical header');
});
