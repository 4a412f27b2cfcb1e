import { useState, type ReactNode } from 'react';
import { Monogram } from '@/components/card/CardSurface';
import { badgeOf, balanceText } from '@/components/card/cardWords';
import { DeleteCardSheet } from '@/components/card/DeleteCardSheet';
import { IconButton } from '@/components/ui/IconButton';
import { RowPanel, SectionLabel } from '@/components/ui/Panel';
import { Row } from '@/components/ui/Row';
import { Text } from '@/components/ui/Text';
import { useToday } from '@/hooks/useDates';
import { isDeletionCandidate } from '@/lib/billing/deletionCandidates';
import type { Card } from '@/lib/cards/card';
import { useWalletStore } from '@/stores/walletStore';

// A lapsed plan can leave hundreds. Others move up as these are deleted.
const MOST_ROWS = 20;

/** Empty, expired and archived cards, so that a full wallet is never a dead end. */
export function SpareCards(): ReactNode {
  const today = useToday();
  const cards = useWalletStore((state) => state.cards);
  const [deleting, setDeleting] = useState<Card | null>(null);
  const spare = cards
    .filter((card) => isDeletionCandidate(card, today))
    .sort((a, b) => (a.balanceMinor ?? 0) - (b.balanceMinor ?? 0));
  return (
    <>
      <SectionLabel>Or free a place</SectionLabel>
      {spare.length === 0 ? (
        <Text variant="detail" color="muted">
          None of your cards is empty, expired or archived. Deleting any card frees its place.
        </Text>
      ) : (
        <RowPanel>
          {spare.slice(0, MOST_ROWS).map((card) => (
            <Row
              key={card.id}
              leading={<Monogram retailer={card.retailer} />}
              title={card.retailer}
              subtitle={`${badgeOf(card, today)?.label} · ${balanceText(card)}`}
              trailing={
                <IconButton
                  icon="trash-outline"
                  color="danger"
                  label={`Delete ${card.retailer}`}
                  onPress={() => setDeleting(card)}
                />
              }
            />
          ))}
        </RowPanel>
      )}
      {deleting && (
        <DeleteCardSheet
          open
          card={deleting}
          onClose={() => setDeleting(null)}
          onDeleted={() => setDeleting(null)}
        />
      )}
    </>
  );
}
