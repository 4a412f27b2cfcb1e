import { createDecipheriv } from 'node:crypto';
import { readFileSync } from 'node:fs';
import { Album } from '@/lib/photos/album';
import { MAX_PHOTO_BYTES } from '@/lib/photos/shrink';
import { photoBucket } from '@/lib/supabase/photos';
import { sampleCard } from '../../dev/accounts/localWallet';
import { storedPhotos } from '../../dev/accounts/storedPhotos';
import { createAccount } from '../../dev/accounts/testAccount';
import { testServer } from '../../dev/supabase/localServer';
import { memoryPhotoCache } from '../fakes/memoryPhotos';

const JPEG = readFileSync('test/fixtures/scan/card.jpg');
let owner, stranger;

beforeAll(async () => {
  [owner, stranger] = await Promise.all([createAccount(testServer()), createAccount(testServer())]);
});

async function newPhone() {
  const phone = await owner.phone();
  const bucket = photoBucket(owner.server, owner.key.userId);
  await phone.sync();
  return { ...phone, bucket, album: new Album(phone.wallet, memoryPhotoCache(), bucket) };
}

async function uploaded(jpeg) {
  const { wallet, album, sync } = await newPhone();
  const cardId = await wallet.addCard(sampleCard());
  await album.set(cardId, jpeg);
  await album.exchange();
  await sync();
  return { cardId, id: wallet.snapshot.cardsById.get(cardId).photoRef };
}

test('Storage holds only ciphertext, which opens as docs/security.md says', async () => {
  const { id } = await uploaded(JPEG);
  const { userId, keyId, secret } = owner.key;
  const { data } = await owner.server.storage.from('photos').download(`${userId}/${id}`);
  const box = Buffer.from(await data.arrayBuffer());
  expect(box).toHaveLength(JPEG.length + 28);
  expect(box.includes(JPEG.subarray(0, 10))).toBe(false);

  const decipher = createDecipheriv('aes-256-gcm', Buffer.from(secret, 'base64'), box.subarray(0, 12));
  decipher.setAAD(Buffer.from(`spendby|1|photo|${keyId}|${userId}|${id}`)).setAuthTag(box.subarray(-16));
  expect(Buffer.concat([decipher.update(box.subarray(12, -16)), decipher.final()]).equals(JPEG)).toBe(true);
});

test('another user can neither list nor read a photo', async () => {
  const { id } = await uploaded(JPEG);
  const { userId } = owner.key;
  const other = stranger.server.storage.from('photos');
  expect(await storedPhotos(owner)).toContain(id);
  expect((await other.list()).data).toEqual([]);
  expect((await other.list(userId)).data).toEqual([]);
  expect(await other.download(`${userId}/${id}`)).toMatchObject({ data: null, error: { statusCode: '404' } });
});

test('the largest photo reaches a second phone, and deleting the card there removes it', async () => {
  const largest = Buffer.alloc(MAX_PHOTO_BYTES, JPEG);
  const { cardId, id } = await uploaded(largest);
  const { wallet, album, bucket } = await newPhone();
  expect(largest.equals(await album.open(id))).toBe(true);
  await wallet.deleteCard(cardId);
  await album.exchange();
  expect(await bucket.download(id)).toBeNull();
});
