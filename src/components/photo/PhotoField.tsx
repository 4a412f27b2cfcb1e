import type { ReactNode } from 'react';
import type { Card } from '@/lib/cards/card';
import type { Bytes } from '@/lib/vault/crypto';

/** A new JPEG, null to remove the card's photo, or undefined to leave things as they are. */
export type PhotoChoice = Bytes | null | undefined;

type Props = { card?: Card; scanned?: Bytes; value: PhotoChoice; onChange: (choice: PhotoChoice) => void };

export function PhotoField(_: Props): ReactNode {
  return null;
}
