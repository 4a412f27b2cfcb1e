import type { ReactNode } from 'react';
import { CardForm } from '@/components/form/CardForm';
import { MissingCard } from '@/components/card/MissingCard';
import { useRouteCard } from '@/hooks/useRouteCard';

export default function EditCardScreen(): ReactNode {
  const card = useRouteCard();
  return card ? <CardForm key={card.id} card={card} /> : <MissingCard />;
}
