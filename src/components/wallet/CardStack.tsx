import { useMemo, type ReactElement, type ReactNode } from 'react';
import { FlatList, RefreshControl, StyleSheet, View } from 'react-native';
import { space } from '@/constants/theme';
import { useAction } from '@/hooks/useAction';
import { useColors } from '@/hooks/useTheme';
import type { Card } from '@/lib/cards/card';
import { lookalikesAmong } from '@/lib/cards/numbers';
import { searchCards } from '@/lib/cards/search';
import { syncNow } from '@/stores/syncStore';
import { OVERLAP, StackedCard } from './StackedCard';

type Props = {
  cards: readonly Card[];
  query: string;
  empty: ReactElement | null;
  /** Scrolls away above the stack. */
  children: ReactNode;
};

export function CardStack({ cards, query, empty, children }: Props): ReactNode {
  const colors = useColors();
  const refresh = useAction(() => syncNow({ full: true }));
  const lookalikes = useMemo(() => lookalikesAmong(cards), [cards]);
  const found = useMemo(() => searchCards(cards, query), [cards, query]);
  return (
    // Each card has to be drawn over the one before it, which a list that recycles its rows does not promise.
    <FlatList
      data={found}
      renderItem={({ item }) => <StackedCard card={item} showsDigits={lookalikes.has(item)} />}
      ListHeaderComponent={<View style={styles.above}>{children}</View>}
      ListEmptyComponent={empty}
      refreshControl={
        <RefreshControl
          refreshing={refresh.busy}
          onRefresh={refresh.run}
          tintColor={colors.muted}
          colors={[colors.brandFill]}
        />
      }
      initialNumToRender={8}
      windowSize={5}
      removeClippedSubviews={false}
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="on-drag"
      contentContainerStyle={styles.content}
    />
  );
}

const styles = StyleSheet.create({
  content: { padding: space.lg, paddingBottom: space.lg + OVERLAP },
  above: { gap: 10, marginBottom: space.md },
});
