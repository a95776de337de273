import type { PitchEstimate } from '@/rules/pitch/harmonicFit';
import { UNKNOWN_INHARMONICITY } from '@/rules/pitch/inharmonicity';
import type { Peak } from '@/rules/pitch/peaks';

export function buildPeak(frequency: number, overrides: Partial<Peak> = {}): Peak {
  return { frequency, standardError: 0.1, power: 1e-3, snr: 1000, ...overrides };
}

export function buildEstimate(frequency: number, overrides: Partial<PitchEstimate> = {}): PitchEstimate {
  return {
    frequency,
    standardError: 0.1,
    correlation: 1,
    partials: [buildPeak(frequency)],
    inharmonicity: UNKNOWN_INHARMONICITY,
    ...overrides,
  };
}
