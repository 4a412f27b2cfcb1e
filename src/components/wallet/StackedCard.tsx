import { memo, type ReactNode } from 'react';
import { Pressable, StyleSheet, View } from 'react-native';
import { CardFace } from '@/components/card/CardFace';
import { badgeOf, balanceText, expiryText } from '@/components/card/cardWords';
import { Badge } from '@/components/ui/Badge';
import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { radius, shadow, space } from '@/constants/theme';
import { openCard } from '@/hooks/navigation';
import { useDateFormat, useToday } from '@/hooks/useDates';
import { useNextReminderDate } from '@/hooks/useReminders';
import type { Card } from '@/lib/cards/card';
import { hasExpired } from '@/lib/cards/expiry';
import { lastDigits, numberOf } from '@/lib/cards/numbers';

/** How much of each card lies under the next. */
export const OVERLAP = 36;

type Props = { card: Card; showsDigits: boolean };

export const StackedCard = memo(function StackedCard({ card, showsDigits }: Props): ReactNode {
  const today = useToday();
  const format = useDateFormat();
  const reminder = useNextReminderDate(card);
  const spent = card.balanceMinor === 0 || hasExpired(card.expiresOn, today);
  const badge = spent ? badgeOf({ ...card, archived: false }, today) : null;
  const digits = showsDigits ? lastDigits(numberOf(card)) : undefined;
  const [amount, detail] = [balanceText(card), expiryText(card.expiresOn, today, format)];
  const bell = reminder && (
    <View style={styles.reminder}>
      <Icon name="notifications" size={12} color="onFillSoft" />
      <Text variant="detail" color="onFillSoft">
        {format(reminder)}
      </Text>
    </View>
  );
  const spoken = [
    card.retailer,
    digits && `ending ${digits}`,
    amount,
    detail,
    badge?.label,
    reminder && `reminder ${format(reminder)}`,
  ];
  return (
    // Dimming would show the card beneath, so a pressed card lifts instead.
    <Pressable
      role="button"
      aria-label={spoken.filter(Boolean).join(', ')}
      onPress={() => openCard(card.id)}
      style={({ pressed }) => [styles.card, pressed && styles.lifted]}
    >
      <CardFace
        retailer={card.retailer}
        lastDigits={digits}
        detail={detail}
        amount={amount}
        mark={badge ? <Badge {...badge} /> : bell}
        style={styles.face}
      />
    </Pressable>
  );
});

const styles = StyleSheet.create({
  card: { marginBottom: -OVERLAP, borderRadius: radius.panel, boxShadow: shadow.stacked },
  lifted: { transform: [{ translateY: -space.xs }] },
  face: { paddingBottom: space.lg + OVERLAP },
  reminder: { flexDirection: 'row', alignItems: 'center', gap: space.xs },
});
