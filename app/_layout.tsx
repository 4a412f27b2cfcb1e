import type { ErrorBoundaryProps } from 'expo-router';
import type { ReactNode } from 'react';
import { AppFrame } from '@/components/app/AppFrame';
import { FailureScreen } from '@/components/app/FailureScreen';
import { RunningApp } from '@/components/app/RunningApp';
import { SetupScreen } from '@/components/app/SetupScreen';
import { serverSettings } from '@/stores/services';

export default function RootLayout(): ReactNode {
  return <AppFrame>{serverSettings ? <RunningApp /> : <SetupScreen />}</AppFrame>;
}

export function ErrorBoundary({ retry }: ErrorBoundaryProps): ReactNode {
  return (
    <AppFrame>
      <FailureScreen
        title="Something went wrong"
        message="This screen could not be shown. Your saved cards are safe."
        onRetry={retry}
      />
    </AppFrame>
  );
}
