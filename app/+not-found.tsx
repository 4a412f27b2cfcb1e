import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { Screen } from '@/components/ui/Screen';
import { useSessionStore } from '@/stores/sessionStore';

export default function NotFoundScreen(): ReactNode {
  const walletOpen = useSessionStore((state) => state.phase === 'open');
  return (
    <Screen>
      <EmptyState
        icon="compass-outline"
        title="Nothing here"
        message="That link does not lead anywhere in Spendby."
      >
        <Button label="Go to my wallet" onPress={() => router.replace(walletOpen ? '/' : '/welcome')} />
      </EmptyState>
    </Screen>
  );
}
