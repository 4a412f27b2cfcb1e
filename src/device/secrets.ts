import * as SecureStore from 'expo-secure-store';
import type { SecretStore } from '@/lib/account/secretStore';

const THIS_DEVICE = { keychainAccessible: SecureStore.WHEN_UNLOCKED_THIS_DEVICE_ONLY };

export const secrets: SecretStore = {
  getItem: (key) => SecureStore.getItemAsync(key, THIS_DEVICE),
  setItem: (key, value) => SecureStore.setItemAsync(key, value, THIS_DEVICE),
  removeItem: (key) => SecureStore.deleteItemAsync(key, THIS_DEVICE),
};

/** Where the unlocked vault key is kept. */
export const keyStore: SecretStore = secrets;
