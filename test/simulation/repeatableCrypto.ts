import { createCipheriv, createDecipheriv } from 'node:crypto';
import type { CryptoSource } from '@/lib/vault/crypto';
import type { Random } from '../../dev/random';

/** Real AES-GCM with seeded nonces and ids. It uses no thread pool, so a seed always interleaves the same way. */
export function repeatableCrypto(random: Random): CryptoSource {
  const subtle = {
    importKey: async (_, key) => key,
    async encrypt({ iv, additionalData }, key, plaintext) {
      const cipher = createCipheriv('aes-256-gcm', key, iv).setAAD(additionalData);
      return Buffer.concat([cipher.update(plaintext), cipher.final(), cipher.getAuthTag()]);
    },
    async decrypt({ iv, additionalData }, key, sealed) {
      const cipher = createDecipheriv('aes-256-gcm', key, iv)
        .setAAD(additionalData)
        .setAuthTag(sealed.subarray(-16));
      return Buffer.concat([cipher.update(sealed.subarray(0, -16)), cipher.final()]);
    },
  };
  return { subtle, getRandomValues: random.fill } as unknown as CryptoSource;
}
