import fc from 'fast-check';
import { localWallet, sampleCard } from '../../../dev/accounts/localWallet';
import { failingStorage } from '../../../test/fakes/failingStorage';
import { memoryBucket, memoryPhotoCache } from '../../../test/fakes/memoryPhotos';
import { MemoryServer } from '../../../test/fakes/memoryServer';
import { syncOnce } from '../sync/syncRound';
import { fromUtf8, toUtf8 } from '../vault/crypto';
import { createVaultKey } from '../vault/keys';
import { Album } from './album';
import { MAX_PHOTO_BYTES } from './shrink';

/** Two phones that share the cards "one" and "two". */
async function family() {
  const [key, server, bucket] = [createVaultKey(crypto, 'user'), new MemoryServer(), memoryBucket()];
  let clock = 0;
  async function phoneOn(storage = failingStorage(), cache = memoryPhotoCache()) {
    const wallet = await localWallet({ key, storage, now: () => ++clock });
    const album = new Album(wallet, cache, bucket);
    const ref = (card = 'one') => wallet.snapshot.cardsById.get(card)?.photoRef;
    const syncRecords = () => syncOnce(wallet.vault, server).then(() => album.settle());
    await album.settle();
    return {
      ...{ wallet, album, storage, cache, ref, syncRecords },
      set: (text, card = 'one') => album.set(card, text && toUtf8(text)),
      sync: () =>
        syncRecords()
          .then(() => album.exchange())
          .then(syncRecords),
      shows: async () =>
        wallet.vault.get(ref())?.deleted === false ? fromUtf8(await album.open(ref())) : null,
      restart: () => phoneOn(Object.assign(storage, { writesLeft: Infinity }), cache),
    };
  }
  const [a, b] = [await phoneOn(), await phoneOn()];
  async function syncAll() {
    for (const phone of [a, b, a, b, a]) await phone.sync();
  }
  await a.wallet.addCards([sampleCard({ id: 'one' }), sampleCard({ id: 'two' })]);
  await syncAll();
  const copies = () => [bucket.objects, a.cache.files, b.cache.files].map((place) => [...place.keys()]);
  return { a, b, bucket, syncAll, copies };
}

test('a photo opens before it is uploaded, and on the other phone without a request once that has synced', async () => {
  const { a, b, bucket, syncAll } = await family();
  await a.set('front');
  expect([await a.shows(), await a.album.sweep(), bucket.requests]).toEqual(['front', [a.ref()], 0]);
  await syncAll();
  expect([await b.shows(), await a.album.sweep(), bucket.requests]).toEqual(['front', [], 2]);
});

test('a photo that the server turns down holds up no other, and is sent later', async () => {
  const { a, bucket } = await family();
  await a.set('front');
  await a.set('back', 'two');
  bucket.refusing.add(a.ref());
  await expect(a.album.exchange()).rejects.toMatchObject({ trouble: 'failed' });
  expect([...bucket.objects.keys()]).toEqual([a.ref('two')]);
  bucket.refusing.clear();
  await (await a.restart()).sync();
  expect(bucket.objects.size).toBe(2);
});

test('looking for a photo before it is uploaded does not undo the upload', async () => {
  const { a, b, bucket, syncAll } = await family();
  await a.set('front');
  await a.syncRecords();
  await b.sync();
  expect(await b.album.open(b.ref())).toBeNull();
  await syncAll();
  expect([await b.shows(), bucket.requests]).toEqual(['front', 3]);
});

test.each([
  ['the later of two replacements stays', 'later', 'later'],
  ['a removal takes only the photo that its phone showed', null, 'earlier'],
])('offline, %s', async (_, second, kept) => {
  const { a, b, syncAll, copies } = await family();
  await a.set('original');
  await syncAll();
  await a.set('earlier');
  await b.set(second);
  await syncAll();
  expect([await a.shows(), await b.shows()]).toEqual([kept, kept]);
  expect(copies()).toEqual(Array(3).fill([a.ref()]));
});

test('a deleted card takes a photo that is uploaded after the other phone has cleaned up', async () => {
  const { a, b, bucket, copies } = await family();
  await a.set('front');
  await a.syncRecords();
  await b.wallet.deleteCard('one');
  await b.sync();
  await a.album.exchange();
  expect(bucket.objects.size).toBe(1);
  await a.sync();
  expect(copies()).toEqual([[], [], []]);
});

test.each([
  ['lost', (objects, id) => objects.delete(id)],
  ['altered', (objects, id) => (objects.get(id)[14] ^= 1)],
  ['swapped for another', (objects, id, other) => objects.set(id, objects.get(other))],
])('a photo that the server has %s is never shown, and is uploaded again', async (_, damage) => {
  const { a, b, bucket, syncAll } = await family();
  await a.set('front');
  await a.set('back', 'two');
  await a.sync();
  damage(bucket.objects, a.ref(), a.ref('two'));
  await b.syncRecords();
  expect(await b.album.open(b.ref())).toBeNull();
  await syncAll();
  expect(await b.shows()).toBe('front');
});

test('a damaged copy on the device is fetched again', async () => {
  const { a } = await family();
  await a.set('front');
  await a.sync();
  a.cache.files.get(a.ref())[14] ^= 1;
  expect(await a.shows()).toBe('front');
});

test('an archived card’s photo is fetched only when it is looked at', async () => {
  const { a, b, syncAll } = await family();
  await a.set('front');
  await a.wallet.updateCard('one', { archived: true });
  await syncAll();
  expect([b.cache.files.size, await b.shows(), b.cache.files.size]).toEqual([0, 'front', 1]);
});

test.each([0, 1, 2])(
  'a crash after %i writes of a replacement leaves one whole photo',
  async (writesLeft) => {
    const { a, bucket } = await family();
    await a.set('old');
    await a.sync();
    Object.assign(a.storage, { writesLeft, crashes: true });
    await a.set('new').catch(() => undefined);
    const restarted = await a.restart();
    expect(await restarted.shows()).toBe(writesLeft === 0 ? 'old' : 'new');
    await restarted.sync();
    expect([bucket.objects.size, a.cache.files.size]).toEqual([1, 1]);
  },
);

test('a photo that is too large or finds the disk full is refused, and the old one stays', async () => {
  const { a } = await family();
  await a.set('old');
  await expect(a.album.set('one', new Uint8Array(MAX_PHOTO_BYTES + 1))).rejects.toThrow('at most 2 MB');
  a.cache.write = () => Promise.reject(new Error('No space left'));
  await expect(a.set('new')).rejects.toThrow('Free up some storage');
  expect(await a.shows()).toBe('old');
});

test('a phone with a full disk still shows a photo from the server', async () => {
  const { a, b } = await family();
  await a.set('front');
  await a.sync();
  b.cache.write = () => Promise.reject(new Error('No space left'));
  await b.syncRecords();
  expect(await b.shows()).toBe('front');
});

test('a download that ends after sign-out leaves nothing on the device', async () => {
  const { a, b } = await family();
  await a.set('front');
  await a.sync();
  await b.syncRecords();
  const opening = b.album.open(b.ref());
  b.album.close();
  await opening;
  expect(b.cache.files.size).toBe(0);
});

test('whatever two phones do, they end with the same photo, no other copy and nothing to ask for', async () => {
  const acts = {
    set: (phone, step) => phone.ref() !== undefined && phone.set(`photo ${step}`),
    remove: (phone) => phone.ref() !== undefined && phone.set(null),
    delete: (phone) => phone.wallet.deleteCard('one'),
    records: (phone) => phone.syncRecords(),
    pictures: (phone) => phone.album.exchange(),
  };
  const act = fc.oneof(
    { weight: 20, arbitrary: fc.constantFrom('set', 'set', 'remove', 'records', 'records', 'pictures') },
    { weight: 1, arbitrary: fc.constant('delete') },
  );
  const property = fc.asyncProperty(
    fc.array(fc.tuple(fc.boolean(), act), { minLength: 6, maxLength: 16 }),
    async (steps) => {
      const { a, b, bucket, syncAll, copies } = await family();
      for (const [step, [first, name]] of steps.entries()) await acts[name](first ? a : b, step);
      await syncAll();
      const { requests } = bucket;
      const shown = await a.shows();
      expect(await b.shows()).toBe(shown);
      expect(copies()).toEqual(Array(3).fill(shown ? [a.ref()] : []));
      for (const phone of [a, b]) await (await phone.restart()).sync();
      expect(bucket.requests).toBe(requests);
    },
  );
  await fc.assert(property, { seed: 6, numRuns: 40 });
});
