import { memo, useDeferredValue, useMemo, useState, type ReactNode } from 'react';
import { FirstDownload } from '@/components/sync/FirstDownload';
import { SyncNotices } from '@/components/sync/SyncNotices';
import { Panel } from '@/components/ui/Panel';
import { Screen } from '@/components/ui/Screen';
import { Segments } from '@/components/ui/Segments';
import { useToday } from '@/hooks/useDates';
import { useRoomyHeader } from '@/hooks/useTheme';
import type { Card } from '@/lib/cards/card';
import { overviewOf, type WalletFilter } from '@/lib/cards/overview';
import { useSyncStore } from '@/stores/syncStore';
import { useWalletStore } from '@/stores/walletStore';
import { AttentionStrip } from './AttentionStrip';
import { CardStack } from './CardStack';
import { NoCards } from './NoCards';
import { WalletHeader } from './WalletHeader';
import { WalletTotals } from './WalletTotals';

const FILTERS = [
  { value: 'active', label: 'Active' },
  { value: 'archived', label: 'Archived' },
] as const;

const MOST_CURRENCIES_IN_HEADER = 5;

/** Memoized because the route re-renders on every focus change. */
export const WalletTab = memo(function WalletTab({ cards }: { cards: readonly Card[] }): ReactNode {
  const currency = useWalletStore((state) => state.preferences.primaryCurrency);
  const downloading = useSyncStore((state) => state.firstDownload !== null);
  const today = useToday();
  const [filter, setFilter] = useState<WalletFilter>('active');
  const [query, setQuery] = useState<string | null>(null);
  const searched = useDeferredValue(query?.trim() ?? '');
  const overview = useMemo(
    () => overviewOf(cards, filter, today, currency),
    [cards, filter, today, currency],
  );

  // Half a download would add up to a wrong total.
  const totals = !downloading && <WalletTotals overview={overview} filter={filter} currency={currency} />;
  const roomy = useRoomyHeader() && overview.total.others.length < MOST_CURRENCIES_IN_HEADER;
  return (
    <Screen
      scrolls={false}
      header={<WalletHeader query={query} onQuery={setQuery} totals={roomy && totals} />}
    >
      <CardStack
        cards={overview.stack}
        query={searched}
        empty={downloading ? null : <NoCards filter={filter} searching={searched !== ''} />}
      >
        {!roomy && totals && query === null && <Panel>{totals}</Panel>}
        <SyncNotices />
        <FirstDownload />
        {query === null && overview.attention.length > 0 && <AttentionStrip cards={overview.attention} />}
        {(cards.length > 0 || filter === 'archived') && (
          <Segments label="Show" options={FILTERS} value={filter} onChange={setFilter} />
        )}
      </CardStack>
    </Screen>
  );
});
