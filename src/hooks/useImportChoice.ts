import { useMemo, useState } from 'react';
import { preferencesOffer, sortAgainst, type PreferencesOffer } from '@/lib/transfer/preview';
import type { FoundCard, Reading } from '@/lib/transfer/reading';
import { useWalletStore } from '@/stores/walletStore';
import { usePlan } from './usePlan';

export type ImportChoice = {
  fresh: FoundCard[];
  held: FoundCard[];
  chosen: ReadonlySet<FoundCard>;
  /** The plan has no place for another. */
  full: boolean;
  choose: (cards: Iterable<FoundCard>) => void;
  preferences: (PreferencesOffer & { wanted: boolean }) | null;
  wantPreferences: (wanted: boolean) => void;
};

/** What of a file is to be imported. Until the user chooses, that is every new card for which the plan has a place. */
export function useImportChoice(reading: Reading): ImportChoice {
  const vault = useWalletStore((state) => state.wallet?.vault);
  const snapshot = useWalletStore((state) => state.wallet?.snapshot);
  const { places } = usePlan();
  const [picked, setPicked] = useState<{ reading: Reading; places: number; cards: Set<FoundCard> }>();
  const [wanted, wantPreferences] = useState<boolean>();

  const sorted = useMemo(
    () => vault && snapshot && sortAgainst({ vault, snapshot }, reading.cards),
    [vault, snapshot, reading],
  );
  const fresh = [...(sorted?.fresh.keys() ?? [])];
  // Whoever upgrades from here does so to have all of the cards.
  const stands = picked?.reading === reading && (places < Infinity || picked.places === Infinity);
  const chosen = new Set((stands ? fresh.filter((card) => picked.cards.has(card)) : fresh).slice(0, places));
  const offer =
    vault && snapshot && reading.preferences && preferencesOffer({ vault, snapshot }, reading.preferences);

  return {
    fresh,
    held: sorted?.held ?? [],
    chosen,
    full: chosen.size >= places,
    choose: (cards) => setPicked({ reading, places, cards: new Set(cards) }),
    preferences: offer ? { ...offer, wanted: wanted ?? !offer.overrules } : null,
    wantPreferences,
  };
}
