import { createQueue, mapInBatches, type OnProgress } from '../tasks';
import { UserError } from '../userError';
import { randomBytes, toBase64, type CryptoSource } from './crypto';
import type { VaultKey } from './keys';
import { edited, tombstoneOf, type RecordChange, type VaultRecord } from './record';
import { createRecordCipher, type RecordCipher, type SealedRow } from './recordCipher';
import { needsUpload, SlotStore, type Slot } from './slotStore';
import type { KeyValueStorage } from './storage';

export type VaultOptions = {
  key: VaultKey;
  storage: KeyValueStorage;
  crypto: CryptoSource;
  now: () => number;
};

/** A slot to store. Without a row, its record is encrypted anew. */
export type SlotDraft = Omit<Slot, 'row'> & { row?: SealedRow };

export type ChangeOrigin = 'local' | 'sync';

/** `records` is empty when only upload marks changed. */
export type VaultListener = (records: VaultRecord[], origin: ChangeOrigin) => void;

/** An account's records on this device. Every change is encrypted and stored before anyone hears of it. */
export class Vault {
  private readonly slots = new Map<string, Slot>();
  private readonly childIds = new Map<string, Set<string>>();
  private readonly unsentSlots = new Map<string, Slot>();
  private readonly damaged = new Set<string>();
  private readonly listeners = new Set<VaultListener>();
  private readonly queue = createQueue();
  private closed = false;

  private constructor(
    readonly options: VaultOptions,
    readonly cipher: RecordCipher,
    private readonly store: SlotStore,
    private note: string | null,
  ) {}

  static async open(options: VaultOptions): Promise<Vault> {
    const cipher = await createRecordCipher(options.crypto, options.key);
    const store = new SlotStore(options.storage, options.key.keyId);
    const vault = new Vault(options, cipher, store, await store.readSyncNote());
    const { slots, damagedIds } = await store.load(cipher);
    slots.forEach((slot) => vault.index(slot));
    damagedIds.forEach((id) => vault.damaged.add(id));
    await vault.deleteOrphans(
      slots.map(({ record }) => record),
      'sync',
    );
    return vault;
  }

  /** The record with this id, deleted or not. */
  get(id: string): VaultRecord | undefined {
    return this.slots.get(id)?.record;
  }

  slot(id: string): Slot | undefined {
    return this.slots.get(id);
  }

  allSlots(): Slot[] {
    return [...this.slots.values()];
  }

  /** The records that belong to this one and are not deleted. */
  childrenOf(id: string): VaultRecord[] {
    return [...(this.childIds.get(id) ?? [])].flatMap((childId) => this.get(childId) ?? []);
  }

  /** Writes that the server does not hold yet. */
  unsent(): Slot[] {
    return [...this.unsentSlots.values()];
  }

  /** Records whose copy on this device could not be read, until sync replaces it. */
  damagedIds(): string[] {
    return [...this.damaged];
  }

  subscribe(listener: VaultListener): () => void {
    this.listeners.add(listener);
    return () => this.listeners.delete(listener);
  }

  /** Makes the user's changes. `plan` runs once earlier writes have landed, so what it checks still holds. */
  write(plan: () => RecordChange[], onProgress?: OnProgress): Promise<void> {
    return this.exclusive(() => {
      const at = this.options.now();
      const writeId = toBase64(randomBytes(this.options.crypto, 6));
      const next = new Map<string, VaultRecord>();
      for (const change of plan()) {
        const current = next.get(change.id) ?? this.get(change.id);
        if (current?.deleted) continue;
        const record =
          'remove' in change ? current && tombstoneOf(current, at) : edited(current, change, at, writeId);
        if (record) next.set(record.id, record);
      }
      return this.commit(this.draftsOf([...next.values()]), 'local', onProgress);
    });
  }

  /** Stores what sync has learnt from the server. */
  reconcile(plan: () => SlotDraft[]): Promise<void> {
    return this.exclusive(() => this.commit(plan(), 'sync'));
  }

  syncNote(): string | null {
    return this.note;
  }

  saveSyncNote(note: string): Promise<void> {
    return this.exclusive(async () => {
      await this.store.saveSyncNote(note);
      this.note = note;
    });
  }

  /** Lets writes under way finish and refuses later ones, so that clearing the device leaves nothing behind. */
  close(): Promise<void> {
    return this.queue(async () => {
      this.closed = true;
      this.listeners.clear();
    });
  }

  private exclusive(task: () => Promise<void>): Promise<void> {
    return this.queue(async () => {
      if (this.closed) throw new UserError('The wallet is closed.');
      return task();
    });
  }

  private async commit(drafts: SlotDraft[], origin: ChangeOrigin, onProgress?: OnProgress): Promise<void> {
    if (drafts.length === 0) return;
    const slots = await mapInBatches(
      drafts,
      async (draft): Promise<Slot> => ({
        ...draft,
        row: draft.row ?? (await this.cipher.seal(draft.record)),
      }),
      onProgress,
    );
    await this.store.save(slots, this.slots);
    const changed = slots.map(({ record }) => record).filter((record) => record !== this.get(record.id));
    slots.forEach((slot) => this.index(slot));
    this.listeners.forEach((listener) => listener(changed, origin));
    await this.deleteOrphans(changed, origin);
  }

  /** A deletion takes the record's children with it, whichever of them reached this device first. */
  private async deleteOrphans(near: VaultRecord[], origin: ChangeOrigin): Promise<void> {
    const tombstones = [...new Set(near.map(({ id, parent }) => parent ?? id))]
      .flatMap((id) => (this.get(id)?.deleted ? this.childrenOf(id) : []))
      .map((orphan) => tombstoneOf(orphan, this.options.now()));
    // The deletion already stands, so what a crash or a full disk leaves undone can wait for the next opening.
    await this.commit(this.draftsOf(tombstones), origin).catch(() => undefined);
  }

  private draftsOf(records: VaultRecord[]): SlotDraft[] {
    return records.map((record) => ({ record, server: this.slot(record.id)?.server ?? null }));
  }

  private index(slot: Slot): void {
    const { id, parent, deleted } = slot.record;
    this.slots.set(id, slot);
    this.damaged.delete(id);
    if (needsUpload(slot)) this.unsentSlots.set(id, slot);
    else this.unsentSlots.delete(id);
    if (parent === undefined) return;
    if (deleted) this.childIds.get(parent)?.delete(id);
    else this.childIds.set(parent, (this.childIds.get(parent) ?? new Set<string>()).add(id));
  }
}
