import { fromDayNumber, type CalendarDate } from '@/lib/cards/calendarDate';
import type { Card } from '@/lib/cards/card';
import { nextMorningAt, remindersFrom } from '@/lib/reminders/mornings';
import type { Voice } from '@/lib/reminders/wording';
import { useDeviceSettingsStore } from '@/stores/deviceSettingsStore';
import { usePresenceStore } from '@/stores/presenceStore';
import { useReminderStore } from '@/stores/reminderStore';
import { useWalletStore } from '@/stores/walletStore';
import { useDateFormat } from './useDates';

// Every row of the wallet asks, so the answer is worked out once for each tick of the clock.
let known = { now: NaN, nextMorning: NaN };

/** The first day on which a reminder can still come. */
export function useNextMorning(): number {
  return usePresenceStore(({ now }) => {
    if (now !== known.now) known = { now, nextMorning: nextMorningAt(now) };
    return known.nextMorning;
  });
}

/** Null also while notifications are off, since none would come. */
export function useNextReminderDate(card: Card): CalendarDate | null {
  const allowed = useReminderStore((state) => state.permission === 'granted');
  const [next] = remindersFrom(card, useNextMorning());
  return allowed && next ? fromDayNumber(next.day) : null;
}

/** How many reminders this device holds. Cards that share a morning's notification count one each. */
export function useScheduledCount(): number {
  return useReminderStore(({ notices }) => notices.reduce((count, { cardIds }) => count + cardIds.length, 0));
}

export function useVoice(): Voice {
  return {
    primaryCurrency: useWalletStore((state) => state.preferences.primaryCurrency),
    discreet: useDeviceSettingsStore((state) => state.discreetReminders),
  };
}

/** Writes a reminder's day as "Wed 13 Jan", which a line break will not split. */
export function useDayFormat(): (day: number) => string {
  const format = useDateFormat();
  return (day) => format(fromDayNumber(day), { weekday: true }).replace(/ /g, '\u00a0');
}
