import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { setArchived } from '@/components/card/CardActionsSheet';
import { Button } from '@/components/ui/Button';
import { space } from '@/constants/theme';
import { useToday } from '@/hooks/useDates';
import { useNextMorning } from '@/hooks/useReminders';
import type { Card } from '@/lib/cards/card';
import { offsetsToOffer, snoozesFor, type Gap } from '@/lib/reminders/gaps';
import { offsetsText } from '@/lib/reminders/wording';
import type { CardPatch } from '@/lib/wallet/wallet';
import { toast, toastFailure } from '@/stores/toastStore';
import { useWalletStore, wallet } from '@/stores/walletStore';

export const GAP_REASONS: Record<Gap, string> = {
  archived: 'The card is archived',
  empty: 'Nothing is left to spend',
  'balance-conflict': 'Its balance needs checking',
  'never-expires': 'The card doesn’t expire',
  'no-expiry': 'No expiry date',
  expired: 'The card has expired',
  'no-offsets': 'No reminders chosen',
  passed: 'Its reminder days have passed',
};

type Fix = { label: string; apply: () => void };

function useGapFixes(card: Card, gap: Gap): Fix[] {
  const today = useToday();
  const nextMorning = useNextMorning();
  const defaults = useWalletStore((state) => state.preferences.defaultOffsets);
  const change = (label: string, patch: CardPatch, done = `Reminder set for ${card.retailer}.`): Fix => ({
    label,
    apply: () =>
      wallet()
        .updateCard(card.id, patch)
        .then(() => toast(done), toastFailure),
  });

  if (gap === 'expired') return [{ label: 'Archive it', apply: () => setArchived(card, true) }];
  if (gap === 'no-expiry') {
    return [
      { label: 'Add a date', apply: () => router.navigate(`/card/${card.id}/edit`) },
      change('Doesn’t expire', { neverExpires: true }, `${card.retailer} needs no reminder.`),
    ];
  }
  if (gap !== 'no-offsets' && gap !== 'passed') return [];

  const offered = offsetsToOffer(card, defaults, nextMorning);
  if (offered.length > 0) {
    return [
      change(`Remind me ${offsetsText(offered)} before`, {
        reminderOffsets: [...card.reminderOffsets, ...offered],
      }),
    ];
  }
  const [snooze] = snoozesFor(card, today);
  if (snooze) return [change('Remind me tomorrow', { snoozedUntil: snooze.date })];
  return [{ label: 'Last day: show the barcode', apply: () => router.navigate(`/card/${card.id}/barcode`) }];
}

/** The one-tap ways to close a card's gap. */
export function GapFixes({ card, gap }: { card: Card; gap: Gap }): ReactNode {
  const fixes = useGapFixes(card, gap);
  if (fixes.length === 0) return null;
  return (
    <View role="group" aria-label={`Reminder for ${card.retailer}`} style={styles.fixes}>
      {fixes.map(({ label, apply }) => (
        <Button key={label} compact variant="outline" label={label} onPress={apply} style={styles.fix} />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  fixes: { flexDirection: 'row', flexWrap: 'wrap', gap: space.base, paddingBottom: space.md },
  fix: { flexGrow: 1, flexShrink: 1 },
});
