import { localWallet, sampleCard } from '../../../dev/accounts/localWallet';
import { MemoryServer } from '../../../test/fakes/memoryServer';
import { Syncer } from './syncer';

let server, wallet, syncer, books, cinema, oldRow, syncers;
const rowOf = (id) => server.rows.get(id);
const change = (id, changes) => server.plant({ ...rowOf(id), ...changes });
const flipBit = (id, column) => {
  const bytes = Buffer.from(rowOf(id)[column], 'base64');
  bytes[5] ^= 1;
  change(id, { [column]: bytes.toString('base64') });
};

async function syncedPhone(options = { key: wallet.vault.options.key }) {
  const phone = await localWallet(options);
  const its = new Syncer(phone.vault, server, () => {});
  syncers.push(its);
  await its.sync();
  return { wallet: phone, syncer: its };
}

/** Syncs, and checks that the cards are as they were, on screen and in storage. */
async function syncUnharmed() {
  const { cardsById } = wallet.snapshot;
  expect(cardsById.get(books)).toMatchObject({ retailer: 'Bookshop', pin: 'new', balanceMinor: 3000 });
  await syncer.sync();
  expect(wallet.snapshot.cardsById).toEqual(cardsById);
  expect((await localWallet(wallet.vault.options)).snapshot.cardsById).toEqual(cardsById);
}

beforeEach(async () => {
  [server, syncers] = [new MemoryServer(), []];
  ({ wallet, syncer } = await syncedPhone({}));
  books = await wallet.addCard(sampleCard({ pin: 'old' }));
  cinema = await wallet.addCard(sampleCard({ retailer: 'Cinema' }));
  await syncer.sync();
  oldRow = rowOf(books);
  await wallet.updateCard(books, { pin: 'new' });
  await wallet.spend(books, 2000);
  await syncer.sync();
  await syncer.sync();
});
afterEach(() => syncers.forEach((each) => each.stop()));

test.each([
  ['flips a bit of a ciphertext', 1, () => flipBit(books, 'ciphertext')],
  ['flips a bit of a nonce', 1, () => flipBit(books, 'nonce')],
  [
    'swaps two rows',
    2,
    () =>
      [
        { ...rowOf(books), id: cinema },
        { ...rowOf(cinema), id: books },
      ].forEach((row) => server.plant(row)),
  ],
  ['replays an old row', 1, () => server.plant(oldRow)],
  ['replays an old row under a higher version', 1, () => server.plant({ ...oldRow, version: 99 })],
  ['forges the deletion of a card', 1, () => change(books, { deleted: true, version: 3 })],
  [
    'forges the deletion of a spend',
    1,
    () => change(wallet.snapshot.cardsById.get(books).history[1].id, { deleted: true }),
  ],
  [
    'puts garbage in a row',
    1,
    () => change(books, { format: 0, version: -4, nonce: '?', ciphertext: '<html>' }),
  ],
  ['loses every row', 6, () => server.rows.clear()],
])(
  'when the server %s, no card changes, the user is told and the server is put right',
  async (_, repaired, misbehave) => {
    misbehave();
    await syncUnharmed();
    expect(syncer.status).toMatchObject({ repaired, unreadable: 0, waiting: 0, trouble: null });
    expect((await syncedPhone()).wallet.snapshot.cardsById).toEqual(wallet.snapshot.cardsById);

    syncer.dismissRepairs();
    await syncer.sync({ full: true });
    expect(syncer.status.repaired).toBe(0);
  },
);

test.each([
  ['invents a row', () => server.plant({ ...rowOf(books), id: crypto.randomUUID() })],
  ['holds a row in a newer format', () => change(books, { format: 2, version: 3, nonce: 'newer' })],
  ['gives a row the highest version there is', () => change(books, { version: 2 ** 31 - 1 })],
])('when the server %s, that row is reported and left alone, and the rest sync', async (_, misbehave) => {
  const soundRows = new Map(server.rows);
  misbehave();
  const rows = new Map(server.rows);
  await syncUnharmed();
  expect(server.rows).toEqual(rows);
  await wallet.spend(cinema, 100);
  await syncUnharmed();
  expect(syncer.status).toMatchObject({ unreadable: 1, waiting: 0, trouble: null });

  server.rows = soundRows;
  await wallet.updateCard(books, { notes: 'Still syncs' });
  await syncer.sync({ full: true });
  expect(syncer.status).toMatchObject({ unreadable: 0, waiting: 0, refusedIds: [] });
});

test('replies that are always empty delete nothing', async () => {
  jest.spyOn(server, 'pull').mockResolvedValue({ rows: [], total: 0 });
  jest.spyOn(server, 'push').mockResolvedValue([]);
  await syncUnharmed();
  expect(syncer.status).toMatchObject({ trouble: 'failed', waiting: 3 });
});

test('a page that never ends is given up', async () => {
  jest.spyOn(server, 'pull').mockResolvedValue({ rows: [...server.rows.values()], total: 1000 });
  await syncUnharmed();
  expect(syncer.status.trouble).toBe('failed');
});

test('a write that is acknowledged but not stored is sent again', async () => {
  jest
    .spyOn(server, 'push')
    .mockImplementationOnce(async (writes) => writes.map(({ id }) => ({ id, outcome: 'stored' })));
  await wallet.spend(cinema, 100);
  await syncUnharmed();
  await syncUnharmed();
  expect(syncer.status.repaired).toBe(1);
  expect((await syncedPhone()).wallet.snapshot.cardsById.get(cinema).balanceMinor).toBe(4900);
});

test('a forged deletion given as the answer to a push deletes nothing', async () => {
  const current = { ...rowOf(books), deleted: true, version: 7 };
  jest.spyOn(server, 'push').mockResolvedValueOnce([{ id: books, outcome: 'conflict', current }]);
  await wallet.updateCard(books, { notes: 'Mine' });
  await syncUnharmed();
  expect(syncer.status).toMatchObject({ repaired: 1, waiting: 0 });
});

test('replaying a deleted card does not bring it back', async () => {
  const live = rowOf(cinema);
  await wallet.deleteCard(cinema);
  await syncer.sync();
  server.plant(live);
  await syncUnharmed();
  expect([wallet.snapshot.cards.length, rowOf(cinema).deleted, syncer.status.repaired]).toEqual([1, true, 1]);
});

test('a new phone gets the good cards, is told of the bad one, and gets that once another phone mends it', async () => {
  flipBit(books, 'ciphertext');
  const newcomer = await syncedPhone();
  expect(newcomer.wallet.snapshot.cards).toMatchObject([{ retailer: 'Cinema', balanceMinor: 5000 }]);
  expect(newcomer.syncer.status.unreadable).toBe(1);

  await syncUnharmed();
  await newcomer.syncer.sync();
  expect(newcomer.wallet.snapshot.cardsById).toEqual(wallet.snapshot.cardsById);
  expect(newcomer.syncer.status.unreadable).toBe(0);
});
