import type { ReactNode } from 'react';
import { Banner } from '@/components/ui/Banner';
import { ConfirmSheet } from '@/components/ui/ConfirmSheet';
import type { Openable } from '@/components/ui/Sheet';
import type { Card } from '@/lib/cards/card';
import { toast } from '@/stores/toastStore';
import { wallet } from '@/stores/walletStore';
import { balanceText } from './cardWords';

type Props = Openable & { card: Card; onDeleted: () => void };

export function DeleteCardSheet({ card, onDeleted, ...sheet }: Props): ReactNode {
  async function confirm(): Promise<void> {
    await wallet().deleteCard(card.id);
    onDeleted();
    toast('Card deleted.');
  }
  return (
    <ConfirmSheet
      {...sheet}
      title="Delete this card?"
      subject={card.retailer}
      message="Its number, history and reminders are removed from all your phones. This cannot be undone."
      confirmLabel="Delete card"
      destructive
      onConfirm={confirm}
    >
      {Boolean(card.balanceMinor) && (
        <Banner tone="warning" message={`There is still ${balanceText(card)} on it.`} />
      )}
    </ConfirmSheet>
  );
}
