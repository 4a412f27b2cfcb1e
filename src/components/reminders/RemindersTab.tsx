import { memo, useMemo, useState, type ReactNode } from 'react';
import { FirstDownload } from '@/components/sync/FirstDownload';
import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { Panel } from '@/components/ui/Panel';
import { Screen } from '@/components/ui/Screen';
import { Segments } from '@/components/ui/Segments';
import { startAdding } from '@/hooks/navigation';
import { useToday } from '@/hooks/useDates';
import { useNextMorning } from '@/hooks/useReminders';
import { useRoomyHeader } from '@/hooks/useTheme';
import type { CalendarDate } from '@/lib/cards/calendarDate';
import type { Card } from '@/lib/cards/card';
import { bySoonestExpiry } from '@/lib/reminders/mornings';
import { agendaOf, outlookOf, unremindedAmong } from '@/lib/reminders/outlook';
import { useSyncStore } from '@/stores/syncStore';
import { useWalletStore } from '@/stores/walletStore';
import { ExpiryChart } from './ExpiryChart';
import { ReminderList, type Line } from './ReminderList';
import { RemindersHeader } from './RemindersHeader';
import { ScheduleStatus } from './ScheduleStatus';

type Shown = 'upcoming' | 'unreminded';

function upcomingLines(
  cards: readonly Card[],
  announcedIds: readonly string[],
  today: CalendarDate,
  nextMorning: number,
): Line[] {
  const ids = new Set(announcedIds);
  const announced = cards.filter(({ id }) => ids.has(id)).sort(bySoonestExpiry);
  const under = (heading: Line, lines: Line[]): Line[] => (lines.length > 0 ? [heading, ...lines] : []);
  return [
    ...under(
      { id: 'announced', heading: 'In your notification' },
      announced.map((card) => ({ id: card.id, card })),
    ),
    ...agendaOf(cards, today).flatMap(({ day, entries }) =>
      under(
        { id: String(day), day },
        entries
          .filter(({ card }) => day >= nextMorning || !ids.has(card.id))
          .map(({ card, offset }) => ({ id: `${day} ${card.id}`, card, offset })),
      ),
    ),
  ];
}

function Nothing({ shown }: { shown: Shown }): ReactNode {
  return shown === 'unreminded' ? (
    <EmptyState
      icon="shield-checkmark-outline"
      tone="success"
      title="Nothing left out"
      message="A card shows here if it has money on it and no reminder to come."
    />
  ) : (
    <EmptyState
      icon="notifications-outline"
      title="Nothing coming up"
      message="Give a card an expiry date, and Spendby warns you while there is still time to spend it."
    >
      <Button label="Add a card" onPress={() => startAdding('hand')} />
    </EmptyState>
  );
}

type Props = {
  cards: readonly Card[];
  /** The card ids of the tapped notification. These cards are listed first. */
  announcedIds: readonly string[];
};

/** Memoized because the route re-renders on every focus change. */
export const RemindersTab = memo(function RemindersTab({ cards, announcedIds }: Props): ReactNode {
  const today = useToday();
  const nextMorning = useNextMorning();
  const currency = useWalletStore((state) => state.preferences.primaryCurrency);
  const downloading = useSyncStore((state) => state.firstDownload !== null);
  const roomy = useRoomyHeader();
  const [shown, setShown] = useState<Shown>('upcoming');

  const outlook = useMemo(() => outlookOf(cards, today, currency), [cards, today, currency]);
  const lines = useMemo(
    () => ({
      upcoming: upcomingLines(cards, announcedIds, today, nextMorning),
      unreminded: unremindedAmong(cards, today, nextMorning).map((each) => ({ ...each, id: each.card.id })),
    }),
    [cards, announcedIds, today, nextMorning],
  );

  const charted =
    !downloading && outlook.months.some(({ primaryMinor, others }) => primaryMinor + others.length > 0);
  const chart = charted && <ExpiryChart months={outlook.months} currency={currency} />;
  const gapCount = lines.unreminded.length;
  const segments = [
    { value: 'upcoming', label: 'Upcoming' },
    { value: 'unreminded', label: gapCount > 0 ? `No reminder · ${gapCount}` : 'No reminder' },
  ] as const;
  return (
    <Screen
      scrolls={false}
      header={
        <RemindersHeader outlook={outlook} currency={currency} downloading={downloading}>
          {roomy && chart}
        </RemindersHeader>
      }
    >
      <ReminderList lines={lines[shown]} empty={downloading ? null : <Nothing shown={shown} />}>
        {!roomy && chart && <Panel>{chart}</Panel>}
        {downloading ? <FirstDownload /> : <ScheduleStatus />}
        {cards.length > 0 && (
          <Segments label="Reminders shown" options={segments} value={shown} onChange={setShown} />
        )}
      </ReminderList>
    </Screen>
  );
});
