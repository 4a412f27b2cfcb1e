import type { CalendarDate } from './calendarDate';
import type { Card } from './card';
import { expiresSoon, hasExpired } from './expiry';

// Money that can still be saved comes first.
const REASONS = ['expiring', 'no-balance', 'expired', 'empty'] as const;

export type AttentionReason = (typeof REASONS)[number];

export function attentionReasonOf(card: Card, today: CalendarDate): AttentionReason | null {
  if (card.archived) return null;
  if (card.balanceMinor === 0) return 'empty';
  if (hasExpired(card.expiresOn, today)) return 'expired';
  if (expiresSoon(card.expiresOn, today)) return 'expiring';
  return card.balanceMinor === null ? 'no-balance' : null;
}

/** Takes cards in the order of the stack, and keeps that order within each reason. */
export function needingAttention(stack: readonly Card[], today: CalendarDate): Card[] {
  const reasons = stack.map((card) => attentionReasonOf(card, today));
  return REASONS.flatMap((reason) => stack.filter((_, i) => reasons[i] === reason));
}
