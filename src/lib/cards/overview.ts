import { needingAttention } from './attention';
import type { CalendarDate } from './calendarDate';
import type { Card } from './card';
import { expiresSoon, hasExpired } from './expiry';
import { inStackOrder } from './order';
import { sumBalances, type Sums } from './sums';

export type WalletFilter = 'active' | 'archived';

export type Overview = {
  stack: Card[];
  attention: Card[];
  total: Sums;
  expiring: Sums;
  expiredMinor: number;
};

/** What the wallet shows under one filter. Expired cards keep their status, and so count in the total. */
export function overviewOf(
  cards: readonly Card[],
  filter: WalletFilter,
  today: CalendarDate,
  primaryCurrency: string,
): Overview {
  const stack = inStackOrder(
    cards.filter((card) => card.archived === (filter === 'archived')),
    today,
  );
  const attention = needingAttention(stack, today);
  return {
    stack,
    attention,
    total: sumBalances(stack, primaryCurrency),
    expiring: sumBalances(
      attention.filter((card) => expiresSoon(card.expiresOn, today)),
      primaryCurrency,
    ),
    expiredMinor: sumBalances(
      stack.filter((card) => hasExpired(card.expiresOn, today)),
      primaryCurrency,
    ).primaryMinor,
  };
}
