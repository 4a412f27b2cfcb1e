import type { SecretStore } from '@/lib/account/secretStore';

export const secrets: SecretStore = {
  getItem: async (key) => localStorage.getItem(key),
  setItem: async (key, value) => localStorage.setItem(key, value),
  removeItem: async (key) => localStorage.removeItem(key),
};

/** A browser has no safe place for the vault key, so it is never stored and a reload asks for the passphrase. */
export const keyStore: SecretStore = {
  getItem: async () => null,
  setItem: async () => {},
  removeItem: async () => {},
};
