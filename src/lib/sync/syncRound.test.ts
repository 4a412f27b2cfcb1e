import { localWallet, sampleCard } from '../../../dev/accounts/localWallet';
import { MemoryServer } from '../../../test/fakes/memoryServer';
import { MAX_LENGTH } from '../cards/cardRules';
import { Wallet } from '../wallet/wallet';
import { syncOnce } from './syncRound';

let server, a, b, id, time;
const newPhone = () => localWallet({ key: a.vault.options.key, now: () => time++ });
const sync = async (...phones) => {
  for (const phone of phones) await syncOnce(phone.vault, server);
};
const expectEverywhere = async (expected) => {
  const newcomer = await newPhone();
  await sync(a, b, a, newcomer);
  for (const phone of [a, b, newcomer]) expect(phone.snapshot).toMatchObject(expected);
};
const shareCard = async (changes) => {
  id = await a.addCard(sampleCard(changes));
  await sync(a, b, a);
};

beforeEach(async () => {
  time = Date.UTC(2027, 0, 1);
  server = new MemoryServer();
  a = await localWallet({ now: () => time++ });
  b = await newPhone();
});

describe('changes made apart', () => {
  test('never mix the number of one phone with the barcode of the other', async () => {
    await shareCard();
    await a.updateCard(id, { barcodeValue: '6035718800421937', barcodeFormat: 'QR' });
    await b.updateCard(id, { cardNumber: '999' });
    await expectEverywhere({ cards: [{ cardNumber: '999', barcodeValue: null, barcodeFormat: 'NONE' }] });
  });

  test('lose to a deletion, which also takes the spend that it had not seen', async () => {
    await shareCard();
    await a.deleteCard(id);
    for (const pin of ['1', '2', '3']) await b.updateCard(id, { pin });
    await b.spend(id, 100);
    await sync(b);
    await expectEverywhere({ cards: [] });
    expect([...server.rows.values()].filter(({ deleted }) => deleted)).toHaveLength(3);
  });

  test('keep an expiry date over "never expires"', async () => {
    await shareCard();
    await a.updateCard(id, { expiresOn: '2027-06-30' });
    await b.updateCard(id, { neverExpires: true });
    await expectEverywhere({ cards: [{ expiresOn: '2027-06-30', neverExpires: false }] });
  });

  test('ask for a check of the balance when they disagree on the currency, until one is set', async () => {
    await shareCard({ balanceMinor: null });
    await a.setBalance(id, 5000);
    await b.updateCard(id, { currency: 'JPY' });
    await sync(b, a);
    await a.updateCard(id, { pin: '0042' });
    await expectEverywhere({ cards: [{ balanceMinor: 5000, currency: 'USD', needsBalanceCheck: true }] });
    await a.setBalance(id, 5000);
    await expectEverywhere({ cards: [{ currency: 'USD', needsBalanceCheck: false }] });
  });
});

describe('the primary currency', () => {
  test('is fixed by the first card, for phones of any region', async () => {
    await shareCard();
    expect(new Wallet(b.vault, 'GBP').snapshot.preferences.primaryCurrency).toBe('USD');
  });

  test('stays as chosen when another phone later adds the first card', async () => {
    await a.setPreferences({ primaryCurrency: 'EUR' });
    await b.addCard(sampleCard());
    await expectEverywhere({ preferences: { primaryCurrency: 'EUR' } });
  });
});

describe('a server restored from a backup', () => {
  test.each([
    ['spend', () => a.spend(id, 100), { balanceMinor: 4900 }],
    ['edit', () => a.updateCard(id, { pin: '2' }), { pin: '2' }],
    [
      'spend and edit',
      () => a.spend(id, 100).then(() => a.updateCard(id, { pin: '2' })),
      { balanceMinor: 4900, pin: '2' },
    ],
  ])("gets back a phone's last %s at its next sync", async (_, change, expected) => {
    await shareCard();
    await a.updateCard(id, { pin: '1' });
    await sync(a, a);
    const backup = new Map(server.rows);
    await change();
    await sync(a);
    server.rows = backup;
    await expectEverywhere({ cards: [expected] });
  });

  test.each([
    ['on request', { full: true }, 0],
    ['after a week', {}, 8],
    ['when the clock has gone back a week', {}, -8],
  ])('gets back any older row %s', async (_, options, days) => {
    await shareCard();
    server.rows.delete(id);
    await sync(a);
    expect(server.rows.has(id)).toBe(false);
    time += days * 86_400_000;
    await syncOnce(a.vault, server, options);
    expect(server.rows.has(id)).toBe(true);
  });

  test('gets back everything although the comparison that it set off was cut short', async () => {
    await shareCard();
    const outdated = server.rows.get(id);
    await a.updateCard(id, { pin: '1' });
    await sync(a, a);
    const [entry] = a.vault.childrenOf(id);
    server.rows.delete(entry.id);
    server.plant(outdated);

    const pull = server.pull.bind(server);
    jest.spyOn(server, 'pull').mockImplementationOnce(pull).mockRejectedValueOnce(new Error('Offline'));
    await expect(sync(a)).rejects.toThrow('Offline');
    await sync(a);
    expect(server.rows.has(entry.id)).toBe(true);
  });
});

test('edits made while their record is being pushed are sent too, however many follow one another', async () => {
  await shareCard();
  const pins = [...'23456789'];
  const push = server.push.bind(server);
  jest.spyOn(server, 'push').mockImplementation(async (writes) => {
    await a.updateCard(id, { pin: pins.shift() });
    return push(writes);
  });
  await a.updateCard(id, { pin: '1' });
  await sync(a, b);
  expect(b.snapshot.cards).toMatchObject([{ pin: '9' }]);
});

test('an idle round is one pull and writes nothing', async () => {
  await shareCard();
  const spies = [
    jest.spyOn(server, 'pull'),
    jest.spyOn(server, 'push'),
    jest.spyOn(a.vault.options.storage, 'setMany'),
  ];
  await sync(a);
  expect(spies.map(({ mock }) => mock.calls.length)).toEqual([1, 0, 0]);
});

test('the largest card that the rules allow fits in a row', async () => {
  // JSON needs six bytes for a control character, more than for any other.
  const fields = ['retailer', 'cardNumber', 'pin', 'barcodeValue', 'notes'];
  const largest = Object.fromEntries(fields.map((name) => [name, '\u0001'.repeat(MAX_LENGTH[name])]));
  await shareCard(largest);
  expect(b.snapshot.cards).toMatchObject([largest]);
});
