import { persistently } from '../persistently';
import { ServerError, type ServerTrouble } from '../serverError';
import { StorageError } from '../vault/slotStore';
import type { Vault } from '../vault/vault';
import type { Remote } from './remote';
import { parseSyncNote } from './syncNote';
import { syncOnce } from './syncRound';

export type SyncStatus = {
  syncing: boolean;
  /** Why the last round failed. */
  trouble: ServerTrouble | 'storage' | null;
  syncedAt: number | null;
  /** Cards or settings with changes that the server does not have yet. */
  waiting: number;
  /** Ids of the cards or settings with a change that the server will never take. */
  refusedIds: string[];
  /** Records that could not be decrypted, and of which this device has no good copy. */
  unreadable: number;
  /** Records that the server had lost, damaged or turned back, until the user has been told. */
  repaired: number;
  /** Set until this device has had the whole vault once: an empty wallet means nothing before that. */
  firstDownload: { done: number; total: number } | null;
};

export const IDLE_STATUS: SyncStatus = {
  syncing: false,
  trouble: null,
  syncedAt: null,
  waiting: 0,
  refusedIds: [],
  unreadable: 0,
  repaired: 0,
  firstDownload: null,
};

function troubleOf(error: unknown): SyncStatus['trouble'] {
  if (error instanceof ServerError) return error.trouble;
  return error instanceof StorageError ? 'storage' : 'failed';
}

/** Keeps a vault in step with the server: after each save and on request, one round at a time, with back-off. */
export class Syncer {
  status = IDLE_STATUS;
  private readonly rounds = persistently(() => this.round());
  private wantsFull = false;
  private stopped = false;
  private readonly repairedIds = new Set<string>();

  /** `isNew`: the vault was created a moment ago on this device, so there is nothing to wait for. */
  constructor(
    private readonly vault: Vault,
    private readonly remote: Remote,
    private readonly onStatus: (status: SyncStatus) => void,
    isNew = false,
  ) {
    const { comparedAt, unreadableIds } = parseSyncNote(vault.syncNote());
    this.publish({
      firstDownload: isNew || comparedAt !== null ? null : { done: 0, total: 0 },
      unreadable: new Set([...unreadableIds, ...vault.damagedIds()]).size,
      ...this.backlog(),
    });
    vault.subscribe((_, origin) => {
      this.publish(this.backlog());
      if (origin === 'local') void this.sync();
    });
  }

  /** Resolves once a round that began after this call has ended. Failure shows in the status, never as a rejection. */
  sync({ full = false }: { full?: boolean } = {}): Promise<void> {
    this.wantsFull ||= full;
    return this.rounds.run();
  }

  dismissRepairs(): void {
    this.repairedIds.clear();
    this.publish({ repaired: 0 });
  }

  stop(): void {
    this.stopped = true;
    this.rounds.stop();
  }

  private async round(): Promise<void> {
    const full = this.wantsFull;
    this.wantsFull = false;
    this.publish({ syncing: true });
    try {
      const { unreadableIds } = await syncOnce(this.vault, this.remote, {
        full,
        onDownload: (done, total) =>
          this.status.firstDownload && this.publish({ firstDownload: { done, total } }),
        onRepair: (ids) => ids.forEach((id) => this.repairedIds.add(id)),
      });
      this.publish({
        syncing: false,
        trouble: null,
        syncedAt: this.vault.options.now(),
        unreadable: unreadableIds.length,
        repaired: this.repairedIds.size,
        firstDownload: null,
      });
    } catch (error) {
      this.publish({ syncing: false, trouble: troubleOf(error) });
      if (this.status.trouble === 'account-gone') this.stop();
      throw error;
    }
  }

  /** Counted in cards, as the user sees them: a new card is two records but one change. */
  private backlog(): Pick<SyncStatus, 'waiting' | 'refusedIds'> {
    const [waiting, refusedIds] = [new Set<string>(), new Set<string>()];
    for (const { record, refused } of this.vault.unsent())
      (refused ? refusedIds : waiting).add(record.parent ?? record.id);
    return {
      waiting: waiting.size,
      refusedIds: refusedIds.size > 0 ? [...refusedIds] : IDLE_STATUS.refusedIds,
    };
  }

  private publish(changes: Partial<SyncStatus>): void {
    if (this.stopped) return;
    this.status = { ...this.status, ...changes };
    this.onStatus(this.status);
  }
}
