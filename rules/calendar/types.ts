/** "YYYY-MM-DD" on the device's wall clock. Lexical order is chronological order. */
export type Day = string;
/** "YYYY-MM". */
export type Month = string;
/** "HH:mm". */
export type Time = string;

/** One reading of the clock. */
export interface Moment {
  day: Day;
  time: Time;
  /** ISO 8601, in UTC. */
  timestamp: string;
}
