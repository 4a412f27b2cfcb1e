import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Text, type TextProps } from '@/components/ui/Text';
import { space } from '@/constants/theme';
import { themedStyles } from '@/hooks/useTheme';
import { currencySymbol } from '@/lib/cards/money';
import { amountsOf, shortMoney, type MonthOutlook } from '@/lib/reminders/outlook';
import { monthName } from '@/lib/reminders/wording';
import { listed } from '@/lib/words';

const TALLEST = 46;
const SHORTEST = 6;

/** Six columns leave no room to grow, and each is read out in full. */
function Figure(props: TextProps): ReactNode {
  return <Text variant="caption" centered numberOfLines={1} adjustsFontSizeToFit growth={1} {...props} />;
}

function Column({
  month,
  most,
  currency,
}: {
  month: MonthOutlook;
  most: number;
  currency: string;
}): ReactNode {
  const styles = useStyles();
  const { primaryMinor, soonMinor, others } = month;
  const name = monthName(month.firstDay);
  const spoken = `${name}: ${listed(amountsOf(month, currency)) || 'nothing'} expiring`;
  return (
    <View role="img" accessible aria-label={spoken} style={styles.column}>
      {others[0] && (
        <Figure color="muted">
          {others.length === 1
            ? shortMoney(others[0].minor, others[0].currency)
            : others.map((sum) => currencySymbol(sum.currency)).join(' ')}
        </Figure>
      )}
      {primaryMinor > 0 ? (
        <>
          <Figure bold>{shortMoney(primaryMinor, currency)}</Figure>
          <View style={[styles.bar, { height: Math.max(SHORTEST, (TALLEST * primaryMinor) / most) }]}>
            <View style={[styles.soon, { height: `${(100 * soonMinor) / primaryMinor}%` }]} />
          </View>
        </>
      ) : (
        <View style={styles.none} />
      )}
      <Figure variant="label">{name.slice(0, 3)}</Figure>
    </View>
  );
}

/** Money expiring month by month. Other currencies are marked above a bar, never added to it. */
export function ExpiryChart({ months, currency }: { months: MonthOutlook[]; currency: string }): ReactNode {
  const most = Math.max(...months.map(({ primaryMinor }) => primaryMinor));
  return (
    <View role="group" aria-label="Money expiring by month" style={useStyles().chart}>
      {months.map((month) => (
        <Column key={month.firstDay} month={month} most={most} currency={currency} />
      ))}
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  chart: { flexDirection: 'row', alignItems: 'flex-end', marginHorizontal: -space.xs },
  column: { flex: 1, minWidth: 0, gap: 3 },
  bar: {
    justifyContent: 'flex-end',
    marginHorizontal: space.xs,
    borderRadius: 5,
    overflow: 'hidden',
    backgroundColor: colors.brandFill,
  },
  soon: { backgroundColor: colors.warningFill },
  none: { height: 3, marginHorizontal: space.xs, borderRadius: 2, backgroundColor: colors.border },
}));
