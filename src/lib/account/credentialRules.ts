import { z } from 'zod';
import { toUtf8 } from '../vault/crypto';

export const SHORTEST_PASSPHRASE = 10;
const LONGEST_PASSPHRASE = 200;
const SHORTEST_PASSWORD = 8;
// Auth hashes passwords with bcrypt, which stops here.
const MOST_PASSWORD_BYTES = 72;

export const emailRule = z
  .string()
  .trim()
  .toLowerCase()
  .pipe(z.email('Enter an e-mail address, such as you@example.com.'));

/** The digits in a code as it was typed or pasted, perhaps with spaces or words around it. */
export function codeIn(text: string): string {
  return /\b\d{6,10}\b/.exec(text)?.[0] ?? text.replace(/\D/g, '').slice(0, 10);
}

export const codeRule = z.string().regex(/^\d{6,10}$/, 'Enter the whole code from the e-mail.');

export const passwordRule = z
  .string()
  .min(SHORTEST_PASSWORD, `Use at least ${SHORTEST_PASSWORD} characters.`)
  .refine(
    (text) => toUtf8(text).length <= MOST_PASSWORD_BYTES,
    `Use at most ${MOST_PASSWORD_BYTES} characters, or fewer with accents or another alphabet.`,
  );

/** Counted as the key sees it: trimmed, with each accented letter or emoji as one. */
export function passphraseLength(passphrase: string): number {
  return [...passphrase.trim().normalize('NFC')].length;
}

const typed = z.string().trim().normalize('NFC');

export const newPassphraseRules = z
  .object({
    passphrase: typed
      .refine(
        (text) => passphraseLength(text) >= SHORTEST_PASSPHRASE,
        `Use at least ${SHORTEST_PASSPHRASE} characters.`,
      )
      .refine(
        (text) => passphraseLength(text) <= LONGEST_PASSPHRASE,
        `Use at most ${LONGEST_PASSPHRASE} characters.`,
      ),
    repeated: typed,
  })
  .refine(({ passphrase, repeated }) => passphrase === repeated, {
    path: ['repeated'],
    error: 'The two passphrases do not match.',
  });

export type NewPassphrase = z.infer<typeof newPassphraseRules>;
