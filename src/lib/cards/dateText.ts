import { format } from 'date-fns/format';
import { atLocalHour, partsOf, type CalendarDate } from './calendarDate';
import type { DateOrder } from './region';

export type DateStyle = { weekday?: boolean; year?: boolean };

/** "14 Jan", "Thu 14 Jan" or "Jan 14, 2028". The year shows when asked for or when it is not this one. */
export function formatDate(
  date: CalendarDate,
  today: CalendarDate,
  order: DateOrder,
  style: DateStyle = {},
): string {
  const withYear = style.year || partsOf(date).year !== partsOf(today).year;
  const pattern = order === 'dmy' ? `d MMM${withYear ? ' yyyy' : ''}` : `MMM d${withYear ? ', yyyy' : ''}`;
  return format(atLocalHour(date, 12), style.weekday ? `EEE ${pattern}` : pattern);
}
