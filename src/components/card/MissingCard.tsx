import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { Header } from '@/components/ui/Header';
import { Screen } from '@/components/ui/Screen';

export function MissingCard(): ReactNode {
  return (
    <Screen header={<Header title="Card" />}>
      <EmptyState
        icon="card-outline"
        title="This card is gone"
        message="It was deleted, here or on another of your phones, so there is nothing more to do."
      >
        <Button label="Go to my wallet" onPress={() => router.dismissTo('/')} />
      </EmptyState>
    </Screen>
  );
}
