import { format } from 'date-fns/format';
import { atLocalHour, toDayNumber, type CalendarDate } from '../cards/calendarDate';
import type { ReminderOffset } from '../cards/card';
import { formatAmount } from '../cards/money';
import { counted, listed, nounFor } from '../words';
import type { RemindedCard } from './mornings';

/** `discreet` leaves out retailers and amounts. */
export type Voice = { primaryCurrency: string; discreet: boolean };

export type NamedCard = Pick<RemindedCard, 'retailer' | 'balanceMinor' | 'currency' | 'expiresOn'>;

export const APP_TITLE = 'Spendby';

export const APPEALS = {
  title: 'Open Spendby to keep reminders coming',
  checkIn: 'Open Spendby for a moment, so that Android does not pause its reminders.',
  overflow: 'Open Spendby to set the reminders for your later cards.',
};

// A lock screen shows about four lines.
const MOST_LINES = 4;
const SAYS_CARD = /\b((master|e)?card|voucher|certificate)\W*$|gift[ -]?card/i;

/** "Cinema card", but never "Gift Card card". */
export function cardName({ retailer }: NamedCard, { discreet }: Voice): string {
  if (discreet) return 'A gift card';
  const name = retailer.replace(/\s+/g, ' ').trim();
  return SAYS_CARD.test(name) ? name : `${name} card`;
}

/** " — 18.50 left", or nothing. */
export function amountLeft({ balanceMinor, currency }: NamedCard, voice: Voice): string {
  if (voice.discreet || balanceMinor === null) return '';
  const unit = currency === voice.primaryCurrency ? '' : ` ${currency}`;
  return ` — ${formatAmount(balanceMinor, currency)}${unit} left`;
}

function whenText({ expiresOn }: NamedCard, day: number): string {
  const daysLeft = toDayNumber(expiresOn ?? '') - day;
  if (daysLeft === 0) return 'today';
  return daysLeft === 1 ? 'tomorrow' : `in ${daysLeft} days`;
}

/** What a notification says on this day about these cards, which come soonest first. */
export function noticeText(cards: readonly NamedCard[], day: number, voice: Voice): string {
  const [first] = cards;
  if (voice.discreet && first && cards.length > 1) {
    return `${cards.length} gift cards expire soon, the first ${whenText(first, day)}.`;
  }
  const named = cards.length > MOST_LINES ? cards.slice(0, MOST_LINES - 1) : cards;
  const lines = named.map(
    (card) => `${cardName(card, voice)} expires ${whenText(card, day)}${amountLeft(card, voice)}.`,
  );
  if (named.length < cards.length) lines.push(`and ${cards.length - named.length} more`);
  return lines.join('\n');
}

/** Android folds a notification to its title and one line, so the title tells when there is more. */
export function noticeTitle(cardCount: number): string {
  return cardCount > 1 ? `${counted(cardCount, 'card')} to spend` : APP_TITLE;
}

export function monthName(date: CalendarDate): string {
  return format(atLocalHour(date, 12), 'MMMM');
}

/** "30, 7 and 1 day", "14 days". */
export function offsetsText(offsets: readonly ReminderOffset[]): string {
  return `${listed(offsets)} ${nounFor(offsets.at(-1) ?? 0, 'day')}`;
}
