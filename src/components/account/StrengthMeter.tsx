import { useDeferredValue, useMemo, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Text } from '@/components/ui/Text';
import { radius, space, type ColorName } from '@/constants/theme';
import { useColors } from '@/hooks/useTheme';
import { strengthOf, type Strength } from '@/lib/account/strength';
import { useSessionStore } from '@/stores/sessionStore';

const LEVELS: Record<Strength['level'], { name: string; text: ColorName; fill: ColorName }> = {
  0: { name: 'Too short', text: 'muted', fill: 'border' },
  1: { name: 'Weak', text: 'danger', fill: 'dangerFill' },
  2: { name: 'Fair', text: 'warning', fill: 'warningFill' },
  3: { name: 'Strong', text: 'success', fill: 'successFill' },
  4: { name: 'Very strong', text: 'success', fill: 'successFill' },
};

export function StrengthMeter({ passphrase }: { passphrase: string }): ReactNode {
  const colors = useColors();
  const email = useSessionStore((state) => state.account?.email ?? '');
  const settled = useDeferredValue(passphrase);
  const { level, advice } = useMemo(() => strengthOf(settled, email), [settled, email]);
  const { name, text, fill } = LEVELS[level];
  return (
    <View style={styles.meter}>
      <View style={styles.line}>
        {[1, 2, 3, 4].map((step) => (
          <View
            key={step}
            style={[styles.bar, { backgroundColor: colors[step <= level ? fill : 'border'] }]}
          />
        ))}
        <Text variant="detail" color={text} bold aria-live="polite">
          {settled && name}
        </Text>
      </View>
      {advice && (
        <Text variant="detail" color="muted">
          {advice}
        </Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  meter: { gap: space.xs, marginTop: -space.xs },
  line: { minHeight: 18, flexDirection: 'row', alignItems: 'center', gap: space.xs },
  bar: { flex: 1, height: 4, borderRadius: radius.round },
});
