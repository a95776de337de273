/** Sample rate in Hz of every stage after the resampler. */
export const ANALYSIS_RATE = 12000;

/** Samples per frame: 171 ms, which separates the partials of B0. */
export const FRAME_SIZE = 2048;

/** Time between two frames. */
export const HOP_SECONDS = 0.1;

/** Width in Hz of one spectrum bin. */
export const BIN_WIDTH = ANALYSIS_RATE / FRAME_SIZE;

/** Lowest pitch in Hz: a semitone below B0. */
export const MIN_FREQUENCY = 29;

/** Highest pitch and highest partial in Hz: a semitone above C8. */
export const MAX_FREQUENCY = 4440;

/** Number of spectrum bins in use: up to MAX_FREQUENCY, plus the neighbours of a peak there. */
export const BIN_COUNT = Math.ceil(MAX_FREQUENCY / BIN_WIDTH) + 2;

/** Lowest spectrum bin in use. The bins below it hold the DC offset and subsonic noise. */
export const MIN_BIN = Math.round(MIN_FREQUENCY / BIN_WIDTH);

/** -120 dBFS, about the quantization noise of 16-bit audio. Keeps ratios finite in digital silence. */
export const MIN_POWER = 1e-12;
