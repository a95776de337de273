export interface Haptics {
  /** Plays the light tick of a changed selection. Best effort. */
  playSelection(): void;
}
