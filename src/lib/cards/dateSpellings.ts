import { folded } from '../words';
import { addDays, calendarDate, lastDayOfMonth, type CalendarDate } from './calendarDate';
import type { DateOrder } from './region';

/** The day that a text names under each order in which it names one. */
type DateReadings = Partial<Record<DateOrder, CalendarDate | null>>;

const MONTHS = [
  'january januar janner janvier enero',
  'february februar fevrier febrero',
  'march marz maerz mrz mars marzo',
  'april avril abril',
  'may mai mayo',
  'june juni juin junio',
  'july juli juillet julio',
  'august aout agosto',
  'september septembre septiembre setiembre',
  'october oktober octobre octubre',
  'november novembre noviembre',
  'december dezember decembre diciembre',
].map((names) => names.split(' '));

const WEEKDAYS = (
  'monday tuesday wednesday thursday friday saturday sunday montag dienstag mittwoch donnerstag freitag samstag sonntag ' +
  'lundi mardi mercredi jeudi vendredi samedi dimanche lunes martes miercoles jueves viernes sabado domingo'
).split(' ');
const FILLER =
  /^(st|nd|rd|th|er|of|the|de|del|le|el|den|am|end|ende|fin|exp|expires|valid|until|thru|by|gultig|bis|zum|jusqu|au|hasta)$/;
const TIME_OF_DAY =
  /(t|,? (at |um |a )?)\d\d?(:| ?h ?)\d\d(:\d\d([.,]\d+)?)? ?([ap]\.? ?m\.?|uhr|h)? ?(z|utc|gmt)? ?([+-]\d\d(:?\d\d)?)?$/;
const LONGEST_DATE = 60;

// Spreadsheets count days from here. Only this century's counts are taken for dates.
const SERIAL = { dayZero: '1899-12-30', first: 36_526, last: 73_050 };

const yearOf = (digits: string): number => (digits.length === 2 ? 2000 + Number(digits) : Number(digits));
const inAnyOrder = (date: CalendarDate | null): DateReadings => ({ dmy: date, mdy: date, ymd: date });

function day(year: string, month: string | number, dayOfMonth: string): CalendarDate | null {
  return calendarDate(yearOf(year), Number(month), Number(dayOfMonth));
}

function monthEnd(year: string, month: string | number): CalendarDate | null {
  // "12/05" is far more likely a day without its year than a card from 2005.
  if (Number(year) < 20 || !day(year, month, '1')) return null;
  return lastDayOfMonth(yearOf(year), Number(month));
}

function monthNamed(word: string): number | null {
  const fitting = MONTHS.flatMap((names, i) => (names.some((name) => name.startsWith(word)) ? i + 1 : []));
  return word.length >= 3 && fitting.length === 1 ? (fitting[0] ?? null) : null;
}

function withMonthName(text: string, month: number, [a, b, ...more]: string[]): CalendarDate | null {
  if (!a || more.length > 0) return null;
  if (b) return a.length === 4 ? day(a, month, b) : day(b, month, a);
  // Spreadsheets write a month as "Mar-28". "Mar 28" and "28-Mar" are days without a year.
  return a.length === 4 || /[a-z]\.? ?[-/'’]\d\d$/.test(text) ? monthEnd(a, month) : null;
}

function unseparated(digits: string): DateReadings {
  if (digits.length === 8) {
    const compactIso = day(digits.slice(0, 4), digits.slice(4, 6), digits.slice(6));
    return compactIso
      ? inAnyOrder(compactIso)
      : inFigures([digits.slice(0, 2), digits.slice(2, 4), digits.slice(4)]);
  }
  const count = Number(digits);
  return digits.length === 5 && count >= SERIAL.first && count <= SERIAL.last
    ? inAnyOrder(addDays(SERIAL.dayZero, count))
    : {};
}

function inFigures([a, b, c, ...more]: string[]): DateReadings {
  if (!a || more.length > 0) return {};
  if (!b) return unseparated(a);
  if (!c) return inAnyOrder(a.length === 4 ? monthEnd(a, b) : monthEnd(b, a));
  if (a.length === 4) return inAnyOrder(day(a, b, c));
  return { dmy: day(c, b, a), mdy: day(c, a, b), ymd: day(a, b, c) };
}

export function readingsOf(cell: string): DateReadings {
  if (cell.length > LONGEST_DATE) return {};
  const text = folded(cell)
    .replace(TIME_OF_DAY, '')
    .replace(/^(\d{5})[.,]\d+$/, '$1');
  if (/[^a-z\d\s.,:/'’º°年月日–-]|^-|\d:\d/.test(text)) return {};
  const numbers = text.match(/\d+/g) ?? [];
  const words = (text.match(/[a-z]+/g) ?? []).filter((word) => !FILLER.test(word));
  // A weekday comes first, and in French and Spanish "mar." is also Tuesday.
  const month = monthNamed(words.at(-1) ?? '');
  const hasMonthName = month !== null && numbers.length < 3;
  const others = hasMonthName ? words.slice(0, -1) : words;
  if (!others.every((word) => word.length > 1 && WEEKDAYS.some((name) => name.startsWith(word)))) return {};
  return hasMonthName ? inAnyOrder(withMonthName(text, month, numbers)) : inFigures(numbers);
}

export function isDate(cell: string): boolean {
  // An amount such as 12.50 can be read as a month and a year.
  return !/^\d+[.,]\d\d?$/.test(cell) && Object.values(readingsOf(cell)).some(Boolean);
}
