import type { CalendarDate } from './calendarDate';
import { readingsOf } from './dateSpellings';
import type { DateOrder } from './region';

export type TypedExpiry = { date: CalendarDate; error?: undefined } | { date?: undefined; error: string };

export const DATE_PATTERNS: Record<DateOrder, string> = { dmy: 'DD/MM/YY', mdy: 'MM/DD/YY', ymd: 'YY/MM/DD' };

/** Reads an expiry as cards print it. A month and year mean that month's last day. */
export function parseExpiry(text: string, order: DateOrder): TypedExpiry {
  // "1227" is typed out of habit from bank cards.
  const readings = readingsOf(text.trim().replace(/^(\d\d)(\d\d)$/, '$1/$2'));
  // A card from abroad can print the other order, which shows when the region's order names no real day.
  const date = readings[order] ?? readings.dmy ?? readings.mdy;
  if (date) return { date };
  if (/^\s*\d+\W+\d+\W+\d+\s*$/.test(text)) return { error: 'That date does not exist.' };
  return { error: `Enter the whole date as ${DATE_PATTERNS[order]}, or a month and year as MM/YY.` };
}
