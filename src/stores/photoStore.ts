import { create } from 'zustand';
import { photoCache } from '@/device/photoCache';
import { persistently } from '@/lib/persistently';
import { Album } from '@/lib/photos/album';
import { PHOTO_KIND } from '@/lib/photos/photoRecords';
import { photoBucket } from '@/lib/supabase/photos';
import { together } from '@/lib/together';
import { UserError } from '@/lib/userError';
import type { Bytes } from '@/lib/vault/crypto';
import type { Wallet } from '@/lib/wallet/wallet';
import { server } from './services';
import { useSyncStore } from './syncStore';
import { whileWalletOpen } from './walletStore';

/** `waiting`: photos that are not on the server yet. */
export const usePhotoStore = create(() => ({ waiting: 0 }));

let openAlbum: Album | null = null;

function album(): Album {
  if (!openAlbum) throw new UserError('The wallet is closed.');
  return openAlbum;
}

function tend(wallet: Wallet): () => void {
  const photos = new Album(wallet, photoCache, photoBucket(server(), wallet.vault.options.key.userId));
  openAlbum = photos;
  const tidying = persistently(async () => {
    await photos.settle();
    const { length: waiting } = await photos.sweep();
    if (openAlbum === photos) usePhotoStore.setState({ waiting });
  });
  const exchange = persistently(() => photos.exchange().finally(tidying.run));
  tidying.run();

  return together(
    wallet.vault.subscribe((records) => records.some(({ kind }) => kind === PHOTO_KIND) && tidying.run()),
    // Photos follow their records, so that the server holds no picture that other phones know nothing of.
    useSyncStore.subscribe((now, before) => before.syncing && !now.syncing && !now.trouble && exchange.run()),
    tidying.stop,
    exchange.stop,
    () => {
      photos.close();
      openAlbum = null;
      usePhotoStore.setState({ waiting: 0 });
    },
  );
}

export function watchPhotos(): () => void {
  return whileWalletOpen(tend);
}

export function clearPhotos(): Promise<void> {
  return photoCache.clear();
}

/** Replaces the card's photo, or removes it. */
export async function setCardPhoto(cardId: string, jpeg: Bytes | null): Promise<void> {
  await album().set(cardId, jpeg);
}

export async function openPhoto(id: string): Promise<Bytes> {
  const jpeg = await album().open(id);
  if (!jpeg) throw new UserError('Not uploaded yet. Open Spendby on the phone that added it.');
  return jpeg;
}
