import type { ReactNode } from 'react';
import { FullScreenBarcode } from '@/components/card/FullScreenBarcode';
import { MissingCard } from '@/components/card/MissingCard';
import { useRouteCard } from '@/hooks/useRouteCard';

export default function BarcodeScreen(): ReactNode {
  const card = useRouteCard();
  return card ? <FullScreenBarcode key={card.id} card={card} /> : <MissingCard />;
}
