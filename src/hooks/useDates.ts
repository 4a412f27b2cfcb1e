import { region } from '@/device/region';
import type { CalendarDate } from '@/lib/cards/calendarDate';
import { formatDate, type DateStyle } from '@/lib/cards/dateText';
import { usePresenceStore } from '@/stores/presenceStore';

export type DateFormat = (date: CalendarDate, style?: DateStyle) => string;

/** Rolls over at midnight and on returning to the app. */
export function useToday(): CalendarDate {
  return usePresenceStore((state) => state.today);
}

export function useDateFormat(): DateFormat {
  const today = useToday();
  return (date, style) => formatDate(date, today, region.dateOrder, style);
}
