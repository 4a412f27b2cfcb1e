import type { CalendarDate } from '../cards/calendarDate';
import type { Card } from '../cards/card';
import { hasExpired } from '../cards/expiry';

/** Whether Upgrade suggests deleting `card`. A zero balance qualifies only if its ledger has no conflict. */
export function isDeletionCandidate(card: Card, today: CalendarDate): boolean {
  if (card.status === 'archived' || hasExpired(card.expiresOn, today)) return true;
  return card.status === 'empty' && !card.needsBalanceCheck;
}
