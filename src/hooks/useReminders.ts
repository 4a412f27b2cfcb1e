import type { CalendarDate } from '@/lib/cards/calendarDate';
import type { Card } from '@/lib/cards/card';

export function useNextReminderDate(_card: Card): CalendarDate | null {
  return null;
}

export function useScheduledCount(): number {
  return 0;
}
