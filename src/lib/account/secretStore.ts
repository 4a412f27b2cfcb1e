/** The safest place that the device has for a few small values. A failed read rejects: it never reads as "none". */
export type SecretStore = {
  getItem(key: string): Promise<string | null>;
  setItem(key: string, value: string): Promise<void>;
  removeItem(key: string): Promise<void>;
};

export type Kept<T> = { read(): Promise<T | null>; save(value: T): Promise<void>; forget(): Promise<void> };

/** One JSON value in a secret store. */
export function keptIn<T>(store: SecretStore, name: string): Kept<T> {
  const key = `spendby.v1.${name}`;
  return {
    read: async () => JSON.parse((await store.getItem(key)) ?? 'null') as T | null,
    save: (value) => store.setItem(key, JSON.stringify(value)),
    forget: () => store.removeItem(key),
  };
}
