import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Badge } from '@/components/ui/Badge';
import { Button } from '@/components/ui/Button';
import { ProgressBar } from '@/components/ui/ProgressBar';
import { Text } from '@/components/ui/Text';
import { space } from '@/constants/theme';
import { usePlan } from '@/hooks/usePlan';
import { useLargeText } from '@/hooks/useTheme';
import { FREE_CARD_LIMIT, NEARLY_FULL } from '@/lib/billing/plan';
import { counted } from '@/lib/words';

export function PlanMeter(): ReactNode {
  const { plan, cardCount } = usePlan();
  const meter = [styles.meter, useLargeText() && styles.whole];
  if (plan === 'unlimited') {
    return (
      <View style={styles.line}>
        <Text variant="rowTitle" style={meter}>
          Unlimited plan · {counted(cardCount, 'card')}
        </Text>
        <Badge tone="success" icon="checkmark-circle" label="Active" />
      </View>
    );
  }
  return (
    <View style={styles.line}>
      <View style={meter}>
        <Text variant="rowTitle">
          {plan === 'lapsed' ? 'Unlimited has ended' : 'Free plan'} · {cardCount}/{FREE_CARD_LIMIT} cards
        </Text>
        <ProgressBar
          label="Free places used"
          done={cardCount}
          total={FREE_CARD_LIMIT}
          color={cardCount >= NEARLY_FULL ? 'warningFill' : 'brandFill'}
        />
      </View>
      <Button compact label="Upgrade" onPress={() => router.navigate('/upgrade')} />
    </View>
  );
}

const styles = StyleSheet.create({
  line: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: space.md },
  meter: { flex: 1, gap: space.sm },
  whole: { minWidth: '100%' },
});
