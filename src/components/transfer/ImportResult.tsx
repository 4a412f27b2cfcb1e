import type { ReactNode } from 'react';
import { View } from 'react-native';
import { DeliveryBanner } from '@/components/reminders/DeliveryBanner';
import { Button } from '@/components/ui/Button';
import { IconTile } from '@/components/ui/IconTile';
import { Divided } from '@/components/ui/Panel';
import { ProgressBar } from '@/components/ui/ProgressBar';
import { Text } from '@/components/ui/Text';
import { radius, space } from '@/constants/theme';
import { useNextMorning } from '@/hooks/useReminders';
import { themedStyles } from '@/hooks/useTheme';
import { remindersFrom } from '@/lib/reminders/mornings';
import type { Problem } from '@/lib/transfer/reading';
import { counted } from '@/lib/words';
import type { ImportOutcome } from '@/stores/transfer';
import { ProblemRow } from './PreviewRows';

const MOST_NAMED = 20;

export function ImportProgress({ done, total }: { done: number; total: number }): ReactNode {
  const styles = useStyles();
  return (
    <View style={[styles.well, styles.progress]}>
      <Text variant="rowTitle">Encrypting your cards</Text>
      <ProgressBar label="Import progress" done={done} total={total} />
      <Text variant="detail" color="muted">
        {done} of {total}
      </Text>
    </View>
  );
}

function Count({ label, value, alarming }: { label: string; value: number; alarming?: boolean }): ReactNode {
  return (
    <View accessible role="group" aria-label={`${label}: ${value}`} style={useStyles().count}>
      <Text variant="amount" color={alarming && value > 0 ? 'danger' : 'text'}>
        {value}
      </Text>
      <Text variant="label" growth={1.4} centered>
        {label}
      </Text>
    </View>
  );
}

function summaryOf(added: number, reminded: number): string {
  if (added === 0) return 'No cards were added.';
  const reminders = reminded === added ? ', with reminders' : `, ${reminded} with reminders`;
  return `${counted(added, 'card is', 'cards are')} now in your wallet${reminded > 0 ? reminders : ''}.`;
}

type Props = { outcome: ImportOutcome; leftOut: Problem[]; onDone: () => void };

export function ImportResult({ outcome: { added, held, unchosen }, leftOut, onDone }: Props): ReactNode {
  const styles = useStyles();
  const nextMorning = useNextMorning();
  const reminded = added.filter((card) => remindersFrom(card, nextMorning).length > 0).length;
  return (
    <>
      <View style={styles.hero}>
        <IconTile icon="checkmark" tone="success" size={64} />
        <Text color="muted" centered>
          {summaryOf(added.length, reminded)}
          {unchosen > 0 && `\n${counted(unchosen, 'other was', 'others were')} not selected.`}
        </Text>
      </View>
      <View style={[styles.well, styles.counts]}>
        <Count label="Imported" value={added.length} />
        <View style={styles.rule} />
        <Count label="Already had" value={held} />
        <View style={styles.rule} />
        <Count label="Left out" value={leftOut.length} alarming />
      </View>
      {reminded > 0 && <DeliveryBanner />}
      <Button label="Open wallet" onPress={onDone} />
      {leftOut.length > 0 && (
        <Divided>
          {leftOut.slice(0, MOST_NAMED).map((problem, index) => (
            <ProblemRow key={index} problem={problem} />
          ))}
        </Divided>
      )}
      {leftOut.length > MOST_NAMED && (
        <Text variant="detail" color="muted" centered>
          And {leftOut.length - MOST_NAMED} more. Choose the file again to see them all.
        </Text>
      )}
    </>
  );
}

const useStyles = themedStyles((colors) => ({
  hero: { alignItems: 'center', gap: space.base },
  well: { borderRadius: radius.control, backgroundColor: colors.well },
  progress: { gap: space.base, padding: space.lg },
  counts: { flexDirection: 'row', paddingVertical: space.md },
  count: { flex: 1, alignItems: 'center' },
  rule: { width: 1, backgroundColor: colors.border },
}));
