import { z } from 'zod';
import type { CalendarDate } from '../cards/calendarDate';
import { UserError } from '../userError';
import { fromBase64, fromUtf8, openBox, randomBytes, sealBox, toBase64, toUtf8 } from '../vault/crypto';
import type { CryptoSource } from '../vault/crypto';
import { associatedData, FORMAT, paddedJson } from '../vault/format';
import { passphraseCipher, SALT_BYTES } from '../vault/passphraseCipher';
import type { WalletSnapshot } from '../wallet/wallet';
import { contentOf, DamagedBackupError, readContent } from './backupContent';
import { MAX_FILE_BYTES, MAX_FILE_CARDS, type OutgoingFile } from './files';
import type { Reading } from './reading';

// docs/security.md describes this file.

const KIND = 'spendby-backup';
const CHECK_TEXT = 'Spendby backup check';
const CHECK_PLACE = associatedData('backup-check');
const CONTENT_PLACE = associatedData('backup');

// Zod's own rule keeps a place to go back to for every four characters, too many for a large backup.
const base64 = z.string().refine((text) => text.length % 4 === 0 && !/[^A-Za-z0-9+/=]|=[^=]|===/.test(text));
const labelShape = z.object({ kind: z.literal(KIND), format: z.int() });
const sealedShape = z
  .object({ format: z.literal(FORMAT), salt: base64, check: base64, content: base64, saltCopy: base64 })
  // A damaged salt would otherwise look exactly like a wrong passphrase.
  .refine(({ salt, saltCopy }) => salt === saltCopy);

export type SealedBackup = z.infer<typeof sealedShape>;

export async function backupFile(
  source: CryptoSource,
  wallet: WalletSnapshot,
  passphrase: string,
  today: CalendarDate,
): Promise<OutgoingFile> {
  const salt = randomBytes(source, SALT_BYTES);
  const cipher = await passphraseCipher(source, passphrase, salt);
  const sealed: SealedBackup = {
    format: FORMAT,
    salt: toBase64(salt),
    check: toBase64(await sealBox(cipher, toUtf8(CHECK_TEXT), CHECK_PLACE)),
    content: toBase64(await sealBox(cipher, paddedJson(contentOf(wallet)), CONTENT_PLACE)),
    saltCopy: toBase64(salt),
  };
  const text = `${JSON.stringify({ kind: KIND, ...sealed }, null, 2)}\n`;
  if (text.length > MAX_FILE_BYTES || wallet.cards.length > MAX_FILE_CARDS) {
    throw new UserError(
      'A backup holds at most 5,000 cards and 20 MB. Delete some old cards, or export a CSV.',
    );
  }
  return { name: `spendby-backup-${today}.json`, mimeType: 'application/json', text };
}

function parseJson(text: string): unknown {
  try {
    return JSON.parse(text);
  } catch {
    return undefined;
  }
}

/** The backup in a file, or null when the text is neither JSON nor what is left of a backup. */
export function findBackup(text: string): SealedBackup | null {
  if (!/^\s*(\[\s*)?\{\s*("|\}|$)/.test(text) && !text.includes(`: "${KIND}",`)) return null;
  const json = parseJson(text);
  const label = labelShape.safeParse(json).data;
  if (!label && !text.includes(KIND) && !text.includes('"saltCopy"')) {
    throw new UserError(
      'This JSON file is not a Spendby backup. From another app, export a CSV file instead.',
    );
  }
  if (label && label.format > FORMAT) {
    throw new UserError('This backup was made by a newer version of Spendby. Update the app and try again.');
  }
  const sealed = sealedShape.safeParse(json).data;
  if (!sealed) throw new DamagedBackupError();
  return sealed;
}

export async function openBackup(
  source: CryptoSource,
  sealed: SealedBackup,
  passphrase: string,
): Promise<Reading> {
  const cipher = await passphraseCipher(source, passphrase, fromBase64(sealed.salt));
  const content = await openBox(cipher, fromBase64(sealed.content), CONTENT_PLACE);
  if (content) return readContent(parseJson(fromUtf8(content)));
  if (await openBox(cipher, fromBase64(sealed.check), CHECK_PLACE)) throw new DamagedBackupError();
  throw new UserError(
    'That passphrase does not open this backup. It needs the one you had when it was made.',
  );
}
