import type { SealedRow } from '../vault/recordCipher';

/** `seq` orders an account's writes as the database committed them. */
export type ServerRow = SealedRow & { seq: number };

export type Page = {
  rows: ServerRow[];
  /** How many rows the server holds from the requested sequence number on, these included. */
  total: number;
};

/** `baseNonce` names the row that this write replaces. */
export type Write = SealedRow & { baseNonce: string | null };

export type WriteOutcome =
  { id: string; outcome: 'stored' | 'refused' } | { id: string; outcome: 'conflict'; current: SealedRow };

/** One account's records on the server. Both calls reject with a `ServerError`. */
export type Remote = {
  /** The first page of rows whose `seq` is at least this, in order. */
  pull(fromSeq: number): Promise<Page>;
  push(writes: Write[]): Promise<WriteOutcome[]>;
};
