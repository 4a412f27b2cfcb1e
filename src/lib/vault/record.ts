/** A value with the record version, time and write id of its last change. */
export type Field = [value: unknown, version: number, at: number, writeId: string];

/** What is encrypted. The vault treats all kinds and fields alike, so those of a newer release survive. */
export type RecordBody = {
  kind: string;
  /** The record that this one is deleted with. */
  parent?: string;
  updatedAt: number;
  fields: Record<string, Field>;
};

export type VaultRecord = RecordBody & { id: string; version: number; deleted: boolean };

export type RecordEdit = {
  id: string;
  kind: string;
  parent?: string;
  set: Record<string, unknown>;
  /** The app chose these values, so any choice by the user on another phone overrules them. */
  isDefault?: boolean;
};
export type RecordChange = RecordEdit | { id: string; remove: true };

export function valuesOf(record: VaultRecord): Record<string, unknown> {
  const values: Record<string, unknown> = {};
  for (const name in record.fields) values[name] = record.fields[name]?.[0];
  return values;
}

/** Stamps only the fields that change, so that the rest cannot overrule another phone. Null when none does. */
export function edited(
  record: VaultRecord | undefined,
  edit: RecordEdit,
  at: number,
  writeId: string,
): VaultRecord | null {
  const version = (record?.version ?? 0) + 1;
  const changes = Object.entries(edit.set)
    .filter(([name, value]) => JSON.stringify(value) !== JSON.stringify(record?.fields[name]?.[0]))
    .map(([name, value]): [string, Field] => [name, [value, edit.isDefault ? 0 : version, at, writeId]]);
  if (record && changes.length === 0) return null;
  const { id, kind, parent } = record ?? edit;
  return {
    id,
    kind,
    parent,
    version,
    deleted: false,
    updatedAt: at,
    fields: { ...record?.fields, ...Object.fromEntries(changes) },
  };
}

export function tombstoneOf({ id, kind, parent, version }: VaultRecord, at: number): VaultRecord {
  return { id, kind, parent, version: version + 1, deleted: true, updatedAt: at, fields: {} };
}
