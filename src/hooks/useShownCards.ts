import { useIsFocused } from 'expo-router';
import { useState } from 'react';
import type { Card } from '@/lib/cards/card';
import { useWalletStore } from '@/stores/walletStore';

/** The wallet's cards for a screen that lists them. While another screen covers it, changes cost it nothing. */
export function useShownCards(): readonly Card[] {
  const focused = useIsFocused();
  const live = useWalletStore((state) => (focused ? state.cards : null));
  const [shown, setShown] = useState(useWalletStore.getState().cards);
  if (live && live !== shown) setShown(live);
  return live ?? shown;
}
