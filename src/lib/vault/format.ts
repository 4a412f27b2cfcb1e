import { toUtf8, type Bytes } from './crypto';

/** The stored format that docs/security.md describes. */
export const FORMAT = 1;

const PADDING_BLOCK = 512;
const SPACE = 0x20;

/** Ties a ciphertext to its purpose and place, so that it opens nowhere else. */
export function associatedData(purpose: string, ...place: (string | number)[]): Bytes {
  return toUtf8(['spendby', FORMAT, purpose, ...place].join('|'));
}

/** JSON followed by spaces, which a parser ignores, so that a ciphertext's length says little. */
export function paddedJson(value: unknown): Bytes {
  const json = toUtf8(JSON.stringify(value));
  const padded = new Uint8Array(Math.ceil(json.length / PADDING_BLOCK) * PADDING_BLOCK).fill(SPACE);
  padded.set(json);
  return padded;
}
