import { OUTPUT_SAMPLE_RATE } from './pcm';
import type { Pcm } from './types';

const HEADER_SIZE = 44;
const BYTES_PER_SAMPLE = Int16Array.BYTES_PER_ELEMENT;

function createHeader(dataSize: number): Uint8Array {
  const header = new Uint8Array(HEADER_SIZE);
  const view = new DataView(header.buffer);
  const setAscii = (offset: number, text: string): void =>
    [...text].forEach((character, index) => view.setUint8(offset + index, character.charCodeAt(0)));

  setAscii(0, 'RIFF');
  view.setUint32(4, HEADER_SIZE - 8 + dataSize, true);
  setAscii(8, 'WAVEfmt ');
  view.setUint32(16, 16, true); // Format chunk size
  view.setUint16(20, 1, true); // Integer PCM
  view.setUint16(22, 1, true); // Channel count
  view.setUint32(24, OUTPUT_SAMPLE_RATE, true);
  view.setUint32(28, OUTPUT_SAMPLE_RATE * BYTES_PER_SAMPLE, true); // Byte rate
  view.setUint16(32, BYTES_PER_SAMPLE, true); // Block alignment
  view.setUint16(34, 8 * BYTES_PER_SAMPLE, true); // Bit depth
  setAscii(36, 'data');
  view.setUint32(40, dataSize, true);
  return header;
}

/**
 * Wraps `pcm` in a WAV header. The samples are copied as one block, which assumes a little-endian CPU:
 * converting a loop's 1.4 million samples one by one would delay a tempo change on Hermes.
 */
export function encodeWav(pcm: Pcm): Uint8Array {
  const bytes = new Uint8Array(HEADER_SIZE + pcm.byteLength);
  bytes.set(createHeader(pcm.byteLength));
  bytes.set(new Uint8Array(pcm.buffer, pcm.byteOffset, pcm.byteLength), HEADER_SIZE);
  return bytes;
}

/** The inverse of `encodeWav`. Throws on any other WAV layout. */
export function decodeWav(bytes: Uint8Array): Pcm {
  const expectedHeader = createHeader(bytes.length - HEADER_SIZE);
  if (!expectedHeader.every((byte, index) => bytes[index] === byte)) {
    throw new Error(`bytes is not a mono 16-bit WAV at ${OUTPUT_SAMPLE_RATE} Hz with a canonical header`);
  }
  return new Int16Array(new Uint8Array(bytes.subarray(HEADER_SIZE)).buffer);
}
