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

const FIRST_RETRY_MS = 2_000;
const LONGEST_RETRY_MS = 120_000;

function troubleOf(error: unknown): SyncStatus['trouble'] {
  if (error instanceof ServerError) return error.trouble;
  return error instanceof StorageError ? 'storage' : 'failed';
}

/** Keeps a vault in step with the server: after each save and on request, one round at a time, with back-off. */
export class Syncer {
  status = IDLE_STATUS;
  private running: Promise<void> | null = null;
  private wanted: { full: boolean } | null = null;
  private retry: ReturnType<typeof setTimeout> | undefined;
  private failures = 0;
  private stopped = false;
  private readonly repairedIds = new Set<string>();

  private constructor(
    private readonly vault: Vault,
    private readonly remote: Remote,
    private readonly onStatus: (status: SyncStatus) => void,
  ) {}

  /** `isNew`: the vault was created a moment ago on this device, so there is nothing to wait for. */
  static async attach(
    vault: Vault,
    remote: Remote,
    onStatus: (status: SyncStatus) => void,
    isNew = false,
  ): Promise<Syncer> {
    const syncer = new Syncer(vault, remote, onStatus);
    const { comparedAt, unreadableIds } = parseSyncNote(await vault.readSyncNote());
    syncer.publish({
      firstDownload: isNew || comparedAt !== null ? null : { done: 0, total: 0 },
      unreadable: new Set([...unreadableIds, ...vault.damagedIds()]).size,
      ...syncer.backlog(),
    });
    vault.subscribe((_, origin) => {
      syncer.publish(syncer.backlog());
      if (origin === 'local') void syncer.sync();
    });
    return syncer;
  }

  /** Resolves once a round that began after this call has ended. Failure shows in the status, never as a rejection. */
  sync({ full = false }: { full?: boolean } = {}): Promise<void> {
    if (this.stopped) return Promise.resolve();
    this.wanted = { full: full || this.wanted?.full === true };
    this.running ??= Promise.resolve().then(() => this.drain());
    return this.running;
  }

  dismissRepairs(): void {
    this.repairedIds.clear();
    this.publish({ repaired: 0 });
  }

  stop(): void {
    this.stopped = true;
    clearTimeout(this.retry);
  }

  private async drain(): Promise<void> {
    while (this.wanted && !this.stopped) {
      const { full } = this.wanted;
      this.wanted = null;
      await this.round(full);
    }
    this.running = null;
  }

  private async round(full: boolean): Promise<void> {
    clearTimeout(this.retry);
    this.publish({ syncing: true });
    try {
      const { unreadableIds } = await syncOnce(this.vault, this.remote, {
        full,
        onDownload: (done, total) =>
          this.status.firstDownload && this.publish({ firstDownload: { done, total } }),
        onRepair: (ids) => ids.forEach((id) => this.repairedIds.add(id)),
      });
      this.failures = 0;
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
      if (this.stopped) return;
      this.retry = setTimeout(
        () => void this.sync({ full }),
        Math.min(FIRST_RETRY_MS * 2 ** this.failures++, LONGEST_RETRY_MS),
      );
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
