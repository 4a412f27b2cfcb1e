import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Icon } from '@/components/ui/Icon';
import { Panel } from '@/components/ui/Panel';
import { Row } from '@/components/ui/Row';
import { Tappable } from '@/components/ui/Tappable';
import { Text } from '@/components/ui/Text';
import { space } from '@/constants/theme';
import { useToday } from '@/hooks/useDates';
import { useDayFormat, useNextMorning } from '@/hooks/useReminders';
import type { CalendarDate } from '@/lib/cards/calendarDate';
import type { Card } from '@/lib/cards/card';
import { gapOf, type Gap } from '@/lib/reminders/gaps';
import { dayOf, REMINDER_TIME, remindersFrom } from '@/lib/reminders/mornings';
import { useReminderStore } from '@/stores/reminderStore';
import { CardRemindersSheet } from './CardRemindersSheet';
import { CountdownTrack } from './CountdownTrack';
import { DeliveryBanner } from './DeliveryBanner';
import { GAP_REASONS, GapFixes } from './GapFixes';

type PartProps = { card: Card; onChange: () => void };

/** When the card is mentioned instead, if the system has no room yet for its reminder on this day. */
function useSummaryTime(cardId: string, day: number): number | undefined {
  return useReminderStore(({ notices, exactUntil }) =>
    day > (exactUntil ?? Infinity)
      ? notices.find(({ cardIds }) => cardIds.includes(cardId))?.fireAt
      : undefined,
  );
}

function NextReminder({ card, expiresOn, onChange }: PartProps & { expiresOn: CalendarDate }): ReactNode {
  const formatDay = useDayFormat();
  const nextMorning = useNextMorning();
  const reminders = remindersFrom(card, nextMorning);
  const day = reminders[0]?.day ?? nextMorning;
  const summaryTime = useSummaryTime(card.id, day);
  const off = useReminderStore(({ permission }) => permission === 'askable' || permission === 'denied');
  return (
    <Panel style={styles.panel}>
      <Tappable onPress={onChange} style={styles.next}>
        <View style={styles.line}>
          <Icon
            name={off ? 'notifications-off' : 'notifications'}
            size={18}
            color={off ? 'muted' : 'brand'}
          />
          <Text variant="rowTitle" color={off ? 'muted' : 'text'} style={styles.words}>
            {off ? 'Would remind you' : 'Next reminder'} {formatDay(day)}, {REMINDER_TIME}
          </Text>
          <Icon name="chevron-forward" size={18} color="muted" />
        </View>
        <CountdownTrack expiresOn={expiresOn} reminders={reminders} />
      </Tappable>
      {summaryTime !== undefined && (
        <Text variant="detail" color="muted">
          That day is set when you open Spendby nearer the time. If you don’t, this card is in a summary on{' '}
          {formatDay(dayOf(summaryTime))}.
        </Text>
      )}
      <DeliveryBanner />
    </Panel>
  );
}

function NoReminder({ card, gap, onChange }: PartProps & { gap: Gap }): ReactNode {
  const canChoose = gap === 'no-offsets' || gap === 'passed';
  return (
    <>
      <Panel style={styles.gap}>
        <Row
          leading={<Icon name="notifications-off-outline" size={18} color="muted" />}
          title="No reminder"
          subtitle={GAP_REASONS[gap]}
          onPress={canChoose ? onChange : undefined}
        />
        <GapFixes card={card} gap={gap} />
      </Panel>
      {(canChoose || gap === 'no-expiry') && <DeliveryBanner />}
    </>
  );
}

export function CardReminders({ card }: { card: Card }): ReactNode {
  const [open, setOpen] = useState(false);
  const gap = gapOf(card, useToday(), useNextMorning());
  const part = { card, onChange: () => setOpen(true) };
  return (
    <>
      {gap && <NoReminder {...part} gap={gap} />}
      {!gap && card.expiresOn && <NextReminder {...part} expiresOn={card.expiresOn} />}
      <CardRemindersSheet card={card} open={open} onClose={() => setOpen(false)} />
    </>
  );
}

const styles = StyleSheet.create({
  panel: { paddingVertical: space.md },
  gap: { gap: 0, paddingVertical: 0 },
  next: { gap: space.md },
  line: { flexDirection: 'row', alignItems: 'center', gap: space.md },
  words: { flex: 1 },
});
