import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { startAdding } from '@/hooks/navigation';
import type { WalletFilter } from '@/lib/cards/overview';
import { useWalletStore } from '@/stores/walletStore';

type Props = { filter: WalletFilter; searching: boolean };

/** Why the stack is empty, and what to do about it. */
export function NoCards({ filter, searching }: Props): ReactNode {
  const walletEmpty = useWalletStore((state) => state.cards.length === 0);
  if (searching && !walletEmpty) {
    const elsewhere = filter === 'active' ? 'Archived' : 'Active';
    return (
      <EmptyState
        icon="search"
        title="No card matches"
        message={`Try the retailer, a word from the notes or the last digits, or look under ${elsewhere}.`}
      />
    );
  }
  if (filter === 'archived' && !walletEmpty) {
    return (
      <EmptyState
        icon="archive-outline"
        title="Nothing archived"
        message="Archive a used-up card to keep its history out of the way."
      />
    );
  }
  return (
    <EmptyState
      icon="gift-outline"
      title={walletEmpty ? 'No cards yet' : 'No active cards'}
      message="Add a gift card, and Spendby will remind you before its money expires."
    >
      <Button icon="scan" label="Scan" onPress={() => startAdding('scan')} />
      <Button variant="outline" label="Add by hand" onPress={() => startAdding('hand')} />
      <Button variant="link" label="Import from a file" onPress={() => router.navigate('/settings/import')} />
    </EmptyState>
  );
}
