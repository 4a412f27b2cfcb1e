import type { ReactNode } from 'react';
import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { Screen } from '@/components/ui/Screen';
import { useAction } from '@/hooks/useAction';

type Props = { title: string; message: string; onRetry: () => Promise<void> };

export function FailureScreen({ title, message, onRetry }: Props): ReactNode {
  const retry = useAction(onRetry);
  return (
    <Screen>
      <EmptyState icon="alert-circle-outline" tone="danger" title={title} message={message}>
        <Button label="Try again" busy={retry.busy} onPress={retry.run} />
      </EmptyState>
    </Screen>
  );
}
