import type { ReactNode } from 'react';
import type { Card } from '@/lib/cards/card';

export function CardPhoto(_: { card: Card }): ReactNode {
  return null;
}
