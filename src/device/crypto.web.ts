import type { CryptoSource } from '@/lib/vault/crypto';

export const cryptoSource: CryptoSource = globalThis.crypto;
