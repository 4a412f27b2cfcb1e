import { localWallet, sampleCard } from '../../../dev/accounts/localWallet';
import { benchCards } from '../../../dev/bench/wallets';
import { failingStorage } from '../../../test/fakes/failingStorage';
import { valuesOf } from './record';
import { StorageError } from './slotStore';

let storage, wallet, vault, id;
const reopen = () => localWallet(vault.options);

beforeEach(async () => {
  storage = failingStorage();
  wallet = await localWallet({ storage });
  vault = wallet.vault;
  id = await wallet.addCard(sampleCard({ notes: 'From Gran' }));
});

test('a saved card is there after a restart, still waiting to be sent, and stored only as ciphertext', async () => {
  const reopened = await reopen();
  expect(reopened.snapshot).toEqual(wallet.snapshot);
  expect(reopened.vault.unsent()).toHaveLength(3);
  for (const secret of [
    'Bookshop',
    '6035718800421937',
    'From Gran',
    'amountMinor',
    vault.options.key.secret,
  ]) {
    expect([...storage.values].join()).not.toContain(secret);
  }
});

test.each([0, 200])('a spend writes one record beside %i other cards', async (count) => {
  await wallet.addCards(benchCards(count, 1));
  const setMany = jest.spyOn(storage, 'setMany');
  await wallet.spend(id, 100);
  expect(setMany.mock.calls.flatMap(([entries]) => entries)).toHaveLength(1);
});

test('an edit that changes nothing writes nothing', async () => {
  const setMany = jest.spyOn(storage, 'setMany');
  await wallet.updateCard(id, { retailer: ' Bookshop ', reminderOffsets: [1, 7] });
  expect(setMany).not.toHaveBeenCalled();
});

describe.each([0, 1, 2, 3, 4, 5])('with room for %i more writes', (room) => {
  const threeCards = [sampleCard(), sampleCard(), sampleCard()];

  test('adding three cards fails, leaves no trace, and works once there is room', async () => {
    const [shown, stored] = [wallet.snapshot, new Map(storage.values)];
    storage.writesLeft = room;
    await expect(wallet.addCards(threeCards)).rejects.toThrow(StorageError);
    expect(wallet.snapshot).toBe(shown);
    expect(storage.values).toEqual(stored);

    storage.writesLeft = Infinity;
    await wallet.addCards(threeCards);
    expect((await reopen()).snapshot.cards).toHaveLength(4);
  });

  test('changing the money of three cards fails and changes none of it', async () => {
    const ids = [id, await wallet.addCard(sampleCard()), await wallet.addCard(sampleCard())];
    storage.writesLeft = room;
    await expect(wallet.updateCards(ids, { currency: 'EUR', balanceMinor: 100 })).rejects.toThrow(
      StorageError,
    );
    expect((await reopen()).snapshot.cards).toMatchObject(
      ids.map(() => ({ currency: 'USD', balanceMinor: 5000 })),
    );
  });

  test('a crash while adding leaves no card without its balance', async () => {
    Object.assign(storage, { writesLeft: room, crashes: true });
    await expect(wallet.addCards(threeCards)).rejects.toThrow();
    for (const card of (await reopen()).snapshot.cards) expect(card.balanceMinor).toBe(5000);
  });
});

test('edits that were stored before their batch failed are put back', async () => {
  const ids = [id, await wallet.addCard(sampleCard())];
  const stored = new Map(storage.values);
  jest.spyOn(storage, 'setMany').mockImplementationOnce(async ([first]) => {
    storage.values.set(...first);
    throw new Error('disk full');
  });
  await expect(wallet.updateCards(ids, { archived: true })).rejects.toThrow(StorageError);
  expect(storage.values).toEqual(stored);
});

test('a spend on a full disk is an error and leaves the balance alone', async () => {
  storage.writesLeft = 0;
  await expect(wallet.spend(id, 100)).rejects.toThrow('Free up some storage');
  for (const { snapshot } of [wallet, await reopen()])
    expect(snapshot.cards).toMatchObject([{ balanceMinor: 5000 }]);
});

test('a deletion that runs out of room stands, and its entries follow when there is room', async () => {
  await wallet.spend(id, 100);
  storage.writesLeft = 2;
  await wallet.deleteCard(id);
  const stillFull = await reopen();
  expect(stillFull.snapshot.cards).toEqual([]);
  expect(stillFull.vault.childrenOf(id)).toHaveLength(1);

  storage.writesLeft = Infinity;
  expect((await reopen()).vault.childrenOf(id)).toEqual([]);
});

test('a deleted record keeps none of its fields and cannot be edited back', async () => {
  await wallet.deleteCard(id);
  await vault.write(() => [{ id, kind: 'card', set: { retailer: 'Back' } }]);
  expect(vault.get(id).deleted).toBe(true);
  expect(vault.get(id).fields).toEqual({});
});

test('fields and kinds of a newer release survive edits and restarts', async () => {
  await vault.write(() => [
    { id, kind: 'card', set: { colour: { hue: 200 } } },
    { id: 'tag', kind: 'tag', set: { name: 'Holiday' } },
    { id: 'receipt', kind: 'receipt', parent: id, set: { total: 12 } },
  ]);
  await (await reopen()).updateCard(id, { pin: '0042' });

  const reopened = await reopen();
  expect(reopened.snapshot.cards).toMatchObject([
    { pin: '0042', balanceMinor: 5000, history: [{ kind: 'initial' }] },
  ]);
  expect([id, 'tag', 'receipt'].map((each) => valuesOf(reopened.vault.get(each)))).toMatchObject([
    { colour: { hue: 200 } },
    { name: 'Holiday' },
    { total: 12 },
  ]);
});

test.each([
  ['cut short', (value) => value.slice(0, 100)],
  ['emptied', () => 'null'],
  ['marked deleted', (value) => value.replace('"deleted":false', '"deleted":true')],
  ["replaced by another card's", (_, other) => other],
])('a stored value that was %s is reported, and the other cards open', async (_, damage) => {
  const otherId = await wallet.addCard(sampleCard({ retailer: 'Cinema' }));
  const [key, otherKey] = [id, otherId].map((each) =>
    [...storage.values.keys()].find((name) => name.endsWith(each)),
  );
  storage.values.set(key, damage(storage.values.get(key), storage.values.get(otherKey)));

  const reopened = await reopen();
  expect(reopened.snapshot.cards).toMatchObject([{ retailer: 'Cinema', balanceMinor: 5000 }]);
  expect(reopened.vault.damagedIds()).toEqual([id]);
  expect(reopened.vault.childrenOf(id)).toHaveLength(1);
});

test("another account's vault in the same storage is neither shown nor reported as damage", async () => {
  const other = await localWallet({ storage });
  expect([other.snapshot.cards, other.vault.damagedIds()]).toEqual([[], []]);
});

test('closing waits for a write under way and refuses later ones', async () => {
  void wallet.spend(id, 100);
  await vault.close();
  await expect(wallet.spend(id, 200)).rejects.toThrow('closed');
  await expect(vault.saveSyncNote('{}')).rejects.toThrow('closed');
  expect((await reopen()).snapshot.cards).toMatchObject([{ balanceMinor: 4900 }]);
});
