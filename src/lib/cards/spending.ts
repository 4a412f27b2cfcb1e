import type { Card } from './card';
import { formatMoney } from './money';

/** Why this amount cannot be spent from the card, or null when it can. */
export function spendRefusal(
  card: Pick<Card, 'balanceMinor' | 'currency'>,
  amountMinor: number,
): string | null {
  if (card.balanceMinor === null) return 'Set a balance before recording a spend.';
  if (amountMinor <= 0) return 'Enter an amount greater than 0.';
  return amountMinor > card.balanceMinor
    ? `That is more than the ${formatMoney(card.balanceMinor, card.currency)} on this card.`
    : null;
}
