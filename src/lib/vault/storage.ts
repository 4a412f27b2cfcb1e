/** The device's plain storage. A `setMany` need not be atomic: on iOS it is not. */
export type KeyValueStorage = {
  get(key: string): Promise<string | null>;
  /** Every key that starts with the prefix, with its value. */
  entries(prefix: string): Promise<[string, string][]>;
  setMany(entries: [string, string][]): Promise<void>;
  removeMany(keys: string[]): Promise<void>;
  clear(): Promise<void>;
};
