import { create } from 'zustand';
import type { CardFormField, CardFormSource } from '@/lib/cards/cardForm';
import type { Bytes } from '@/lib/vault/crypto';

/** What a scan hands to the form. */
export type CardDraft = {
  card: Partial<CardFormSource>;
  /** Fields to highlight until the user changes them, each with its words. */
  warnings: Partial<Record<CardFormField, string>>;
  /** The JPEG that was scanned. It is kept only if the user chooses so. */
  photo?: Bytes;
};

/** Held here and not in the route, where card details would enter the browser's history. The form clears it. */
export const useDraftStore = create<{ draft: CardDraft | null }>(() => ({ draft: null }));
