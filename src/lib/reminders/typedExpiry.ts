import { calendarDate, lastDayOfMonth, type CalendarDate } from '../cards/calendarDate';
import type { DateOrder } from '../cards/region';

export type TypedExpiry = { date: CalendarDate; error?: undefined } | { date?: undefined; error: string };

export const MONTHS = [
  'January',
  'February',
  'March',
  'April',
  'May',
  'June',
  'July',
  'August',
  'September',
  'October',
  'November',
  'December',
];

export const DATE_PATTERNS: Record<DateOrder, string> = { dmy: 'DD/MM/YY', mdy: 'MM/DD/YY', ymd: 'YY/MM/DD' };

const WEEKDAY_OR_ORDINAL = /^(mon|tue|wed|thu|fri|sat|sun)|^(st|nd|rd|th|of)$/;

/** Cards shorten only the years of this century. */
function fullYear(digits = ''): number {
  return Number(digits.length === 2 ? `20${digits}` : digits);
}

function dayIn(year?: string, month?: string | number, day?: string): CalendarDate | null {
  return calendarDate(fullYear(year), Number(month), Number(day));
}

function endOf(year?: string, month?: string | number): CalendarDate | null {
  return dayIn(year, month, '1') && lastDayOfMonth(fullYear(year), Number(month));
}

/** Undefined when the parts have no known shape, null when they name no real day. */
function fromNumbers(numbers: string[], order: DateOrder): CalendarDate | null | undefined {
  const [a = '', b, c = ''] = numbers;
  if (numbers.length === 1) return (a.length === 4 && endOf(a.slice(2), a.slice(0, 2))) || undefined;
  if (numbers.length === 2) return (a.length === 4 ? endOf(a, b) : endOf(b, a)) ?? undefined;
  if (numbers.length !== 3) return undefined;
  if (a.length === 4 || (order === 'ymd' && c.length < 4)) return dayIn(a, b, c);
  // A card from abroad can print the other order, which shows when the region's order names no real day.
  const [dayFirst, monthFirst] = [dayIn(c, b, a), dayIn(c, a, b)];
  return order === 'mdy' ? (monthFirst ?? dayFirst) : (dayFirst ?? monthFirst);
}

function fromMonthName(month: number, numbers: string[]): CalendarDate | null | undefined {
  const [a = '', b] = numbers;
  if (numbers.length === 2) return a.length === 4 ? dayIn(a, month, b) : dayIn(b, month, a);
  // "Jan 27" could be a day or a year.
  return numbers.length === 1 && a.length === 4 ? endOf(a, month) : undefined;
}

/** Reads an expiry as cards print it. A month and year mean that month's last day. */
export function parseExpiry(text: string, order: DateOrder): TypedExpiry {
  const numbers = text.match(/\d+/g) ?? [];
  const words = (text.toLowerCase().match(/[a-z]+/g) ?? []).filter((word) => !WEEKDAY_OR_ORDINAL.test(word));
  const name = words.join(' ');
  const month = MONTHS.findIndex((each) => name.length >= 3 && each.toLowerCase().startsWith(name)) + 1;

  let date: CalendarDate | null | undefined;
  if (month > 0) date = fromMonthName(month, numbers);
  else if (name === '') date = fromNumbers(numbers, order);

  if (date) return { date };
  if (date === null) return { error: 'That date does not exist.' };
  return { error: `Enter the whole date as ${DATE_PATTERNS[order]}, or a month and year as MM/YY.` };
}
