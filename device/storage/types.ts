/** Holds JSON texts. A single `set` is atomic, and has no effect if it rejects. */
export interface KeyValueStorage {
  /** Resolves to null if `key` is absent, and rejects if it cannot be read. */
  get(key: string): Promise<string | null>;
  set(key: string, value: string): Promise<void>;
  remove(key: string): Promise<void>;
  /** Reports writes by another instance of the app. Only a browser can run two. */
  addExternalWriteListener?(listener: () => void): void;
}
