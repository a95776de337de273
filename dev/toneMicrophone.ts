import type { Microphone } from '@/device/microphone/types';
import { STANDARD_A4_HZ, getNoteFrequency } from '@/rules/tuning/notes';

interface Tone {
  /** MIDI note number. */
  note: number;
  seconds: number;
  /** Deviation from `note` at `time` seconds after the onset. */
  getCents(time: number): number;
}

const SAMPLE_RATE = 48_000;
const BUFFER_MS = 100;
const REST_SECONDS = 0.3;
const PARTIAL_AMPLITUDES = [0.2, 0.12, 0.08, 0.04];

/** An open string that is brought into tune from `initialCents`. */
function createOpenString(note: number, initialCents: number): Tone {
  return { note, seconds: 5, getCents: (time) => initialCents * Math.exp(-0.4 * time ** 2) };
}

/** A note with vibrato, centred `cents` from its pitch. */
function createScaleNote(note: number, cents: number): Tone {
  return { note, seconds: 1.2, getCents: (time) => cents + 6 * Math.sin(2 * Math.PI * 5.5 * time) };
}

/** A violinist tunes, then plays up and down from D with a flat F sharp. */
const TONES = [
  createOpenString(69, -32),
  createOpenString(62, 24),
  createOpenString(55, -18),
  createOpenString(76, 14),
  ...[62, 64, 66, 67, 69, 67, 66, 64, 62].map((note) => createScaleNote(note, note === 66 ? -18 : 0)),
];

function* generateSamples(): Generator<number, never> {
  while (true) {
    for (const { note, seconds, getCents } of TONES) {
      let phase = 0;
      for (let index = 0; index < seconds * SAMPLE_RATE; index++) {
        const frequency = getNoteFrequency(note + getCents(index / SAMPLE_RATE) / 100, STANDARD_A4_HZ);
        phase += (2 * Math.PI * frequency) / SAMPLE_RATE;
        yield PARTIAL_AMPLITUDES.reduce(
          (sum, amplitude, partialIndex) => sum + amplitude * Math.sin((partialIndex + 1) * phase),
          0,
        );
      }
      yield* new Float32Array(REST_SECONDS * SAMPLE_RATE);
    }
  }
}

/** A microphone that delivers `TONES` in real time, repeating, and needs no permission. */
export function createToneMicrophone(): Microphone {
  return {
    requestPermission: () => Promise.resolve(),
    start(listener) {
      const source = generateSamples();
      const length = (SAMPLE_RATE * BUFFER_MS) / 1000;
      const timer = setInterval(() => {
        const samples = Float32Array.from({ length }, () => source.next().value);
        listener.onBuffer({ samples, sampleRate: SAMPLE_RATE });
      }, BUFFER_MS);
      return { stop: () => clearInterval(timer) };
    },
  };
}
