import { computeWeightedMean } from './statistics';

/** A partial, as one measurement of the fundamental. */
export type Observation = {
  harmonic: number;
  /** The partial's frequency in Hz, divided by `harmonic`. */
  frequency: number;
  /** Standard error in Hz of `frequency` due to noise. */
  standardError: number;
  weight: number;
};

export type Inharmonicity = {
  /** The coefficient B of a stiff string, whose partial n has a frequency proportional to n · √(1 + B · n²). */
  coefficient: number;
  /** Reciprocal of the variance of `coefficient`. */
  precision: number;
};

export const UNKNOWN_INHARMONICITY: Inharmonicity = { coefficient: 0, precision: 0 };

/** Standard deviation of a real partial from the stiff string's series, relative to its frequency: 1 cent. */
const MODEL_DEVIATION = 0.0006;

/** Share of the earlier frames' precision that is kept per frame. */
const FORGETTING_FACTOR = 0.9;

/** A coefficient within this many standard errors of 0 is not significant. */
const MIN_Z_SCORE = 1;

/** Real strings only approximate the model, so their weights are divided by this power of the harmonic number. */
const ROLL_OFF_EXPONENT = 0.5;

/** Returns the relative sharpness of `harmonic` against the first partial, per unit of B and to first order. */
function computeStretch(harmonic: number): number {
  return (harmonic ** 2 - 1) / 2;
}

/** Estimates the inharmonicity in one frame, by a weighted linear regression of frequency on stretch. */
export function measureInharmonicity(observations: Observation[]): Inharmonicity {
  const harmonicCount = new Set(observations.map(({ harmonic }) => harmonic)).size;
  if (harmonicCount < 2) return UNKNOWN_INHARMONICITY;

  const meanStretch = computeWeightedMean(observations, ({ harmonic }) => computeStretch(harmonic));
  const meanFrequency = computeWeightedMean(observations, ({ frequency }) => frequency);
  const points = observations.map(({ harmonic, frequency, weight }) => ({
    x: computeStretch(harmonic) - meanStretch,
    y: frequency / meanFrequency - 1,
    weight,
  }));
  const stretchVariance = computeWeightedMean(points, ({ x }) => x ** 2);
  const coefficient = computeWeightedMean(points, ({ x, y }) => x * y) / stretchVariance;
  const residualVariance = computeWeightedMean(points, ({ x, y }) => (y - coefficient * x) ** 2);
  const noiseVariance = computeWeightedMean(
    observations,
    ({ standardError }) => (standardError / meanFrequency) ** 2,
  );
  const errorVariance = Math.max(residualVariance, noiseVariance) + MODEL_DEVIATION ** 2;
  return { coefficient, precision: ((harmonicCount - 1) * stretchVariance) / errorVariance };
}

/** Returns the precision-weighted mean. Stiffness is constant during a note; noise and vibrato average out. */
export function averageInharmonicity(measured: Inharmonicity, previous: Inharmonicity): Inharmonicity {
  if (measured.precision === 0) return previous;
  const precision = measured.precision + FORGETTING_FACTOR * previous.precision;
  const gain = measured.precision / precision;
  return {
    coefficient: previous.coefficient + gain * (measured.coefficient - previous.coefficient),
    precision,
  };
}

/** Returns 0 unless `coefficient` is significantly positive, and approaches 1 as its significance grows. */
function computeShrinkageFactor({ coefficient, precision }: Inharmonicity): number {
  const zScore = coefficient * Math.sqrt(precision);
  return zScore > MIN_Z_SCORE ? 1 - (MIN_Z_SCORE / zScore) ** 2 : 0;
}

/** Returns `observations` as measurements of the first partial, unchanged if `inharmonicity` is not significant. */
export function removeInharmonicity(
  observations: Observation[],
  inharmonicity: Inharmonicity,
): Observation[] {
  const shrinkageFactor = computeShrinkageFactor(inharmonicity);
  const coefficient = shrinkageFactor * inharmonicity.coefficient;
  return observations.map(({ harmonic, frequency, standardError, weight }) => ({
    harmonic,
    frequency: frequency / (1 + coefficient * computeStretch(harmonic)),
    standardError,
    weight: weight / harmonic ** (shrinkageFactor * ROLL_OFF_EXPONENT),
  }));
}
