import { getRandomValues } from 'expo-crypto';
import QuickCrypto from 'react-native-quick-crypto';
import type { CryptoSource } from '@/lib/vault/crypto';

// Not expo-crypto's getRandomBytes: in a development build that can fall back to Math.random.
export const cryptoSource: CryptoSource = {
  subtle: QuickCrypto.subtle as unknown as CryptoSource['subtle'],
  getRandomValues,
};
