import { useLocalSearchParams } from 'expo-router';
import type { Card } from '@/lib/cards/card';
import { useWalletStore } from '@/stores/walletStore';

/** The card that the route names, unless it has been deleted. */
export function useRouteCard(): Card | undefined {
  const { id } = useLocalSearchParams<{ id: string }>();
  return useWalletStore((state) => state.cardsById.get(id));
}
