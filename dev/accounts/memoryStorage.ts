import type { KeyValueStorage } from '@/lib/vault/storage';

export function memoryStorage(
  values = new Map<string, string>(),
): KeyValueStorage & { values: Map<string, string> } {
  return {
    values,
    get: async (key) => values.get(key) ?? null,
    entries: async (prefix) => [...values].filter(([key]) => key.startsWith(prefix)),
    setMany: async (entries) => entries.forEach(([key, value]) => values.set(key, value)),
    removeMany: async (keys) => keys.forEach((key) => values.delete(key)),
    clear: async () => values.clear(),
  };
}
