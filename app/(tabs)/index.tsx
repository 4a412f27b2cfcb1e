import type { ReactNode } from 'react';
import { WalletTab } from '@/components/wallet/WalletTab';
import { useShownCards } from '@/hooks/useShownCards';

export default function WalletScreen(): ReactNode {
  const cards = useShownCards();
  return <WalletTab cards={cards} />;
}
