import { localWallet, sampleCard } from '../../../dev/accounts/localWallet';
import { benchCards } from '../../../dev/bench/wallets';
import { MAX_AMOUNT_MINOR } from '../cards/money';
import { UserError } from '../userError';

let wallet, id, time;
const card = () => wallet.snapshot.cardsById.get(id);
const kinds = () => card().history.map(({ kind }) => kind);
const undoLast = () => wallet.undoEntry(card().history.at(-1).id);
const start = async (changes) => {
  id = await wallet.addCard(sampleCard(changes));
};

beforeEach(async () => {
  time = Date.UTC(2027, 0, 1);
  wallet = await localWallet({ now: () => time });
});

describe('adding', () => {
  test('keeps zeros and letters, trims, and writes the first entry', async () => {
    await start({
      retailer: ' Bookshop ',
      cardNumber: '00AB-12',
      pin: '0042',
      notes: '  ',
      reminderOffsets: [1, 30, 1],
    });
    expect(card()).toMatchObject({
      retailer: 'Bookshop',
      cardNumber: '00AB-12',
      pin: '0042',
      notes: null,
      reminderOffsets: [30, 1],
      status: 'active',
      createdAt: time,
      history: [{ kind: 'initial', balanceAfterMinor: 5000, currency: 'USD' }],
    });
  });

  test.each([
    [{ balanceMinor: null }, { balanceMinor: null, status: 'active', history: [] }],
    [{ balanceMinor: 0 }, { balanceMinor: 0, status: 'empty' }],
    [{ expiresOn: '2020-01-31' }, { expiresOn: '2020-01-31', status: 'active' }],
    [
      { cardNumber: null, barcodeValue: 'A1', barcodeFormat: 'QR' },
      { cardNumber: null, barcodeFormat: 'QR' },
    ],
    [
      { barcodeValue: '123', barcodeFormat: 'EAN13' },
      { barcodeValue: '123', barcodeFormat: 'NONE' },
    ],
  ])('takes %j', async (changes, expected) => {
    await start(changes);
    expect(card()).toMatchObject(expected);
  });

  test.each([
    ['Enter the retailer', { retailer: ' ' }],
    ['at most 60', { retailer: 'r'.repeat(61) }],
    ['at most 16', { pin: '1'.repeat(17) }],
    ['at most 100', { cardNumber: '1'.repeat(101) }],
    ['at most 1000', { barcodeValue: '1'.repeat(1001) }],
    ['at most 2000', { notes: 'n'.repeat(2001) }],
    ['a card number or a barcode value', { cardNumber: '' }],
    ['Choose a currency', { currency: 'ZZZ' }],
    ['does not exist', { expiresOn: '2027-02-29' }],
    ['cannot be negative', { balanceMinor: -1 }],
    ['too large', { balanceMinor: MAX_AMOUNT_MINOR + 1 }],
  ])('refuses a whole batch with "%s"', async (message, changes) => {
    await expect(wallet.addCards([sampleCard(), sampleCard(changes)])).rejects.toThrow(message);
    expect(wallet.vault.allSlots()).toEqual([]);
  });

  test('keeps the id, age and history that a card brings', async () => {
    const cards = benchCards(3, 1);
    await wallet.addCards(cards);
    expect(wallet.snapshot.cards).toMatchObject(cards);
  });

  test('the same id twice makes one card with one entry', async () => {
    const draft = { id: wallet.newId() };
    await Promise.all([start(draft), start(draft)]);
    expect(wallet.snapshot.cards).toMatchObject([
      { history: [{ kind: 'initial' }], needsBalanceCheck: false },
    ]);
  });

  test('the id of a deleted card is refused, not called saved', async () => {
    await start();
    await wallet.deleteCard(id);
    await expect(start({ id })).rejects.toThrow('has been deleted');
  });
});

describe('the balance', () => {
  test('falls by a spend, which keeps its note', async () => {
    await start();
    await wallet.spend(id, 2000, ' Atlas ');
    expect(card().balanceMinor).toBe(3000);
    expect(card().history[1]).toMatchObject({
      kind: 'spend',
      amountMinor: 2000,
      balanceAfterMinor: 3000,
      note: 'Atlas',
    });
  });

  test.each([5001, 0, -1, 0.5, NaN])('refuses a spend of %d from 5000', async (amount) => {
    await start();
    await expect(wallet.spend(id, amount)).rejects.toThrow(UserError);
    expect(kinds()).toEqual(['initial']);
  });

  test('refuses the second of two spends at once that together overdraw', async () => {
    await start();
    const results = await Promise.allSettled([wallet.spend(id, 3000), wallet.spend(id, 3000)]);
    expect(results).toMatchObject([{ status: 'fulfilled' }, { status: 'rejected' }]);
    expect(card().balanceMinor).toBe(2000);
  });

  test('refuses a negative Set and an overlong note', async () => {
    await start();
    await expect(wallet.setBalance(id, -1)).rejects.toThrow('cannot be negative');
    await expect(wallet.spend(id, 1, 'n'.repeat(201))).rejects.toThrow('at most 200');
  });

  test('must be on record before a spend, and the first one is the initial entry', async () => {
    await start({ balanceMinor: null });
    await expect(wallet.spend(id, 1)).rejects.toThrow(UserError);
    await wallet.setBalance(id, 0);
    expect(card()).toMatchObject({
      status: 'empty',
      needsBalanceCheck: false,
      history: [{ kind: 'initial' }],
    });
  });

  test('0.30 less 0.10 and 0.20 is exactly empty', async () => {
    await start({ balanceMinor: 30 });
    await wallet.spend(id, 10);
    await wallet.spend(id, 20);
    expect(card()).toMatchObject({ balanceMinor: 0, status: 'empty', needsBalanceCheck: false });
  });

  test('set to 15.00 revives an empty card with its history and reminders', async () => {
    await start({ expiresOn: '2027-06-30' });
    await wallet.spend(id, 5000);
    await wallet.setBalance(id, 1500);
    expect(card()).toMatchObject({
      balanceMinor: 1500,
      status: 'active',
      reminderOffsets: [7, 1],
      needsBalanceCheck: false,
    });
    expect(kinds()).toEqual(['initial', 'spend', 'set']);
  });

  test('keeps its order when the clock is turned back', async () => {
    await start();
    time -= 86_400_000;
    await wallet.setBalance(id, 900);
    await wallet.spend(id, 100);
    expect([card().balanceMinor, kinds()]).toEqual([800, ['initial', 'set', 'spend']]);
  });

  test('returns when a spend is undone, once however often that is asked', async () => {
    await start();
    await wallet.spend(id, 5000);
    await Promise.all([undoLast(), undoLast(), wallet.undoEntry(id)]);
    expect(card()).toMatchObject({ balanceMinor: 5000, status: 'active', history: [{ kind: 'initial' }] });
  });
});

describe('a new currency', () => {
  test('needs a new balance, unless the card has none', async () => {
    await start();
    await expect(wallet.updateCard(id, { currency: 'JPY' })).rejects.toThrow('Enter the balance in JPY.');
    await start({ balanceMinor: null });
    await wallet.updateCard(id, { currency: 'JPY' });
    expect(card()).toMatchObject({ currency: 'JPY', history: [] });
  });

  test('writes a Set, and undoing that brings back the old currency and balance', async () => {
    await start();
    await wallet.updateCard(id, { currency: 'JPY', balanceMinor: 700 });
    expect(card()).toMatchObject({ currency: 'JPY', balanceMinor: 700, needsBalanceCheck: false });
    expect(kinds()).toEqual(['initial', 'set']);
    await undoLast();
    expect(card()).toMatchObject({ currency: 'USD', balanceMinor: 5000, needsBalanceCheck: false });
  });
});

describe('editing', () => {
  test('clears a field with null and leaves it alone with undefined', async () => {
    await start({ pin: '0042', notes: 'From Gran' });
    await wallet.updateCard(id, { pin: undefined, notes: null });
    expect(card()).toMatchObject({ pin: '0042', notes: null });
  });

  test('follows the rules of a new card', async () => {
    await start();
    await expect(wallet.updateCard(id, { cardNumber: null, balanceMinor: 1 })).rejects.toThrow('card number');
    expect(card().balanceMinor).toBe(5000);
  });

  test('ends a snooze only when the expiry changes', async () => {
    await start({ expiresOn: '2027-03-01', snoozedUntil: '2027-02-02' });
    await wallet.updateCard(id, { pin: '1', expiresOn: '2027-03-01' });
    expect(card().snoozedUntil).toBe('2027-02-02');
    await wallet.updateCard(id, { expiresOn: '2027-04-01' });
    expect(card().snoozedUntil).toBeNull();
  });

  test('archives an empty card and brings it back empty', async () => {
    await start({ balanceMinor: 0 });
    await wallet.updateCard(id, { archived: true });
    expect(card().status).toBe('archived');
    await wallet.updateCard(id, { archived: false });
    expect(card().status).toBe('empty');
  });

  test('leaves other cards and the preferences as the same objects, so that they are not drawn again', async () => {
    await start();
    const [untouched, { preferences }] = [card(), wallet.snapshot];
    await wallet.spend(await wallet.addCard(sampleCard()), 100);
    expect(card()).toBe(untouched);
    expect(wallet.snapshot.preferences).toBe(preferences);
  });
});

test('a deleted card takes its entries with it and refuses changes', async () => {
  await start();
  await wallet.deleteCard(id);
  expect([wallet.snapshot.cards, wallet.vault.childrenOf(id)]).toEqual([[], []]);
  await expect(wallet.spend(id, 1)).rejects.toThrow('has been deleted');
  await expect(wallet.updateCard(id, { pin: '1' })).rejects.toThrow('has been deleted');
});

test('preferences start from the region, change one at a time and refuse nonsense', async () => {
  expect(wallet.snapshot.preferences).toEqual({ primaryCurrency: 'USD', defaultOffsets: [30, 7, 1] });
  await wallet.setPreferences({ primaryCurrency: 'EUR' });
  await wallet.setPreferences({ primaryCurrency: undefined, defaultOffsets: [] });
  await expect(wallet.setPreferences({ primaryCurrency: 'ZZZ' })).rejects.toThrow('Choose a currency');
  expect(wallet.snapshot.preferences).toEqual({ primaryCurrency: 'EUR', defaultOffsets: [] });
});
