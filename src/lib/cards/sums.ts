import type { Card } from './card';

export type Sum = { currency: string; minor: number };

/** Money in the primary currency, and each other currency on its own: nothing is ever converted. */
export type Sums = { primaryMinor: number; others: Sum[] };

export function sumBalances(
  cards: readonly Pick<Card, 'balanceMinor' | 'currency'>[],
  primaryCurrency: string,
): Sums {
  const byCurrency = new Map<string, number>();
  for (const { balanceMinor, currency } of cards) {
    if (balanceMinor) byCurrency.set(currency, (byCurrency.get(currency) ?? 0) + balanceMinor);
  }
  const others = [...byCurrency]
    .filter(([currency]) => currency !== primaryCurrency)
    .map(([currency, minor]) => ({ currency, minor }))
    .sort((a, b) => (a.currency < b.currency ? -1 : 1));
  return { primaryMinor: byCurrency.get(primaryCurrency) ?? 0, others };
}
