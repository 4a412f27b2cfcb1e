import type { ReactNode } from 'react';
import { View, type DimensionValue } from 'react-native';
import { Text } from '@/components/ui/Text';
import { radius, space, type ColorName } from '@/constants/theme';
import { useToday } from '@/hooks/useDates';
import { useNextMorning } from '@/hooks/useReminders';
import { themedStyles, useColors } from '@/hooks/useTheme';
import { daysBetween, toDayNumber, type CalendarDate } from '@/lib/cards/calendarDate';
import { SOON_DAYS, urgencyOf, type Urgency } from '@/lib/cards/expiry';
import type { Reminder } from '@/lib/reminders/mornings';
import { counted } from '@/lib/words';

// However far off the last 30 days are, the way to them is drawn as long as this many.
const LEAD_IN_DAYS = 7;
// Two labels any closer would touch on a small phone.
const LABEL_DAYS = 5;
const MARK_WIDTH = 56;
const DOT = 14;

const TODAY_COLORS: Record<Urgency, ColorName> = {
  later: 'successFill',
  soon: 'warningFill',
  urgent: 'danger',
  expired: 'danger',
};

function Mark({ left, color, label }: { left: DimensionValue; color: ColorName; label?: string }): ReactNode {
  const styles = useStyles();
  return (
    <View style={[styles.mark, { left }]}>
      <View style={[styles.dot, { backgroundColor: useColors()[color] }]} />
      <Text variant="caption" color="muted" numberOfLines={1} allowFontScaling={false}>
        {label}
      </Text>
    </View>
  );
}

/** A card's last 30 days with its reminders marked. It only pictures what the words beside it say. */
export function CountdownTrack({
  expiresOn,
  reminders,
}: {
  expiresOn: CalendarDate;
  reminders: Reminder[];
}): ReactNode {
  const styles = useStyles();
  const colors = useColors();
  const today = useToday();
  const nextMorning = useNextMorning();
  const length = SOON_DAYS + (daysBetween(today, expiresOn) > SOON_DAYS ? LEAD_IN_DAYS : 0);
  const daysLeft = length > SOON_DAYS ? length : daysBetween(today, expiresOn);
  const placeOf = (days: number): DimensionValue => `${(1 - days / length) * 100}%`;
  const todayColor = TODAY_COLORS[urgencyOf(expiresOn, today)];

  return (
    <View aria-hidden style={styles.track}>
      <View style={styles.rail}>
        <View style={[styles.elapsed, { width: placeOf(daysLeft), backgroundColor: colors[todayColor] }]} />
        {length > SOON_DAYS && <View style={[styles.leap, { left: placeOf((length + SOON_DAYS) / 2) }]} />}
      </View>
      {reminders.map(({ day, offset }) => {
        const before = Math.min(toDayNumber(expiresOn) - day, (length + SOON_DAYS) / 2);
        const labelled = offset !== 'snooze' && Math.abs(before - daysLeft) >= LABEL_DAYS;
        return (
          <Mark
            key={day}
            left={placeOf(before)}
            color={day >= nextMorning ? 'brand' : 'muted'}
            label={labelled ? counted(before, 'day') : undefined}
          />
        );
      })}
      <Mark left={placeOf(daysLeft)} color={todayColor} label="Today" />
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  track: { height: 32, marginHorizontal: space.base },
  rail: {
    height: 4,
    marginTop: (DOT - 4) / 2,
    borderRadius: radius.round,
    overflow: 'hidden',
    backgroundColor: colors.border,
  },
  leap: {
    position: 'absolute',
    width: 10,
    height: '100%',
    marginLeft: -5,
    borderLeftWidth: 3,
    borderRightWidth: 3,
    borderColor: colors.surface,
  },
  elapsed: { height: '100%' },
  mark: {
    position: 'absolute',
    width: MARK_WIDTH,
    marginLeft: -MARK_WIDTH / 2,
    alignItems: 'center',
    gap: 3,
  },
  dot: { width: DOT, height: DOT, borderRadius: radius.round, borderWidth: 2, borderColor: colors.surface },
}));
