// Runs the app's cipher over AES-256-GCM decryption cases: checkGcmVectors.ts FILE.
// FILE is a JSON list of { key, iv, ct, aad, tag, pt } in hex, where a null pt must be refused.
import { readFile } from 'node:fs/promises';
import { z } from 'zod';
import { createCipher } from '@/lib/vault/crypto';
import { main } from '../shell';

const bytes = z.hex().transform((text) => Buffer.from(text, 'hex'));
const casesShape = z
  .array(z.object({ key: bytes, iv: bytes, ct: bytes, aad: bytes, tag: bytes, pt: bytes.nullable() }))
  .min(1);

main(async () => {
  const file = process.argv[2];
  if (!file) throw new Error('Usage: npx tsx dev/scripts/checkGcmVectors.ts FILE');
  const cases = casesShape.parse(JSON.parse(await readFile(file, 'utf8')));

  const failed: number[] = [];
  for (const [index, { key, iv, ct, aad, tag, pt }] of cases.entries()) {
    const cipher = await createCipher(crypto, key);
    const opened = await cipher.decrypt(iv, Buffer.concat([ct, tag]), aad);
    if (pt && opened ? !pt.equals(opened) : pt !== opened) failed.push(index + 1);
  }
  const forgeries = cases.filter(({ pt }) => pt === null).length;
  console.log(
    `${cases.length - failed.length} of ${cases.length} cases pass; ${forgeries} had to be refused.`,
  );
  if (failed.length > 0) throw new Error(`Wrong answers for cases ${failed.join(', ')}.`);
});
