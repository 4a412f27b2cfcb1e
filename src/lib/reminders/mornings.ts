import { atLocalHour, fromDayNumber, localDateOf, toDayNumber } from '../cards/calendarDate';
import type { Card, ReminderOffset } from '../cards/card';

/** All that reminders know of a card, so that its number, PIN and notes cannot reach a notification. */
export type RemindedCard = Pick<Card, 'id' | 'retailer' | 'balanceMinor' | 'currency'> & Timing;

export type Timing = Pick<Card, 'status' | 'expiresOn' | 'reminderOffsets' | 'snoozedUntil'>;

/** `day` is a day number (see `toDayNumber`), as is every day in this folder. */
export type Reminder = { day: number; offset: ReminderOffset | 'snooze' };

export const REMINDER_HOUR = 9;
export const REMINDER_TIME = '09:00';

export function dayOf(moment: number): number {
  return toDayNumber(localDateOf(moment));
}

export function fireTimeOn(day: number): number {
  return atLocalHour(fromDayNumber(day), REMINDER_HOUR).getTime();
}

/** The first day on which a reminder can still be set: today until 09:00, then tomorrow. */
export function nextMorningAt(now: number): number {
  const today = dayOf(now);
  return now < fireTimeOn(today) ? today : today + 1;
}

/** Every morning that the card asks for, past ones too, earliest first. */
export function remindersOf({ status, expiresOn, reminderOffsets, snoozedUntil }: Timing): Reminder[] {
  if (status !== 'active' || expiresOn === null) return [];
  const expiry = toDayNumber(expiresOn);
  const reminders: Reminder[] = reminderOffsets.map((offset) => ({ day: expiry - offset, offset }));
  if (snoozedUntil !== null && snoozedUntil <= expiresOn) {
    const day = toDayNumber(snoozedUntil);
    if (reminders.every((chosen) => chosen.day !== day)) reminders.push({ day, offset: 'snooze' });
  }
  return reminders.sort((a, b) => a.day - b.day);
}

export function remindersFrom(card: Timing, firstDay: number): Reminder[] {
  return remindersOf(card).filter(({ day }) => day >= firstDay);
}

/** Nearest expiry first. The balance plays no part, so that a spend reorders nothing. */
export function bySoonestExpiry(a: RemindedCard, b: RemindedCard): number {
  if (a.expiresOn !== b.expiresOn) return (a.expiresOn ?? '') < (b.expiresOn ?? '') ? -1 : 1;
  if (a.retailer !== b.retailer) return a.retailer < b.retailer ? -1 : 1;
  return a.id < b.id ? -1 : 1;
}
