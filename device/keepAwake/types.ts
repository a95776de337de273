export interface WakeLock {
  release(): void;
}

export interface KeepAwake {
  /** Keeps the screen on until every acquired lock is released. Best effort: a refusal is ignored. */
  acquireLock(): WakeLock;
}
