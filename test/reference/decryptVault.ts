// Follows docs/security.md and imports nothing of the app, so that the two cannot drift apart unnoticed.
import { createDecipheriv, pbkdf2Sync } from 'node:crypto';

const bytes = (base64: string): Buffer => Buffer.from(base64, 'base64');

function decrypt(key: Buffer, box: Buffer, associatedData: string): Buffer {
  const decipher = createDecipheriv('aes-256-gcm', key, box.subarray(0, 12));
  decipher.setAAD(Buffer.from(associatedData)).setAuthTag(box.subarray(-16));
  return Buffer.concat([decipher.update(box.subarray(12, -16)), decipher.final()]);
}

function passphraseKey(passphrase: string, salt: string): Buffer {
  return pbkdf2Sync(passphrase.trim().normalize('NFC'), bytes(salt), 310_000, 32, 'sha256');
}

function vaultKeyOf({ id, key_id, key_salt, key_check, wrapped_key, key_proof }, passphrase: string): Buffer {
  const key = passphraseKey(passphrase, key_salt);
  const check = decrypt(key, bytes(key_check), `spendby|1|key-check|${key_id}|${id}`);
  if (check.toString() !== 'Spendby key check') throw new Error('The key check holds another text.');
  const vaultKey = decrypt(key, bytes(wrapped_key), `spendby|1|vault-key|${key_id}|${id}`);
  const proven = `spendby|1|key-proof|${key_id}|${id}|${key_salt}|${key_check}|${wrapped_key}`;
  if (key_proof && !decrypt(vaultKey, bytes(key_proof), proven).equals(check))
    throw new Error('The key proof holds another text.');
  return vaultKey;
}

function recordOf({ key_id, user_id, record_id, version, deleted, nonce, ciphertext }, key: Buffer) {
  const place = `spendby|1|record|${key_id}|${user_id}|${record_id}|${version}|${deleted ? 1 : 0}`;
  const plaintext = decrypt(key, Buffer.concat([bytes(nonce), bytes(ciphertext)]), place);
  if (plaintext.length % 512 !== 0) throw new Error('A record is not padded.');
  const { kind, parent, fields } = JSON.parse(plaintext.toString());
  const values = Object.fromEntries(Object.keys(fields).map((name) => [name, fields[name][0]]));
  return { id: record_id, deleted, kind, parent, values };
}

function balanceOf(entries, currency: string) {
  let balanceMinor = null;
  for (const entry of entries.sort((a, b) => a.at - b.at || (a.id < b.id ? -1 : 1))) {
    if (entry.kind !== 'spend') [balanceMinor, currency] = [entry.amountMinor, entry.currency];
    else if (balanceMinor !== null && entry.currency === currency)
      balanceMinor = Math.max(0, balanceMinor - entry.amountMinor);
  }
  return { balanceMinor, currency };
}

/** The cards, by id, and the preferences in a `profiles` row and its `vault_records` rows. */
export function decryptVault(profile, rows, passphrase: string) {
  const key = vaultKeyOf(profile, passphrase);
  const records = rows.map((row) => recordOf(row, key)).filter(({ deleted }) => !deleted);
  const all = (wanted: string) => records.filter(({ kind }) => kind === wanted);
  const cards = all('card').map(({ id, values: { code, ...card } }) => {
    const entries = all('entry').flatMap((each) =>
      each.parent === id ? { id: each.id, ...each.values.entry } : [],
    );
    return [id, { ...card, ...code, ...balanceOf(entries, card.currency) }];
  });
  return { cards: Object.fromEntries(cards), preferences: all('preferences')[0]?.values };
}

/** The cards, each with its balance, and the preferences in a backup file. */
export function decryptBackup(file: string, passphrase: string) {
  const { salt, check, content } = JSON.parse(file);
  const key = passphraseKey(passphrase, salt);
  if (decrypt(key, bytes(check), 'spendby|1|backup-check').toString() !== 'Spendby backup check')
    throw new Error('The check holds another text.');
  const { cards, preferences } = JSON.parse(decrypt(key, bytes(content), 'spendby|1|backup').toString());
  return {
    cards: cards.map((card) => ({ ...card, ...balanceOf(card.history, card.currency) })),
    preferences,
  };
}
