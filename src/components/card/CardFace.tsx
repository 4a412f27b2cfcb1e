import type { ReactNode } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { Text } from '@/components/ui/Text';
import { space } from '@/constants/theme';
import { useLargeText } from '@/hooks/useTheme';
import { CardSurface, Monogram } from './CardSurface';

type Props = {
  retailer: string;
  /** Tells two cards of one retailer apart. */
  lastDigits?: string;
  detail: string;
  amount: string;
  /** Under the amount. */
  mark?: ReactNode;
  style?: StyleProp<ViewStyle>;
};

/** A card as it lies in the stack. */
export function CardFace({ retailer, lastDigits, detail, amount, mark, style }: Props): ReactNode {
  const large = useLargeText();
  return (
    <CardSurface retailer={retailer} style={[styles.face, !large && styles.inLine, style]}>
      {!large && <Monogram retailer={retailer} onSurface />}
      <View style={!large && styles.words}>
        <View style={styles.name}>
          <Text variant="title" color="onFill" numberOfLines={1} style={styles.retailer}>
            {retailer}
          </Text>
          {lastDigits ? (
            <Text variant="detail" color="onFillSoft">
              ··{lastDigits}
            </Text>
          ) : null}
        </View>
        <Text variant="detail" color="onFillSoft">
          {detail}
        </Text>
      </View>
      <View style={styles.money}>
        <Text variant={/\d/.test(amount) && amount.length < 12 ? 'amount' : 'rowTitle'} color="onFill">
          {amount}
        </Text>
        {mark}
      </View>
    </CardSurface>
  );
}

const styles = StyleSheet.create({
  face: { padding: space.lg },
  inLine: { flexDirection: 'row', alignItems: 'center', gap: space.md },
  words: { flex: 1 },
  name: { flexDirection: 'row', alignItems: 'baseline', gap: space.sm },
  retailer: { flexShrink: 1 },
  money: { alignItems: 'flex-end' },
});
