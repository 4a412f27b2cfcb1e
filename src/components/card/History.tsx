import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Button } from '@/components/ui/Button';
import { ConfirmSheet } from '@/components/ui/ConfirmSheet';
import type { IconName } from '@/components/ui/Icon';
import { IconButton } from '@/components/ui/IconButton';
import { IconTile } from '@/components/ui/IconTile';
import { Divided, Panel } from '@/components/ui/Panel';
import { Row } from '@/components/ui/Row';
import { Text } from '@/components/ui/Text';
import { space, type Tone } from '@/constants/theme';
import { useDateFormat, useToday } from '@/hooks/useDates';
import { useLargeText } from '@/hooks/useTheme';
import { localDateOf } from '@/lib/cards/calendarDate';
import type { Card } from '@/lib/cards/card';
import type { HistoryRow } from '@/lib/cards/ledger';
import { formatMoney } from '@/lib/cards/money';
import { wallet } from '@/stores/walletStore';

const MARKS: Record<HistoryRow['kind'], { icon: IconName; tone: Tone }> = {
  initial: { icon: 'gift', tone: 'success' },
  spend: { icon: 'remove', tone: 'neutral' },
  set: { icon: 'pencil', tone: 'brand' },
};

const FIRST_ROWS = 4;
const MORE_ROWS = 30;

function titleOf({ kind, amountMinor, currency }: HistoryRow): string {
  if (kind === 'initial') return 'Starting balance';
  return `${kind === 'spend' ? 'Spent' : 'Set to'} ${formatMoney(amountMinor, currency)}`;
}

function Entry({ row, onUndo }: { row: HistoryRow; onUndo?: () => void }): ReactNode {
  const today = useToday();
  const format = useDateFormat();
  const day = localDateOf(row.at);
  const balanceText = formatMoney(row.balanceAfterMinor, row.currency);
  // At large font scales a trailing amount can take the row's full width, so it moves into the subtitle.
  const isLargeText = useLargeText();
  const subtitleParts = [
    day === today ? 'Today' : format(day),
    isLargeText && `${balanceText} left`,
    row.note,
  ];
  return (
    <Row
      leading={<IconTile {...MARKS[row.kind]} size={26} />}
      title={titleOf(row)}
      subtitle={subtitleParts.filter(Boolean).join(' · ')}
      trailing={
        <View style={styles.trailing}>
          {onUndo && (
            <IconButton icon="arrow-undo-outline" color="brand" size={20} label="Undo" onPress={onUndo} />
          )}
          {!isLargeText && <Text variant="rowTitle">{balanceText}</Text>}
        </View>
      }
    />
  );
}

/** Newest first, each row with the balance that it left. */
export function History({ card }: { card: Card }): ReactNode {
  const [limit, setLimit] = useState(FIRST_ROWS);
  // The row is remembered, so that an entry arriving from another phone is never the one undone.
  const [undoing, setUndoing] = useState<{ row: HistoryRow; open: boolean }>();
  const rows = card.history.slice(-limit).reverse();
  const earlier = card.history.length - rows.length;
  const close = (): void => setUndoing(undoing && { ...undoing, open: false });
  return (
    <Panel style={styles.panel}>
      <Text role="heading" aria-level={2} variant="label">
        History
      </Text>
      <View role="group" aria-label="Balance history">
        <Divided>
          {rows.length === 0 && (
            <Row title="No balance on record" subtitle="Set the balance to start keeping track of it." />
          )}
          {rows.map((row, index) => (
            <Entry
              key={row.id}
              row={row}
              onUndo={index === 0 ? () => setUndoing({ row, open: true }) : undefined}
            />
          ))}
          {earlier > 0 && (
            <Button
              variant="link"
              label={`Show earlier (${earlier})`}
              onPress={() => setLimit(limit + MORE_ROWS)}
            />
          )}
        </Divided>
      </View>
      {undoing && (
        <ConfirmSheet
          open={undoing.open}
          onClose={close}
          title="Undo this entry?"
          subject={titleOf(undoing.row)}
          message="It is taken out of the history, and the balance goes back to what it was before."
          confirmLabel="Undo entry"
          onConfirm={() => wallet().undoEntry(undoing.row.id).then(close)}
        />
      )}
    </Panel>
  );
}

const styles = StyleSheet.create({
  panel: { gap: 0, paddingTop: space.md, paddingBottom: space.xs },
  trailing: { flexDirection: 'row', alignItems: 'center' },
});
