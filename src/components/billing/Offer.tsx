import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { GradientFill } from '@/components/ui/GradientFill';
import { Icon } from '@/components/ui/Icon';
import { RowPanel } from '@/components/ui/Panel';
import { Row } from '@/components/ui/Row';
import { Text } from '@/components/ui/Text';
import { brandGradient, radius, space } from '@/constants/theme';
import { usePlan } from '@/hooks/usePlan';
import type { Product } from '@/lib/billing/billing';
import { FREE_CARD_LIMIT } from '@/lib/billing/plan';

export function priceText({ price, period }: Product): string {
  return period ? `${price} a ${period}` : `${price} once`;
}

export function Offer({ product }: { product: Product | undefined }): ReactNode {
  const { plan, cardCount, places } = usePlan();
  const standing =
    places > 0
      ? `You are using ${cardCount} of the ${FREE_CARD_LIMIT} free places.`
      : `The free plan holds ${FREE_CARD_LIMIT} cards, and you have ${cardCount}.`;
  return (
    <>
      <GradientFill gradient={brandGradient} style={styles.hero}>
        <Icon name="infinite" size={44} color="onFill" />
        <Text role="heading" aria-level={2} variant="sheetTitle" color="onFill" centered>
          Spendby Unlimited
        </Text>
        <Text color="onFillSoft" centered>
          {plan === 'lapsed' && 'Your plan has ended, and your cards all still work. '}
          {standing}
        </Text>
        {product && (
          <Text variant="amount" color="onFill" centered style={styles.price}>
            {priceText(product)}
          </Text>
        )}
      </GradientFill>
      <RowPanel>
        <Row
          icon="albums-outline"
          title="As many cards as you like"
          subtitle="Everything else is already free"
        />
        <Row
          icon="people-outline"
          title="For the whole family"
          subtitle="One purchase covers every phone on this account"
        />
        {product?.period && (
          <Row
            icon="refresh-outline"
            title={`Renews every ${product.period}`}
            subtitle="Cancel in the store at any time, and keep every card you have"
          />
        )}
      </RowPanel>
    </>
  );
}

const styles = StyleSheet.create({
  hero: {
    alignItems: 'center',
    gap: space.xs,
    padding: space.lg,
    paddingBottom: 22,
    borderRadius: radius.panel,
  },
  price: { marginTop: space.base },
});
