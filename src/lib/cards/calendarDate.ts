import { addMonths as addLocalMonths } from 'date-fns/addMonths';

/** A day with no time or zone, as `YYYY-MM-DD`. Two of them compare correctly as text. */
export type CalendarDate = string;

export const DAY_MS = 86_400_000;

/** Days since 1970-01-01. Counted in UTC, where every day is equally long. */
export function toDayNumber(date: CalendarDate): number {
  return Date.parse(date) / DAY_MS;
}

export function fromDayNumber(day: number): CalendarDate {
  return new Date(day * DAY_MS).toISOString().slice(0, 10);
}

export function partsOf(date: CalendarDate): { year: number; month: number; day: number } {
  return { year: Number(date.slice(0, 4)), month: Number(date.slice(5, 7)), day: Number(date.slice(8, 10)) };
}

/** Whether the text names a day that exists, in the years 1900 to 2999. */
export function isCalendarDate(text: string): boolean {
  const day = toDayNumber(text);
  return /^(19|2\d)\d\d-\d\d-\d\d$/.test(text) && Number.isInteger(day) && fromDayNumber(day) === text;
}

/** The date with these parts (January is 1), or null when there is no such day. */
export function calendarDate(year: number, month: number, day: number): CalendarDate | null {
  const text = [year, month, day].map((part) => String(part).padStart(2, '0')).join('-');
  return isCalendarDate(text) ? text : null;
}

export function lastDayOfMonth(year: number, month: number): CalendarDate {
  return fromDayNumber(Date.UTC(year, month, 0) / DAY_MS);
}

/** The day on which a moment falls in the device's zone. */
export function localDateOf(moment: Date | number): CalendarDate {
  const local = new Date(moment);
  return fromDayNumber(Date.UTC(local.getFullYear(), local.getMonth(), local.getDate()) / DAY_MS);
}

/** The moment at which the device's clock shows this hour on this day. */
export function atLocalHour(date: CalendarDate, hour: number): Date {
  const { year, month, day } = partsOf(date);
  return new Date(year, month - 1, day, hour);
}

export function addDays(date: CalendarDate, days: number): CalendarDate {
  return fromDayNumber(toDayNumber(date) + days);
}

/** Keeps the day of the month where the new month has it, and otherwise takes that month's last. */
export function addMonths(date: CalendarDate, months: number): CalendarDate {
  return localDateOf(addLocalMonths(atLocalHour(date, 12), months));
}

export function daysBetween(from: CalendarDate, to: CalendarDate): number {
  return toDayNumber(to) - toDayNumber(from);
}
