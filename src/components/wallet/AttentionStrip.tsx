import { memo, type ReactNode } from 'react';
import { FlatList, View } from 'react-native';
import { badgeOf, balanceText } from '@/components/card/cardWords';
import { Badge } from '@/components/ui/Badge';
import { Tappable } from '@/components/ui/Tappable';
import { Text } from '@/components/ui/Text';
import { radius, shadow, space } from '@/constants/theme';
import { openCard } from '@/hooks/navigation';
import { useToday } from '@/hooks/useDates';
import { themedStyles } from '@/hooks/useTheme';
import type { Card } from '@/lib/cards/card';

const Tile = memo(function Tile({ card }: { card: Card }): ReactNode {
  const styles = useStyles();
  const badge = badgeOf(card, useToday());
  return (
    <Tappable onPress={() => openCard(card.id)} style={styles.tile}>
      <View style={styles.reason}>{badge && <Badge {...badge} />}</View>
      <Text variant="rowTitle" numberOfLines={1}>
        {card.retailer}
      </Text>
      <Text variant="detail" color="muted" numberOfLines={1}>
        {card.balanceMinor === null ? 'Set balance' : balanceText(card)}
      </Text>
    </Tappable>
  );
});

export function AttentionStrip({ cards }: { cards: Card[] }): ReactNode {
  const styles = useStyles();
  return (
    <View role="region" aria-label="Attention">
      <Text role="heading" aria-level={2} variant="label">
        Attention
      </Text>
      <FlatList
        horizontal
        data={cards}
        renderItem={({ item }) => <Tile card={item} />}
        initialNumToRender={4}
        windowSize={3}
        showsHorizontalScrollIndicator={false}
        style={styles.strip}
        contentContainerStyle={styles.tiles}
      />
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  strip: { marginHorizontal: -space.lg },
  tiles: { paddingLeft: space.lg, paddingRight: space.base, paddingTop: space.sm, paddingBottom: 2 },
  tile: {
    minWidth: 140,
    maxWidth: 220,
    marginRight: space.base,
    padding: space.md,
    borderRadius: radius.row,
    backgroundColor: colors.surface,
    boxShadow: shadow.small,
  },
  reason: { flexDirection: 'row', marginBottom: space.sm },
}));
