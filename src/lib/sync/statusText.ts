import { counted } from '../words';
import type { SyncStatus } from './syncer';

export type SyncNotice = {
  kind:
    | 'account-gone'
    | 'signed-out'
    | 'refused'
    | 'unreadable'
    | 'repaired'
    | 'storage'
    | 'offline'
    | 'unreachable';
  title: string;
  message: string;
};

/** What the user should know about sync, the most pressing first. Empty while all is well. */
export function syncNotices(status: SyncStatus, online: boolean): SyncNotice[] {
  const { trouble, waiting, refusedIds, unreadable, repaired } = status;
  if (trouble === 'account-gone') {
    return [
      {
        kind: trouble,
        title: 'This account has been deleted.',
        message: 'Its cards are now only on this device.',
      },
    ];
  }
  const backlog = waiting > 0 ? `${counted(waiting, 'change')} waiting.` : 'Your cards still work.';
  const notices: (SyncNotice | false)[] = [
    trouble === 'signed-out' && { kind: trouble, title: 'Sign in again to sync.', message: backlog },
    trouble === 'storage' && {
      kind: trouble,
      title: 'This device is full.',
      message: 'Free up some storage so that sync can go on.',
    },
    !online && { kind: 'offline', title: 'Offline.', message: backlog },
    online &&
      (trouble === 'unreachable' || trouble === 'slow' || trouble === 'failed') && {
        kind: 'unreachable',
        title: 'Cannot reach the server.',
        message: backlog,
      },
    refusedIds.length > 0 && {
      kind: 'refused',
      title: `The server refused ${counted(refusedIds.length, 'change')}.`,
      message: 'What it refused is kept on this device only.',
    },
    unreadable > 0 && {
      kind: 'unreadable',
      title: `${counted(unreadable, 'record')} could not be read.`,
      message:
        'A card or a spend may be missing here. Sync on another of your phones to repair it, or update Spendby.',
    },
    repaired > 0 && {
      kind: 'repaired',
      title: `The server had lost or altered ${counted(repaired, 'record')}.`,
      message: 'This device kept its good copy and sent it again.',
    },
  ];
  return notices.filter((notice) => notice !== false);
}

/** The state of sync in a few words. */
export function syncSummary(status: SyncStatus, online: boolean, now: number): string {
  const [notice] = syncNotices(status, online);
  if (notice) return notice.title.slice(0, -1);
  if (status.syncing || status.syncedAt === null) return 'Syncing…';
  const minutes = Math.floor((now - status.syncedAt) / 60_000);
  if (minutes < 1) return 'Synced just now';
  return `Synced ${minutes < 60 ? counted(minutes, 'minute') : counted(Math.floor(minutes / 60), 'hour')} ago`;
}
