import type { CalendarDate } from './calendarDate';
import type { Card } from './card';

function compare(a: string, b: string): number {
  if (a === b) return 0;
  return a < b ? -1 : 1;
}

/** Nearest coming expiry first, then cards with no expiry, then expired ones, the most recent first. */
export function inStackOrder(cards: readonly Card[], today: CalendarDate): Card[] {
  const groupOf = ({ expiresOn }: Card): number => (expiresOn === null ? 1 : expiresOn < today ? 2 : 0);
  return [...cards].sort(
    (a, b) =>
      groupOf(a) - groupOf(b) ||
      compare(a.expiresOn ?? '', b.expiresOn ?? '') * (groupOf(a) === 2 ? -1 : 1) ||
      compare(a.retailer.toLowerCase(), b.retailer.toLowerCase()) ||
      compare(a.id, b.id),
  );
}
