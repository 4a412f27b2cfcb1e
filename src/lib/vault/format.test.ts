// The fixture stands for every vault in use. If a change fails here, it needs a new format, not a new fixture.
import { localWallet } from '../../../dev/accounts/localWallet';
import { memoryStorage } from '../../../dev/accounts/memoryStorage';
import { benchCards } from '../../../dev/bench/wallets';
import { MemoryServer } from '../../../test/fakes/memoryServer';
import frozen from '../../../test/fixtures/vault-format-1.json';
import { decryptVault } from '../../../test/reference/decryptVault';
import { syncOnce } from '../sync/syncRound';
import { unwrapVaultKey, wrapVaultKey } from './keys';

const { passphrase, profile, rows, deviceStorage, onServer, onDevice } = frozen;
const contentOf = ({ snapshot }) => ({
  cards: Object.fromEntries(snapshot.cardsById),
  preferences: snapshot.preferences,
});
const storedPartOf = ({ cards, preferences }) => ({
  cards: Object.fromEntries(
    Object.values(cards).map(({ id, history, needsBalanceCheck, status, updatedAt, ...stored }) => [
      id,
      stored,
    ]),
  ),
  preferences,
});
let key, server;

beforeEach(async () => {
  const {
    id: userId,
    key_id: keyId,
    key_salt: keySalt,
    key_check: keyCheck,
    wrapped_key: wrappedKey,
  } = profile;
  key = await unwrapVaultKey(crypto, { userId, keyId, keySalt, keyCheck, wrappedKey }, passphrase);
  server = new MemoryServer();
  for (const { record_id: id, format, version, deleted, nonce, ciphertext } of rows) {
    server.plant({ id, format, version, deleted, nonce, ciphertext });
  }
});

test("the app opens the frozen vault from the server's rows", async () => {
  const wallet = await localWallet({ key });
  expect(await syncOnce(wallet.vault, server)).toEqual({ unreadableIds: [] });
  expect(contentOf(wallet)).toEqual(onServer);
});

test("the app opens the frozen vault from a device's storage, and sends the spend that was waiting", async () => {
  const wallet = await localWallet({ key, storage: memoryStorage(new Map(Object.entries(deviceStorage))) });
  expect(contentOf(wallet)).toEqual(onDevice);
  expect([wallet.vault.damagedIds().length, wallet.vault.unsent().length]).toEqual([0, 1]);
  await syncOnce(wallet.vault, server);
  expect(server.rows.size).toBe(rows.length + 1);
});

test('the documented format opens the frozen vault', () => {
  expect(decryptVault(profile, rows, ` ${passphrase.normalize('NFD')} `)).toEqual(storedPartOf(onServer));
});

test('the documented format opens what the app writes today', async () => {
  const wallet = await localWallet({ key });
  await wallet.addCards(benchCards(10, 1));
  await wallet.setPreferences({ defaultOffsets: [7] });
  const {
    keySalt: key_salt,
    keyCheck: key_check,
    wrappedKey: wrapped_key,
    keyProof: key_proof,
  } = await wrapVaultKey(crypto, key, 'a new passphrase');

  const stored = await wallet.vault.options.storage.entries(`vault.v1.${profile.key_id}.record.`);
  const newRows = stored
    .map(([, value]) => JSON.parse(value).row)
    .map((row) => ({ ...row, record_id: row.id, key_id: profile.key_id, user_id: profile.id }));
  const opened = decryptVault(
    { ...profile, key_salt, key_check, wrapped_key, key_proof },
    newRows,
    'a new passphrase',
  );
  expect(opened).toEqual(storedPartOf(contentOf(wallet)));
});
