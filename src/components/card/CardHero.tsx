import { router } from 'expo-router';
import { memo, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Badge } from '@/components/ui/Badge';
import { Tappable } from '@/components/ui/Tappable';
import { Text } from '@/components/ui/Text';
import { space } from '@/constants/theme';
import { useDateFormat, useToday } from '@/hooks/useDates';
import { useColumnWidth } from '@/hooks/useTheme';
import type { Card } from '@/lib/cards/card';
import { Barcode } from './Barcode';
import { CardSurface } from './CardSurface';
import { badgeOf, balanceText, expiryText } from './cardWords';

const RIM = 10;
const TALLEST_CODE = 250;

export const CardHero = memo(function CardHero({ card }: { card: Card }): ReactNode {
  const today = useToday();
  const format = useDateFormat();
  const badge = badgeOf(card, today);
  const width = useColumnWidth() - 2 * (space.lg + RIM);
  return (
    <CardSurface retailer={card.retailer} style={styles.hero}>
      <View style={styles.top}>
        <View accessible role="group" aria-label={`Balance: ${balanceText(card)}`} style={styles.balance}>
          <Text variant="detail" color="onFillSoft">
            Balance
          </Text>
          <Text variant={card.balanceMinor === null ? 'sheetTitle' : 'screenTitle'} color="onFill">
            {balanceText(card)}
          </Text>
        </View>
        <View style={styles.expiry}>
          {badge && badge.label !== balanceText(card) && <Badge {...badge} />}
          <Text variant="detail" color="onFillSoft">
            {expiryText(card.expiresOn, today, (date) => format(date, { year: true }))}
          </Text>
        </View>
      </View>
      <Tappable aria-label="Show full screen" onPress={() => router.navigate(`/card/${card.id}/barcode`)}>
        <Barcode card={card} room={{ width, height: TALLEST_CODE }} />
      </Tappable>
    </CardSurface>
  );
});

const styles = StyleSheet.create({
  hero: { gap: RIM, padding: RIM },
  top: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: space.base,
    paddingHorizontal: space.sm,
    paddingTop: space.xs,
  },
  balance: { flexGrow: 1, maxWidth: '100%' },
  expiry: { alignItems: 'flex-end', gap: space.xs, maxWidth: '100%', marginLeft: 'auto' },
});
