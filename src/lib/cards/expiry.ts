import { counted } from '../words';
import { daysBetween, type CalendarDate } from './calendarDate';

export const SOON_DAYS = 30;
const URGENT_DAYS = 7;

export type Urgency = 'later' | 'soon' | 'urgent' | 'expired';

/** A card is valid to the end of its expiry day, on which it has 0 days left. */
export function urgencyOf(expiresOn: CalendarDate, today: CalendarDate): Urgency {
  const daysLeft = daysBetween(today, expiresOn);
  if (daysLeft < 0) return 'expired';
  if (daysLeft <= URGENT_DAYS) return 'urgent';
  return daysLeft <= SOON_DAYS ? 'soon' : 'later';
}

export function hasExpired(expiresOn: CalendarDate | null, today: CalendarDate): boolean {
  return expiresOn !== null && expiresOn < today;
}

/** Still valid, but for at most 30 more days. */
export function expiresSoon(expiresOn: CalendarDate | null, today: CalendarDate): boolean {
  return expiresOn !== null && expiresOn >= today && daysBetween(today, expiresOn) <= SOON_DAYS;
}

export function timeLeftText(expiresOn: CalendarDate, today: CalendarDate): string {
  const daysLeft = daysBetween(today, expiresOn);
  if (daysLeft < 0) return 'Expired';
  return daysLeft === 0 ? 'Last day' : `${counted(daysLeft, 'day')} left`;
}
