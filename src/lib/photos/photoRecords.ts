import { valuesOf, type RecordChange, type RecordEdit, type VaultRecord } from '../vault/record';
import type { Vault } from '../vault/vault';
import { CARD_KIND } from '../wallet/cardRecords';
import type { Wallet } from '../wallet/wallet';

// Each photo has a record under its card. The vault deletes it with the card on every phone, and a deleted record
// tells each phone to remove the picture.

export const PHOTO_KIND = 'photo';

type PhotoValues = { addedAt: number; uploaded: boolean };

const read = (record: VaultRecord): PhotoValues => valuesOf(record) as PhotoValues;
const removal = ({ id }: VaultRecord): RecordChange => ({ id, remove: true });

export function isUploaded(record: VaultRecord): boolean {
  return read(record).uploaded;
}

export function uploadMark(id: string, uploaded: boolean): RecordEdit {
  return { id, kind: PHOTO_KIND, set: { uploaded } };
}

function newestFirst(vault: Vault, cardId: string): VaultRecord[] {
  return vault
    .childrenOf(cardId)
    .filter(({ kind }) => kind === PHOTO_KIND)
    .sort((a, b) => read(b).addedAt - read(a).addedAt || (a.id < b.id ? 1 : -1));
}

/** Gives the card this photo, or none, in place of any that this phone knows of. */
export function replacement(wallet: Wallet, cardId: string, id: string | null): RecordChange[] {
  const set: PhotoValues = { addedAt: wallet.vault.options.now(), uploaded: false };
  return [
    ...(id === null ? [] : [{ id, kind: PHOTO_KIND, parent: cardId, set }]),
    ...newestFirst(wallet.vault, cardId).map(removal),
    ...wallet.revisionOf(cardId, { photoRef: id }),
  ];
}

/**
 * Leaves the card pointing at its newest photo and drops the others, after two phones have each set one or a crash has
 * cut a write short. Every phone ranks them alike, so no two can drop each other's.
 */
export function settlement(vault: Vault, cardId: string): RecordChange[] {
  const card = vault.get(cardId);
  const [newest, ...older] = newestFirst(vault, cardId);
  if (!card || !newest) return [];
  return [...older.map(removal), { id: cardId, kind: CARD_KIND, set: { photoRef: newest.id } }];
}
