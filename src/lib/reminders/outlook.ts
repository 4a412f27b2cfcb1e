import { addDays, addMonths, toDayNumber, type CalendarDate } from '../cards/calendarDate';
import type { Card } from '../cards/card';
import { currencyOf } from '../cards/currencies';
import { SOON_DAYS } from '../cards/expiry';
import { currencySymbol, formatMoney } from '../cards/money';
import { inStackOrder } from '../cards/order';
import { sumBalances, type Sums } from '../cards/sums';
import { gapOf, type Gap } from './gaps';
import { bySoonestExpiry, remindersFrom, type Reminder } from './mornings';

/** `soonMinor` is the part of the primary currency that expires in the next 30 days. */
export type MonthOutlook = Sums & { firstDay: CalendarDate; soonMinor: number };

export type Outlook = { soon: Sums; soonCount: number; months: MonthOutlook[] };

const MONTHS_SHOWN = 6;

/** The money that can still be saved: in the next 30 days, and month by month. */
export function outlookOf(cards: readonly Card[], today: CalendarDate, primaryCurrency: string): Outlook {
  const lastSoonDay = addDays(today, SOON_DAYS);
  const valid = cards.filter(({ status, expiresOn }) => status === 'active' && (expiresOn ?? '') >= today);
  const soon = valid.filter(({ expiresOn }) => (expiresOn ?? '') <= lastSoonDay);
  const months = Array.from({ length: MONTHS_SHOWN }, (_, index) => {
    const month = addMonths(today, index).slice(0, 8);
    const sumIn = (some: Card[]): Sums =>
      sumBalances(
        some.filter(({ expiresOn }) => expiresOn?.startsWith(month)),
        primaryCurrency,
      );
    return { ...sumIn(valid), firstDay: `${month}01`, soonMinor: sumIn(soon).primaryMinor };
  });
  return { soon: sumBalances(soon, primaryCurrency), soonCount: soon.length, months };
}

export type AgendaDay = { day: number; entries: { card: Card; offset: Reminder['offset'] }[] };

/** Every reminder by day. This morning's stay until midnight, for whoever comes to see what they were about. */
export function agendaOf(cards: readonly Card[], today: CalendarDate): AgendaDay[] {
  const firstDay = toDayNumber(today);
  const days = new Map<number, AgendaDay>();
  for (const card of [...cards].sort(bySoonestExpiry)) {
    for (const { day, offset } of remindersFrom(card, firstDay)) {
      if (!days.has(day)) days.set(day, { day, entries: [] });
      days.get(day)?.entries.push({ card, offset });
    }
  }
  return [...days.values()].sort((a, b) => a.day - b.day);
}

export type Unreminded = { card: Card; gap: Gap };

const GAPS_WITHOUT_RISK: readonly Gap[] = ['archived', 'empty', 'never-expires'];

/** The cards that may hold money and have no reminder to come, the most urgent first. */
export function unremindedAmong(
  cards: readonly Card[],
  today: CalendarDate,
  nextMorning: number,
): Unreminded[] {
  return inStackOrder(cards, today).flatMap((card) => {
    const gap = gapOf(card, today, nextMorning);
    return gap && !GAPS_WITHOUT_RISK.includes(gap) ? [{ card, gap }] : [];
  });
}

/** Each currency's amount on its own, the primary one first. */
export function amountsOf({ primaryMinor, others }: Sums, primaryCurrency: string): string[] {
  return [{ minor: primaryMinor, currency: primaryCurrency }, ...others]
    .filter(({ minor }) => minor > 0)
    .map(({ minor, currency }) => formatMoney(minor, currency));
}

const SHORT_LENGTH = 7;
const MAGNITUDES = ['', 'K', 'M', 'B', 'T', 'Q'];

/** "$150.00" where that fits over a bar, and otherwise "$1.2K". Hermes has no compact notation on iOS. */
export function shortMoney(minor: number, currency: string): string {
  const full = formatMoney(minor, currency);
  if (full.length <= SHORT_LENGTH) return full;
  const major = Number((minor / 10 ** currencyOf(currency).digits).toPrecision(3));
  const magnitude = Math.max(0, Math.floor(Math.log10(major) / 3));
  const scaled = major / 1000 ** magnitude;
  return `${currencySymbol(currency)}${Number(scaled.toFixed(scaled < 10 ? 1 : 0))}${MAGNITUDES[magnitude]}`;
}
