import { isSameNote, type Candidate } from './fundamental';
import { matchHarmonic } from './harmonics';
import {
  averageInharmonicity,
  measureInharmonicity,
  removeInharmonicity,
  UNKNOWN_INHARMONICITY,
  type Inharmonicity,
  type Observation,
} from './inharmonicity';
import type { Peak } from './peaks';
import { computeStandardError, computeWeightedMean } from './statistics';

export type PitchEstimate = Candidate & {
  /** Standard error in Hz of `frequency` due to noise. */
  standardError: number;
  /** The peaks that are harmonics of `frequency`. */
  partials: Peak[];
  /** Averaged over the frames of the note so far. */
  inharmonicity: Inharmonicity;
};

/** Harmonic number at which the weight is halved, since upper partials deviate most from the series. */
const ROLL_OFF_HARMONIC = 6;

function createObservation(partial: Peak, fundamental: number): Observation {
  const harmonic = Math.round(partial.frequency / fundamental);
  return {
    harmonic,
    frequency: partial.frequency / harmonic,
    standardError: partial.standardError / harmonic,
    weight: (partial.power * harmonic ** 2) / (1 + (harmonic / ROLL_OFF_HARMONIC) ** 4),
  };
}

/**
 * Estimates the frequency of the first partial of `candidate` by a weighted least-squares fit to its
 * harmonics. Returns null if no peak is one.
 */
export function fitHarmonics(
  peaks: Peak[],
  candidate: Candidate,
  previous: PitchEstimate | null,
): PitchEstimate | null {
  const partials = peaks.filter(({ frequency }) => matchHarmonic(frequency, candidate.frequency) !== null);
  if (partials.length === 0) return null;

  const observations = partials.map((partial) => createObservation(partial, candidate.frequency));
  const continuesNote = previous !== null && isSameNote(candidate.frequency, previous.frequency);
  const inharmonicity = averageInharmonicity(
    measureInharmonicity(observations),
    continuesNote ? previous.inharmonicity : UNKNOWN_INHARMONICITY,
  );
  const corrected = removeInharmonicity(observations, inharmonicity);
  return {
    frequency: computeWeightedMean(corrected, ({ frequency }) => frequency),
    correlation: candidate.correlation,
    standardError: computeStandardError(corrected),
    partials,
    inharmonicity,
  };
}
