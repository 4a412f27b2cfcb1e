import { FORMAT } from '../vault/format';
import type { Field, VaultRecord } from '../vault/record';
import type { SealedRow } from '../vault/recordCipher';
import type { Slot } from '../vault/slotStore';
import type { SlotDraft } from '../vault/vault';

// The database counts versions in 32 bits. A record that followed a damaged row past this could soon not be saved.
const HIGHEST_REPAIRABLE_VERSION = 2_000_000_000;

/** The higher version, then the later time. The write id only makes every phone break a tie the same way. */
function beats([, version, at, writeId]: Field, other: Field | undefined): boolean {
  if (!other) return true;
  if (version !== other[1]) return version > other[1];
  return at !== other[2] ? at > other[2] : writeId > other[3];
}

function winningFields(record: VaultRecord, other: VaultRecord): [string, Field][] {
  return Object.entries(record.fields).filter(([name, field]) => beats(field, other.fields[name]));
}

/** Whether `record` already holds everything that `other` has to say. A deletion says it all. */
function covers(record: VaultRecord, other: VaultRecord): boolean {
  return record.deleted || (!other.deleted && winningFields(other, record).length === 0);
}

export function mergeRecords(local: VaultRecord, remote: VaultRecord): VaultRecord {
  const deleted = local.deleted || remote.deleted;
  return {
    ...local,
    version: Math.max(local.version, remote.version) + 1,
    deleted,
    updatedAt: Math.max(local.updatedAt, remote.updatedAt),
    fields: deleted ? {} : { ...local.fields, ...Object.fromEntries(winningFields(remote, local)) },
  };
}

export function isSameRow(a: SealedRow, b: SealedRow): boolean {
  return (
    a.nonce === b.nonce &&
    a.version === b.version &&
    a.deleted === b.deleted &&
    a.format === b.format &&
    a.ciphertext === b.ciphertext
  );
}

export type Resolution = {
  /** What to store; absent when the device's copy stays as it is. */
  draft?: SlotDraft;
  /** `repaired`: the row was damaged or outdated, and this device's copy will replace it. */
  finding?: 'repaired' | 'unreadable';
};

/** Decides what a row from the server means for this device. `remote` is the row decrypted, or null if it would not be. */
export function resolveRow(local: Slot | undefined, row: SealedRow, remote: VaultRecord | null): Resolution {
  const server = { nonce: row.nonce, version: row.version };
  if (!remote) {
    // A newer release's format may be perfectly good, so it is never written over.
    if (!local || row.format > FORMAT || row.version > HIGHEST_REPAIRABLE_VERSION)
      return { finding: 'unreadable' };
    const version = Math.max(local.record.version, row.version) + 1;
    return { draft: { record: { ...local.record, version }, server }, finding: 'repaired' };
  }
  if (!local) return { draft: { record: remote, row, server } };
  if (isSameRow(local.row, row)) {
    return local.server?.nonce === row.nonce ? {} : { draft: { record: local.record, row, server } };
  }

  const finding = row.version < (local.server?.version ?? 0) ? 'repaired' : undefined;
  if (covers(remote, local.record) && remote.version >= local.record.version) {
    return { draft: { record: remote, row, server } };
  }
  if (covers(local.record, remote) && local.record.version > remote.version) {
    return local.server?.nonce === row.nonce ? {} : { draft: { ...local, server }, finding };
  }
  return { draft: { record: mergeRecords(local.record, remote), server }, finding };
}
