import { v5 } from 'uuid';
import type { Card, CardDetails } from '../cards/card';
import { plainName } from '../cards/names';
import { bareNumber, numberOf } from '../cards/numbers';
import { PREFERENCES_ID, type Preferences } from '../wallet/preferences';
import type { NewCard, Wallet } from '../wallet/wallet';
import type { CardPast, FoundCard } from './reading';

type Holder = Pick<Wallet, 'snapshot' | 'vault'>;

const RETURNED_CARDS = '5c1f0d0e-7b52-4c6e-9a43-2f8d6b1e90a7';

/** Equal for two writings of one card. Short numbers repeat between retailers; long ones do not. */
export function identityOf(card: CardDetails): string {
  const number = bareNumber(numberOf(card));
  return /\d{14}/.test(number) ? number : `${number} ${plainName(card.retailer)}`;
}

/**
 * The ids under which a backup's card can join the wallet, or stands in it already. A deletion is final, so a deleted
 * card returns under ids derived from its old ones: the same on every phone and at every import.
 */
function placed(past: CardPast, wallet: Holder): CardPast {
  const { vault, snapshot } = wallet;
  if (snapshot.cardsById.get(past.id)?.createdAt === past.createdAt) return past;
  // An import that was cut short leaves entries that wait for this very card.
  const isTaken = ({ id }: { id: string }): boolean => {
    const record = vault.get(id);
    return record !== undefined && (record.deleted || record.parent !== past.id);
  };
  if (!isTaken(past) && !past.history.some(isTaken)) return past;
  const id = v5(past.id, RETURNED_CARDS);
  return placed(
    { ...past, id, history: past.history.map((entry) => ({ ...entry, id: v5(entry.id, id) })) },
    wallet,
  );
}

type Sorted = {
  /** Each card that the wallet lacks, as it would be added. */
  fresh: Map<FoundCard, NewCard>;
  held: FoundCard[];
};

/** Parts a file's cards into new ones and those that the wallet holds. Each card of the wallet stands for only one. */
export function sortAgainst(wallet: Holder, found: readonly FoundCard[]): Sorted {
  const fresh = new Map<FoundCard, NewCard>();
  const unmatched = new Map(wallet.snapshot.cardsById);
  for (const card of found) {
    const { past, position, status, ...details } = card;
    const place = past && placed(past, wallet);
    if (!place || !unmatched.delete(place.id)) fresh.set(card, { ...details, ...place });
  }

  const byIdentity = new Map<string, Set<Card>>();
  for (const card of unmatched.values()) {
    const identity = identityOf(card);
    byIdentity.set(identity, (byIdentity.get(identity) ?? new Set<Card>()).add(card));
  }
  for (const card of [...fresh.keys()]) {
    const alike = byIdentity.get(identityOf(card));
    if (!alike) continue;
    const twin =
      [...alike].find(({ pin }) => pin === card.pin) ?? [...alike].find(({ pin }) => !pin || !card.pin);
    if (twin && alike.delete(twin)) fresh.delete(card);
  }
  return { fresh, held: found.filter((card) => !fresh.has(card)) };
}

export type PreferencesOffer = {
  changes: Partial<Preferences>;
  /** The account has made a choice of its own about one of them. */
  overrules: boolean;
};

/** How a backup's preferences differ from the account's, if they do. */
export function preferencesOffer(
  { vault, snapshot }: Holder,
  backedUp: Preferences,
): PreferencesOffer | null {
  const differing = Object.entries(backedUp).filter(
    ([name, value]) => String(value) !== String(snapshot.preferences[name as keyof Preferences]),
  );
  if (differing.length === 0) return null;
  // A value that the app chose has version 0.
  const versionOf = (name: string): number => vault.get(PREFERENCES_ID)?.fields[name]?.[1] ?? 0;
  return {
    changes: Object.fromEntries(differing),
    overrules: differing.some(([name]) => versionOf(name) > 0),
  };
}
