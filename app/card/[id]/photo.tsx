import type { ReactNode } from 'react';
import { MissingCard } from '@/components/card/MissingCard';
import { FullScreenPhoto } from '@/components/photo/FullScreenPhoto';
import { useRouteCard } from '@/hooks/useRouteCard';

export default function PhotoScreen(): ReactNode {
  const card = useRouteCard();
  return card ? <FullScreenPhoto key={card.id} card={card} /> : <MissingCard />;
}
