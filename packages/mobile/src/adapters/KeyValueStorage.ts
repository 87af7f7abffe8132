export interface KeyValueStorage {
  getAllEntries(): Promise<Record<string, string>>;
  /** Writes all of `entries` or none of them. */
  setEntries(entries: Record<string, string>): Promise<void>;
  removeEntries(keys: string[]): Promise<void>;
}
