import type { Card } from './card';
import { currencyOf } from './currencies';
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

/** Three round amounts below the balance, such as 5, 10 and 20 from 30, in any currency's scale. */
export function quickAmounts(balanceMinor: number, currency: string): number[] {
  const amounts: number[] = [];
  for (let unit = 10 ** currencyOf(currency).digits; unit < balanceMinor; unit *= 10)
    amounts.push(unit, unit * 2, unit * 5);
  return amounts.filter((amount) => amount < balanceMinor).slice(-3);
}
