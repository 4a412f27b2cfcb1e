import { memo, type ReactElement, type ReactNode } from 'react';
import { FlatList, StyleSheet, View } from 'react-native';
import { Monogram } from '@/components/card/CardSurface';
import { balanceText, expiryText } from '@/components/card/cardWords';
import { Button } from '@/components/ui/Button';
import { Panel, SectionLabel } from '@/components/ui/Panel';
import { Row } from '@/components/ui/Row';
import { Text } from '@/components/ui/Text';
import { radius, space } from '@/constants/theme';
import { openCard } from '@/hooks/navigation';
import { useDateFormat, useToday } from '@/hooks/useDates';
import { useDayFormat, useNextMorning } from '@/hooks/useReminders';
import { useLargeText } from '@/hooks/useTheme';
import { toDayNumber } from '@/lib/cards/calendarDate';
import type { Card } from '@/lib/cards/card';
import type { Gap } from '@/lib/reminders/gaps';
import { REMINDER_TIME, type Reminder } from '@/lib/reminders/mornings';
import { offsetsText } from '@/lib/reminders/wording';
import { openReminderHelp } from './DeliveryBanner';
import { GAP_REASONS, GapFixes } from './GapFixes';

type CardLine = { card: Card; offset?: Reminder['offset']; gap?: Gap };

export type Line = { id: string } & (CardLine | { day: number } | { heading: string });

const LONGEST_AMOUNT_BESIDE = 10;

const DayHeading = memo(function DayHeading({ day }: { day: number }): ReactNode {
  const formatDay = useDayFormat();
  const name = ['Today', 'Tomorrow'][day - toDayNumber(useToday())] ?? formatDay(day);
  return (
    <SectionLabel>{day < useNextMorning() ? 'Due earlier today' : `${name} · ${REMINDER_TIME}`}</SectionLabel>
  );
});

function reasonOf({ offset, gap }: CardLine): string | undefined {
  if (offset) return offset === 'snooze' ? 'Snoozed' : `${offsetsText([offset])} before`;
  return gap && gap !== 'expired' ? GAP_REASONS[gap] : undefined;
}

const CardRow = memo(function CardRow(line: CardLine): ReactNode {
  const { card, gap } = line;
  const amount = balanceText(card);
  const stacked = useLargeText() || amount.length > LONGEST_AMOUNT_BESIDE;
  const expiry = expiryText(card.expiresOn, useToday(), useDateFormat());
  const reason = reasonOf(line);
  const detail = [reason, card.expiresOn && (reason ? expiry.replace('E', 'e') : expiry)]
    .filter(Boolean)
    .join(' · ');
  return (
    <Panel style={styles.row}>
      <Row
        leading={<Monogram retailer={card.retailer} />}
        title={card.retailer}
        subtitle={stacked ? `${amount}\n${detail}` : detail}
        trailing={
          !stacked && (
            <Text variant={card.balanceMinor === null ? 'detail' : 'title'} bold>
              {amount}
            </Text>
          )
        }
        onPress={() => openCard(card.id)}
      />
      {gap && <GapFixes card={card} gap={gap} />}
    </Panel>
  );
});

function renderLine({ item }: { item: Line }): ReactElement {
  if ('card' in item) return <CardRow card={item.card} offset={item.offset} gap={item.gap} />;
  return (
    <View style={styles.heading}>
      {'day' in item ? <DayHeading day={item.day} /> : <SectionLabel>{item.heading}</SectionLabel>}
    </View>
  );
}

type Props = {
  lines: Line[];
  empty: ReactElement | null;
  /** Scrolls away above the list. */
  children: ReactNode;
};

export function ReminderList({ lines, empty, children }: Props): ReactNode {
  return (
    <FlatList
      data={lines}
      renderItem={renderLine}
      ListHeaderComponent={<View style={styles.above}>{children}</View>}
      ListEmptyComponent={empty}
      ListFooterComponent={
        <Button variant="link" label="Why might a reminder not arrive?" onPress={openReminderHelp} />
      }
      initialNumToRender={10}
      windowSize={5}
      contentContainerStyle={styles.content}
    />
  );
}

const styles = StyleSheet.create({
  content: { padding: space.lg },
  above: { gap: space.md, marginBottom: space.sm },
  heading: { paddingBottom: space.sm },
  row: {
    gap: 0,
    marginBottom: space.sm,
    paddingVertical: 2,
    paddingHorizontal: space.md,
    borderRadius: radius.row,
  },
});
