import { addDays, toDayNumber, type CalendarDate } from '../cards/calendarDate';
import { REMINDER_OFFSETS, type Card, type ReminderOffset } from '../cards/card';
import { remindersFrom, type Timing } from './mornings';

/** Why a card has no reminder to come. */
export type Gap =
  | 'archived'
  | 'empty'
  | 'balance-conflict'
  | 'never-expires'
  | 'no-expiry'
  | 'expired'
  | 'no-offsets'
  | 'passed';

export function gapOf(
  card: Timing & Pick<Card, 'neverExpires' | 'needsBalanceCheck'>,
  today: CalendarDate,
  nextMorning: number,
): Gap | null {
  // Conflicting entries, such as one spend recorded on two devices, can fold to 0 while the real balance is positive.
  const hasUpcomingExpiry = card.expiresOn !== null && card.expiresOn >= today;
  if (card.status === 'empty' && card.needsBalanceCheck && hasUpcomingExpiry) return 'balance-conflict';
  if (card.status !== 'active') return card.status;
  if (card.expiresOn === null) return card.neverExpires ? 'never-expires' : 'no-expiry';
  if (card.expiresOn < today) return 'expired';
  if (remindersFrom(card, nextMorning).length > 0) return null;
  return card.reminderOffsets.length === 0 ? 'no-offsets' : 'passed';
}

/** The offsets whose morning is still to come, the nearest morning first. */
export function workingOffsets(expiresOn: CalendarDate, nextMorning: number): ReminderOffset[] {
  return REMINDER_OFFSETS.filter((offset) => toDayNumber(expiresOn) - offset >= nextMorning);
}

export function toggled(offsets: readonly ReminderOffset[], offset: ReminderOffset): ReminderOffset[] {
  return REMINDER_OFFSETS.filter((each) => offsets.includes(each) !== (each === offset));
}

/** What to offer a card with no reminder to come: the defaults if it has chosen none, or else the nearest offset. */
export function offsetsToOffer(
  { expiresOn, reminderOffsets }: Timing,
  defaults: readonly ReminderOffset[],
  nextMorning: number,
): ReminderOffset[] {
  const working = expiresOn === null ? [] : workingOffsets(expiresOn, nextMorning);
  const usual = working.filter((offset) => defaults.includes(offset));
  return reminderOffsets.length === 0 && usual.length > 0 ? usual : working.slice(0, 1);
}

export type Snooze = { label: string; date: CalendarDate };

/** The extra mornings that a card can be given, and the one it has. None falls after its expiry. */
export function snoozesFor({ status, expiresOn, snoozedUntil }: Timing, today: CalendarDate): Snooze[] {
  if (status !== 'active' || expiresOn === null) return [];
  return (snoozedUntil === addDays(today, 2) ? [1, 2, 3] : [1, 3])
    .map((days) => ({ label: days === 1 ? 'Tomorrow' : `In ${days} days`, date: addDays(today, days) }))
    .filter(({ date }) => date <= expiresOn);
}
