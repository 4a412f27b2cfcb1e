import type { ReactNode } from 'react';
import { CardDetail } from '@/components/card/CardDetail';
import { MissingCard } from '@/components/card/MissingCard';
import { useRouteCard } from '@/hooks/useRouteCard';

export default function CardScreen(): ReactNode {
  const card = useRouteCard();
  return card ? <CardDetail key={card.id} card={card} /> : <MissingCard />;
}
