import { placesLeft, type Plan } from '@/lib/billing/plan';
import { usePlanStore } from '@/stores/planStore';
import { useWalletStore } from '@/stores/walletStore';

export function usePlan(): { plan: Plan; cardCount: number; places: number } {
  const plan = usePlanStore((state) => state.plan);
  const cardCount = useWalletStore((state) => state.cards.length);
  return { plan, cardCount, places: placesLeft(plan, cardCount) };
}
