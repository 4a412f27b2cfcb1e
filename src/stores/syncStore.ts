import { create } from 'zustand';
import { remoteRecords } from '@/lib/supabase/records';
import { IDLE_STATUS, Syncer, type SyncStatus } from '@/lib/sync/syncer';
import type { Vault } from '@/lib/vault/vault';
import { server } from './services';

export const useSyncStore = create<SyncStatus>(() => IDLE_STATUS);

/** The number of local changes that the server does not hold: queued and rejected writes. */
export function countUnsyncedChanges({ waiting, refusedIds }: SyncStatus): number {
  return waiting + refusedIds.length;
}

let syncer: Syncer | null = null;

export function startSync(vault: Vault, isNew: boolean): void {
  const remote = remoteRecords(server(), vault.options.key);
  syncer = new Syncer(vault, remote, (status) => useSyncStore.setState(status), isNew);
}

export async function syncNow(options?: { full: boolean }): Promise<void> {
  await syncer?.sync(options);
}

export function dismissRepairs(): void {
  syncer?.dismissRepairs();
}

export function stopSync(trouble: SyncStatus['trouble'] = null): void {
  syncer?.stop();
  syncer = null;
  useSyncStore.setState({ ...IDLE_STATUS, trouble });
}
