import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Text, type TextProps } from '@/components/ui/Text';
import { space } from '@/constants/theme';
import { themedStyles } from '@/hooks/useTheme';
import { formatMoney } from '@/lib/cards/money';
import type { Overview, WalletFilter } from '@/lib/cards/overview';
import type { Sum } from '@/lib/cards/sums';

type CellProps = Pick<TextProps, 'variant' | 'color'> & { label: string; sums: Sum[]; note?: string };

function Cell({
  label,
  sums,
  note,
  variant = sums.length > 1 ? 'detail' : 'amount',
  color,
}: CellProps): ReactNode {
  const styles = useStyles();
  const amounts = sums.map(({ minor, currency }) => formatMoney(minor, currency));
  return (
    <View
      accessible
      role="group"
      aria-label={`${label}: ${[...amounts, ...(note ? [note] : [])].join(', ')}`}
      style={styles.cell}
    >
      <Text variant="label">{label}</Text>
      <Text variant={variant} color={color} bold={sums.length > 1}>
        {amounts.join(sums.length > 2 ? '  ·  ' : '\n')}
      </Text>
      {note && (
        <Text variant="caption" color="danger">
          {note}
        </Text>
      )}
    </View>
  );
}

type Props = { overview: Overview; filter: WalletFilter; currency: string };

export function WalletTotals({
  overview: { total, expiring, expiredMinor },
  filter,
  currency,
}: Props): ReactNode {
  const styles = useStyles();
  const soon = [{ currency, minor: expiring.primaryMinor }, ...expiring.others];
  const atRisk = soon.filter(({ minor }) => minor > 0);
  return (
    <View style={styles.clip}>
      <View style={styles.cells}>
        <Cell
          label={filter === 'active' ? 'Total value' : 'Archived value'}
          variant="sheetTitle"
          sums={[{ currency, minor: total.primaryMinor }]}
          note={expiredMinor > 0 ? `${formatMoney(expiredMinor, currency)} has expired` : undefined}
        />
        {filter === 'active' && (
          <Cell
            label="Expiring"
            sums={atRisk.length > 0 ? atRisk : soon}
            color={atRisk.length > 0 ? 'warning' : 'muted'}
          />
        )}
        {total.others.length > 0 && <Cell label="Also held" sums={total.others} />}
      </View>
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  // Every cell has a rule on its left. Shifting them under the clip hides the first of each line.
  clip: { overflow: 'hidden' },
  cells: { flexDirection: 'row', flexWrap: 'wrap', gap: space.base, marginLeft: -space.md - 1 },
  cell: {
    flexGrow: 1,
    flexShrink: 1,
    gap: 2,
    paddingLeft: space.md,
    borderLeftWidth: 1,
    borderLeftColor: colors.border,
  },
}));
