/** Mono samples in [-1, 1], as a microphone delivers them. */
export interface InputBuffer {
  samples: Float32Array;
  sampleRate: number;
}

/** Mono 16-bit samples at `OUTPUT_SAMPLE_RATE`. */
export type Pcm = Int16Array;

export interface Clicks {
  /** The first beat of a bar. */
  accent: Pcm;
  beat: Pcm;
}
