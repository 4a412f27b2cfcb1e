import type { ReactNode } from 'react';
import { TabHeader } from '@/components/ui/Header';
import { syncSummary } from '@/lib/sync/statusText';
import { usePresenceStore } from '@/stores/presenceStore';
import { useSessionStore } from '@/stores/sessionStore';
import { useSyncStore } from '@/stores/syncStore';

export function SettingsHeader({ children }: { children: ReactNode }): ReactNode {
  const email = useSessionStore((state) => state.account?.email);
  const { online, now } = usePresenceStore();
  const summary = useSyncStore((status) => syncSummary(status, online, now));
  return (
    <TabHeader title="Settings" summary={`${email}  ·  ${summary}`}>
      {children}
    </TabHeader>
  );
}
