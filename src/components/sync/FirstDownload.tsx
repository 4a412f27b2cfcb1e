import type { ReactNode } from 'react';
import { EmptyState } from '@/components/ui/EmptyState';
import { ProgressBar } from '@/components/ui/ProgressBar';
import { useSyncStore } from '@/stores/syncStore';

export function FirstDownload(): ReactNode {
  const progress = useSyncStore((state) => state.firstDownload);
  const stalled = useSyncStore((state) => state.trouble !== null);
  const message = stalled
    ? 'The download goes on as soon as Spendby reaches the server.'
    : 'They are decrypted on this device, and work offline from then on.';
  return (
    progress && (
      <EmptyState icon="cloud-download-outline" title="Getting your cards" message={message}>
        <ProgressBar label="Download" {...progress} />
      </EmptyState>
    )
  );
}
