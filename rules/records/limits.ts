export interface Range {
  min: number;
  max: number;
}

export const MAX_AMOUNT = 1e12;
export const MAX_NAME_LENGTH = 50;
export const MAX_TEXT_LENGTH = 200;
export const MAX_NOTE_LENGTH = 10_000;

export const DURATION_RANGE: Range = { min: 10, max: 300 };
export const BILLING_DAY_RANGE: Range = { min: 1, max: 28 };
export const WEEKDAY_RANGE: Range = { min: 0, max: 6 };
export const A4_RANGE: Range = { min: 430, max: 450 };
export const BPM_RANGE: Range = { min: 40, max: 208 };

/** Years that a form accepts. */
export const INPUT_YEAR_RANGE: Range = { min: 1950, max: 2099 };
/** Years that a record may hold. Wider than `INPUT_YEAR_RANGE`, because lessons are generated past a typed date. */
export const RECORD_YEAR_RANGE: Range = { min: 1900, max: 2199 };
