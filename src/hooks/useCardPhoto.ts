import { useCallback, useEffect, useEffectEvent } from 'react';
import type { Card } from '@/lib/cards/card';
import { isUploaded } from '@/lib/photos/photoRecords';
import type { Bytes } from '@/lib/vault/crypto';
import { openPhoto } from '@/stores/photoStore';
import { usePresenceStore } from '@/stores/presenceStore';
import { useWalletStore } from '@/stores/walletStore';
import { useLoaded } from './useLoaded';

/** While it loads there is neither a JPEG nor an error. */
export type SavedPhoto = { jpeg?: Bytes; error?: string; uploaded: boolean; reload: () => void };

/** The card's saved photo, or null if it has none. */
export function useCardPhoto(card: Card | undefined): SavedPhoto | null {
  const record = useWalletStore(({ wallet }) => wallet?.vault.get(card?.photoRef ?? ''));
  const live = record && !record.deleted && record.parent === card?.id ? record : undefined;
  const id = live?.id;
  const uploaded = live !== undefined && isUploaded(live);
  const online = usePresenceStore((state) => state.online);
  const { value, error, reload } = useLoaded(useCallback(async () => (id ? openPhoto(id) : undefined), [id]));

  const retry = useEffectEvent(() => void (error && reload()));
  useEffect(() => (online && uploaded ? retry() : undefined), [online, uploaded]);

  return id ? { jpeg: value, error, uploaded, reload } : null;
}
