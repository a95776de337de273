import type { Tone } from '@/constants/theme';
import type { Verdict } from '@/rules/tuning/reading';

export const VERDICT_COLORS: Record<Verdict, Tone> = { flat: 'blue', inTune: 'green', sharp: 'orange' };
