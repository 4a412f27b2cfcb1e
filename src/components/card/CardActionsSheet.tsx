import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { Divided } from '@/components/ui/Panel';
import { Row } from '@/components/ui/Row';
import { Sheet, type Openable } from '@/components/ui/Sheet';
import type { Card } from '@/lib/cards/card';
import { usePlanStore } from '@/stores/planStore';
import { toast, toastFailure } from '@/stores/toastStore';
import { wallet } from '@/stores/walletStore';
import { balanceText } from './cardWords';

export function setArchived(card: Card, archived: boolean): void {
  wallet()
    .updateCard(card.id, { archived })
    .then(() => toast(archived ? 'Card archived.' : 'Card moved back to your wallet.'), toastFailure);
}

type Props = Openable & {
  card: Card;
  /** The balance has just reached 0, and the question is what becomes of the card. */
  emptied?: boolean;
  onDelete: () => void;
};

export function CardActionsSheet({ card, emptied, onDelete, ...sheet }: Props): ReactNode {
  const limited = usePlanStore((state) => state.plan !== 'unlimited');
  const closing = (action: () => void) => (): void => {
    sheet.onClose();
    action();
  };
  return (
    <Sheet
      {...sheet}
      title={emptied ? 'This card is empty' : 'Card actions'}
      subject={`${card.retailer} · ${balanceText(card)}`}
      closeLabel={emptied ? 'Keep it' : 'Cancel'}
    >
      <Divided>
        {!emptied && (
          <Row
            icon="create-outline"
            title="Edit"
            subtitle="Number, PIN, expiry, barcode and notes"
            onPress={closing(() => router.navigate(`/card/${card.id}/edit`))}
          />
        )}
        <Row
          icon={card.archived ? 'wallet-outline' : 'archive-outline'}
          title={card.archived ? 'Move back to wallet' : 'Archive'}
          subtitle={
            card.archived
              ? 'Counts in your total and gets reminders again'
              : 'Kept with its history, without reminders'
          }
          trailing={null}
          onPress={closing(() => setArchived(card, !card.archived))}
        />
        <Row
          icon="trash-outline"
          tone="danger"
          title="Delete"
          subtitle={
            limited ? 'Only deleting frees a place on the free plan' : 'Removed for good, with its history'
          }
          trailing={null}
          onPress={onDelete}
        />
      </Divided>
    </Sheet>
  );
}
