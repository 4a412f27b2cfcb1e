import { mapInBatches } from '../tasks';
import { UserError } from '../userError';
import type { VaultRecord } from './record';
import type { RecordCipher, SealedRow } from './recordCipher';
import type { KeyValueStorage } from './storage';

/** The write that the server was last known to hold. */
export type ServerMark = { nonce: string; version: number };

/** A record with its upload state. Both are one stored value, so that no crash can part them. */
export type Slot = {
  record: VaultRecord;
  row: SealedRow;
  server: ServerMark | null;
  /** The server will never take this write. */
  refused?: boolean;
};

export function needsUpload(slot: Slot): boolean {
  return slot.row.nonce !== slot.server?.nonce;
}

export class StorageError extends UserError {
  constructor() {
    super('That could not be saved on this device. Free up some storage and try again.');
  }
}

/** A vault's slots in the device's storage, one key each, as ciphertext. */
export class SlotStore {
  private readonly recordPrefix: string;
  private readonly syncKey: string;

  constructor(
    private readonly storage: KeyValueStorage,
    keyId: string,
  ) {
    this.recordPrefix = `vault.v1.${keyId}.record.`;
    this.syncKey = `vault.v1.${keyId}.sync`;
  }

  async load(cipher: RecordCipher): Promise<{ slots: Slot[]; damagedIds: string[] }> {
    const slots: Slot[] = [];
    const damagedIds: string[] = [];
    await mapInBatches(await this.storage.entries(this.recordPrefix), async ([key, value]) => {
      const id = key.slice(this.recordPrefix.length);
      try {
        const { row, server, refused } = JSON.parse(value) as Omit<Slot, 'record'>;
        const record = await cipher.open(row);
        if (record?.id === id) slots.push({ record, row, server, refused });
        else damagedIds.push(id);
      } catch {
        damagedIds.push(id);
      }
    });
    return { slots, damagedIds };
  }

  /** Stores all of the slots or, as far as the device still allows, none. */
  async save(slots: Slot[], before: ReadonlyMap<string, Slot>): Promise<void> {
    // After a crash no card may stand without its entries: they arrive before it and leave after it.
    const children = slots.filter(({ record }) => record.parent);
    const parents = slots.filter(({ record }) => !record.parent);
    try {
      await this.put(children);
      await this.put(parents);
    } catch {
      for (const group of [parents, children]) await this.undo(group, before).catch(() => undefined);
      throw new StorageError();
    }
  }

  readSyncNote(): Promise<string | null> {
    return this.storage.get(this.syncKey);
  }

  async saveSyncNote(note: string): Promise<void> {
    await this.storage.setMany([[this.syncKey, note]]).catch(() => Promise.reject(new StorageError()));
  }

  private async put(slots: Slot[]): Promise<void> {
    if (slots.length === 0) return;
    await this.storage.setMany(
      slots.map(({ row, server, refused }) => [
        this.recordPrefix + row.id,
        JSON.stringify({ row, server, refused }),
      ]),
    );
  }

  private async undo(slots: Slot[], before: ReadonlyMap<string, Slot>): Promise<void> {
    const added = slots.filter(({ row }) => !before.has(row.id));
    if (added.length > 0) await this.storage.removeMany(added.map(({ row }) => this.recordPrefix + row.id));
    await this.put(slots.flatMap(({ row }) => before.get(row.id) ?? []));
  }
}
