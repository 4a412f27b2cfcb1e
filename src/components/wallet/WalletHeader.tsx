import type { ReactNode } from 'react';
import { SearchField } from '@/components/ui/SearchField';
import { TabHeader } from '@/components/ui/Header';
import { IconButton } from '@/components/ui/IconButton';
import { Strong } from '@/components/ui/Text';
import { usePlan } from '@/hooks/usePlan';
import { useScheduledCount } from '@/hooks/useReminders';
import { FREE_CARD_LIMIT, NEARLY_FULL } from '@/lib/billing/plan';
import { nounFor } from '@/lib/words';
import { AddButton } from './AddButton';

function Counts(): ReactNode {
  const { plan, cardCount } = usePlan();
  const reminders = useScheduledCount();
  const limited = plan !== 'unlimited';
  return (
    <>
      <Strong color={limited && cardCount >= NEARLY_FULL ? 'warning' : 'text'}>
        {limited ? `${cardCount}/${FREE_CARD_LIMIT}` : cardCount}
      </Strong>
      {` ${limited ? 'cards' : nounFor(cardCount, 'card')}  ·  `}
      <Strong>{reminders}</Strong> {nounFor(reminders, 'reminder')} set
    </>
  );
}

type Props = {
  /** Null while the search is closed. */
  query: string | null;
  onQuery: (query: string | null) => void;
  totals: ReactNode;
};

export function WalletHeader({ query, onQuery, totals }: Props): ReactNode {
  const searching = query !== null;
  const actions = (
    <>
      <IconButton
        variant="well"
        icon={searching ? 'close' : 'search'}
        label={searching ? 'Close search' : 'Search'}
        onPress={() => onQuery(searching ? null : '')}
      />
      <AddButton />
    </>
  );
  return (
    <TabHeader title="Wallet" summary={<Counts />} actions={actions}>
      {searching ? (
        <SearchField
          label="Search cards"
          placeholder="Retailer, note or last digits"
          value={query}
          onChangeText={onQuery}
          autoFocus
        />
      ) : (
        totals
      )}
    </TabHeader>
  );
}
