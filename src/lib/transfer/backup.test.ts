import fc from 'fast-check';
import { localWallet } from '../../../dev/accounts/localWallet';
import { benchCards } from '../../../dev/bench/wallets';
import { readAnyFile } from '../../../dev/transfer/importReport';
import { anyContent, walletHolding } from '../../../test/fakes/anyWallet';
import frozen from '../../../test/fixtures/backup-format-1.json';
import { decryptBackup } from '../../../test/reference/decryptVault';
import { ENTITLEMENT_ID, saveEntitlement } from '../billing/plan';
import { regionOf } from '../cards/region';
import { toUtf8 } from '../vault/crypto';
import { backupFile } from './backup';
import { contentOf, readContent } from './backupContent';
import { sortAgainst } from './preview';

const PASSPHRASE = 'café otter violin maple';

const backUp = async ({ snapshot }) => (await backupFile(crypto, snapshot, PASSPHRASE, '2027-01-07')).text;
const read = (text, passphrase = PASSPHRASE) => readAnyFile(toUtf8(text), regionOf('en-US'), passphrase);
const altered = (changes) => JSON.stringify({ ...frozen, ...changes });
const flipped = (name) => altered({ [name]: (frozen[name][0] === 'A' ? 'B' : 'A') + frozen[name].slice(1) });

// The fixture stands for every backup that users hold. If a change fails here, it needs a new format.
test('a frozen format-1 backup opens in the app and in the independent decryptor', async () => {
  const expected = {
    preferences: { primaryCurrency: 'EUR', defaultOffsets: [14, 1] },
    cards: [
      {
        retailer: 'Café Noir',
        cardNumber: '00123456',
        pin: '0042',
        barcodeValue: '0036000291452',
        barcodeFormat: 'EAN13',
        balanceMinor: 3000,
        currency: 'EUR',
        expiresOn: '2028-03-31',
        reminderOffsets: [30, 7],
      },
      { retailer: 'Souk', balanceMinor: 12_345, currency: 'KWD', archived: true, neverExpires: true },
      { retailer: 'Spa', balanceMinor: null, notes: 'one\n\ntwo' },
    ],
  };
  expect(await read(altered())).toMatchObject(expected);
  expect(decryptBackup(altered(), PASSPHRASE)).toMatchObject(expected);
});

test('any wallet comes back whole in a new account', async () => {
  const kept = ({ snapshot }) => snapshot.cards.map(({ updatedAt, ...card }) => card);
  await fc.assert(
    fc.asyncProperty(fc.array(anyContent, { minLength: 10, maxLength: 10 }), async (contents) => {
      const old = await walletHolding({ ...contents[0], cards: contents.flatMap(({ cards }) => cards) });
      const { cards, problems, preferences } = await read(await backUp(old));
      const restored = await localWallet();
      await restored.addCards([...sortAgainst(restored, cards).fresh.values()]);
      expect(problems).toEqual([]);
      expect(kept(restored)).toEqual(kept(old));
      expect(preferences).toEqual(old.snapshot.preferences);
    }),
    { seed: 7, numRuns: 6, endOnFailure: true },
  );
});

test('shows nothing in the clear, and holds neither photos nor the plan', async () => {
  const wallet = await localWallet();
  const [card] = benchCards(1, 1);
  await wallet.addCard({ ...card, photoRef: 'a-photo' });
  await saveEntitlement(wallet.vault, { plan: 'unlimited', store: 'sandbox' });
  const text = await backUp(wallet);
  expect(text).not.toMatch(new RegExp(`${card.retailer}|${card.cardNumber}`));
  expect(JSON.parse(text).salt).not.toBe(frozen.salt);
  const content = decryptBackup(text, PASSPHRASE);
  expect(content.cards).toMatchObject([card]);
  expect(JSON.stringify(content)).not.toMatch(/photo|unlimited/);
});

test('a wrong passphrase is named', async () => {
  await expect(read(altered(), 'another passphrase')).rejects.toThrow('passphrase does not open');
});

test.each([
  ['altered content', flipped('content'), 'damaged'],
  ['an altered salt', flipped('salt'), 'damaged'],
  ['content that is not base64', altered({ content: 'a b!' }), 'damaged'],
  ['a salt of padding', altered({ salt: '====', saltCopy: '====' }), 'damaged'],
  ['its start missing', JSON.stringify(frozen, null, 2).slice(2), 'damaged'],
  ['its end missing', altered().slice(0, 300), 'damaged'],
  ['a newer format', JSON.stringify({ kind: frozen.kind, format: 2 }), 'newer version'],
  ['another app’s JSON', '{"cards": []}', 'not a Spendby backup'],
])('a file with %s is named for what it is', async (_, text, message) => {
  await expect(read(text)).rejects.toThrow(message);
});

test('a backup with a byte that is not text is called damaged', async () => {
  const bytes = toUtf8(altered()).fill(0xff, 400, 401);
  await expect(readAnyFile(bytes, regionOf('en-US'), PASSPHRASE)).rejects.toThrow('backup is damaged');
});

test('a backup too large to restore is not made', async () => {
  const snapshot = { cards: Array(5_001).fill({ history: [] }), preferences: {} };
  await expect(backUp({ snapshot })).rejects.toThrow('at most 5,000 cards');
});

test.each([
  ['the plan’s id', (card) => (card.id = ENTITLEMENT_ID)],
  ['an entry under the plan’s id', (card) => (card.history[0].id = ENTITLEMENT_ID)],
  ['another card’s entry', (card, other) => card.history.push(other.history[0])],
  ['a negative spend', (card) => (card.history[1].amountMinor = -5)],
  ['an unknown kind of entry', (card) => (card.history[1].kind = 'refund')],
  ['a date that does not exist', (card) => (card.expiresOn = '2027-02-30')],
])('a card with %s is left out by name', async (_, spoil) => {
  const wallet = await localWallet();
  await wallet.addCards(benchCards(2, 1));
  const content = contentOf(wallet.snapshot);
  const [good, bad] = content.cards;
  spoil(bad, good);
  expect(await readContent(content)).toMatchObject({
    cards: [{ past: { id: good.id } }],
    problems: [{ retailer: bad.retailer, leftOut: true }],
  });
});
