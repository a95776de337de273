// Writes the metronome's two clicks: npx tsx assets/sounds/generateClicks.ts
import { writeFileSync } from 'node:fs';
import { join } from 'node:path';

import { normalizeToPcm, OUTPUT_SAMPLE_RATE } from '@/rules/audio/pcm';
import { encodeWav } from '@/rules/audio/wav';

const DURATION_SECONDS = 0.06;
const DECAY_SECONDS = 0.012;
/** The second mode of a struck wooden bar. */
const OVERTONE_RATIO = 2.76;

function writeClick(fileName: string, frequency: number, peak: number): void {
  const samples = Float32Array.from({ length: DURATION_SECONDS * OUTPUT_SAMPLE_RATE }, (_, index) => {
    const time = index / OUTPUT_SAMPLE_RATE;
    const phase = 2 * Math.PI * frequency * time;
    const decay = Math.exp(-time / DECAY_SECONDS);
    const fadeOut = 1 - time / DURATION_SECONDS;
    return fadeOut * decay * (Math.sin(phase) + 0.4 * decay * Math.sin(OVERTONE_RATIO * phase));
  });
  writeFileSync(join(__dirname, fileName), encodeWav(normalizeToPcm(samples, peak)));
}

writeClick('accent.wav', 1760, 0.95);
writeClick('beat.wav', 1175, 0.8);
