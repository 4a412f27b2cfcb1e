import { create } from 'zustand';
import type { Bytes } from '@/lib/vault/crypto';

/** `waiting`: photos that are not on the server yet. */
export const usePhotoStore = create(() => ({ waiting: 0 }));

export function watchPhotos(): () => void {
  return () => {};
}

export async function clearPhotos(): Promise<void> {}

/** Replaces the card's photo, or removes it. */
export async function setCardPhoto(_cardId: string, _jpeg: Bytes | null): Promise<void> {}
