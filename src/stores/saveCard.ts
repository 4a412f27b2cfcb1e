import type { Card } from '@/lib/cards/card';
import { editsTo, type FilledCard } from '@/lib/cards/cardForm';
import { messageOf } from '@/lib/userError';
import type { Bytes } from '@/lib/vault/crypto';
import { setCardPhoto } from './photoStore';
import { toast } from './toastStore';
import { wallet } from './walletStore';

/** Saves the form. `opened` is the card as the form first showed it, or nothing for a new one. */
export async function saveCard(
  id: string,
  opened: Card | undefined,
  filled: FilledCard,
  photo: Bytes | null | undefined,
): Promise<void> {
  if (opened) await wallet().updateCard(id, editsTo(opened, filled));
  else if (!wallet().vault.get(id)) await wallet().addCard({ ...filled, id });

  if (filled.barcodeNotice) toast(filled.barcodeNotice);
  if (photo !== undefined) {
    await setCardPhoto(id, photo).catch((error: unknown) =>
      toast(`The card is saved, but not its photo. ${messageOf(error)}`),
    );
  }
}
