export const ENTRY_KINDS = ['initial', 'spend', 'set'] as const;

export type BalanceEntry = {
  id: string;
  kind: (typeof ENTRY_KINDS)[number];
  /** What was spent, or the new balance. */
  amountMinor: number;
  currency: string;
  at: number;
  note: string | null;
  /** The balance that a Set replaced, as its phone saw it. */
  replacedMinor: number | null;
};

export type HistoryRow = BalanceEntry & { balanceAfterMinor: number };

export type Ledger = {
  /** Null when no balance is on record, which is not the same as 0. */
  balanceMinor: number | null;
  /** Oldest first. */
  history: HistoryRow[];
  /** Entries from different phones contradict each other, so only the retailer knows the balance. */
  needsBalanceCheck: boolean;
};

/** Folds a card's entries, in whatever order they arrived, into the same balance on every phone. */
export function foldLedger(
  entries: readonly BalanceEntry[],
  cardCurrency: string,
): Ledger & { currency: string } {
  let balanceMinor: number | null = null;
  let currency = cardCurrency;
  let doubtful = false;

  const history: HistoryRow[] = [];
  for (const entry of [...entries].sort((a, b) => a.at - b.at || (a.id < b.id ? -1 : 1))) {
    if (entry.kind !== 'spend') {
      doubtful = entry.replacedMinor !== balanceMinor;
      balanceMinor = entry.amountMinor;
      currency = entry.currency;
    } else if (balanceMinor === null || entry.currency !== currency) {
      doubtful = true;
    } else {
      doubtful ||= entry.amountMinor > balanceMinor;
      balanceMinor = Math.max(0, balanceMinor - entry.amountMinor);
    }
    history.push({ ...entry, balanceAfterMinor: balanceMinor ?? 0 });
  }
  // A balance stays in the currency it was written in, even if another phone relabelled the card meanwhile.
  return { balanceMinor, currency, history, needsBalanceCheck: doubtful || currency !== cardCurrency };
}

/** Later than every entry seen for the card, so that a slow clock cannot reorder its history. */
export function nextEntryTime(history: readonly BalanceEntry[], now: number): number {
  return Math.max(now, (history.at(-1)?.at ?? 0) + 1);
}
