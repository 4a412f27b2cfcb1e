import { useMemo, useState } from 'react';
import { hasExpired } from '@/lib/cards/expiry';
import { preferencesOffer, sortAgainst, type PreferencesOffer } from '@/lib/transfer/preview';
import type { FoundCard, Reading } from '@/lib/transfer/reading';
import { useWalletStore } from '@/stores/walletStore';
import { useToday } from './useDates';
import { usePlan } from './usePlan';

export type ImportChoice = {
  fresh: FoundCard[];
  held: FoundCard[];
  chosen: ReadonlySet<FoundCard>;
  /** The plan has no place for another. */
  full: boolean;
  choose: (cards: FoundCard[]) => void;
  preferences: (PreferencesOffer & { wanted: boolean }) | null;
  wantPreferences: (wanted: boolean) => void;
};

/** What of a file is to be imported. Until the user chooses, as many new cards as fit the plan, spendable ones first. */
export function useImportChoice(reading: Reading): ImportChoice {
  const vault = useWalletStore((state) => state.wallet?.vault);
  const snapshot = useWalletStore((state) => state.wallet?.snapshot);
  const { places } = usePlan();
  const today = useToday();
  const [picked, setPicked] = useState<{ places: number; positions: Set<number> }>();
  const [wanted, wantPreferences] = useState<boolean>();

  const sorted = useMemo(
    () => vault && snapshot && sortAgainst({ vault, snapshot }, reading.cards),
    [vault, snapshot, reading],
  );
  const fresh = [...(sorted?.fresh.keys() ?? [])];
  // Whoever upgrades from here does so to have all of the cards.
  const stands = picked && (places < Infinity || picked.places === Infinity);
  const spendable = (card: FoundCard): number =>
    Number(card.status === 'active' && !hasExpired(card.expiresOn, today));
  const wantedCards = stands
    ? fresh.filter(({ position }) => picked.positions.has(position))
    : [...fresh].sort((a, b) => spendable(b) - spendable(a) || a.position - b.position);
  const chosen = new Set(wantedCards.slice(0, places));
  const offer =
    vault && snapshot && reading.preferences && preferencesOffer({ vault, snapshot }, reading.preferences);

  return {
    fresh,
    held: sorted?.held ?? [],
    chosen,
    full: chosen.size >= places,
    choose: (cards) => setPicked({ places, positions: new Set(cards.map(({ position }) => position)) }),
    preferences: offer ? { ...offer, wanted: wanted ?? !offer.overrules } : null,
    wantPreferences,
  };
}
