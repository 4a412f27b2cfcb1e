import { router, useLocalSearchParams } from 'expo-router';
import { useEffect, type ReactNode } from 'react';
import { Offer, priceText } from '@/components/billing/Offer';
import { SpareCards } from '@/components/billing/SpareCards';
import { Banner } from '@/components/ui/Banner';
import { Button } from '@/components/ui/Button';
import { Header } from '@/components/ui/Header';
import { Screen } from '@/components/ui/Screen';
import { goBack, WAYS_TO_ADD, type WayToAdd } from '@/hooks/navigation';
import { useLoaded } from '@/hooks/useLoaded';
import { usePlan } from '@/hooks/usePlan';
import { usePurchase } from '@/hooks/usePurchase';
import { loadProduct } from '@/stores/planStore';

/** With `then`, the user came for one more place: freeing one leads on just as buying does. */
export default function UpgradeScreen(): ReactNode {
  const { then } = useLocalSearchParams<{ then?: WayToAdd | 'form' }>();
  const { plan, places } = usePlan();
  const product = useLoaded(loadProduct);
  const { buy, restore, notice } = usePurchase();

  const settled = then ? places > 0 : plan === 'unlimited';
  useEffect(() => {
    if (!settled) return;
    const next = then && then !== 'form' && WAYS_TO_ADD[then];
    if (next) router.replace(next);
    else goBack();
  }, [settled, then]);

  const footer = (
    <>
      {notice && <Banner {...notice} />}
      <Button
        icon="infinite"
        label={product.value ? `Buy for ${priceText(product.value)}` : 'Buy'}
        disabled={!product.value}
        busy={buy.busy || (!product.value && !product.error)}
        onPress={buy.run}
      />
      <Button variant="link" label="Restore purchases" busy={restore.busy} onPress={restore.run} />
    </>
  );
  return (
    <Screen header={<Header title="Upgrade" />} footer={footer}>
      {product.error && (
        <Banner
          tone="warning"
          message={product.error}
          action={{ label: 'Try again', onPress: product.reload }}
        />
      )}
      <Offer product={product.value} />
      {places === 0 && <SpareCards />}
    </Screen>
  );
}
