import type { Page, Remote, ServerRow, Write, WriteOutcome } from '@/lib/sync/remote';

const LARGEST_CIPHERTEXT = 32_768;

/** One account's table under the rules of the vault migration. Tests reach into `rows` to make it misbehave. */
export class MemoryServer implements Remote {
  rows = new Map<string, ServerRow>();
  // Like the database's clock, this is not turned back when `rows` is.
  private lastSeq = 0;

  constructor(private readonly pageSize = 500) {}

  async pull(fromSeq: number): Promise<Page> {
    const rows = [...this.rows.values()].filter(({ seq }) => seq >= fromSeq).sort((a, b) => a.seq - b.seq);
    return { rows: rows.slice(0, this.pageSize), total: rows.length };
  }

  async push(writes: Write[]): Promise<WriteOutcome[]> {
    return writes.map((write) => this.admit(write));
  }

  /** Stores any row as the newest, with no check. */
  plant(row: Omit<ServerRow, 'seq'>): void {
    this.rows.set(row.id, { ...row, seq: ++this.lastSeq });
  }

  private admit({ baseNonce, ...row }: Write): WriteOutcome {
    const { id } = row;
    if (row.ciphertext.length > LARGEST_CIPHERTEXT || row.version >= 2 ** 31)
      return { id, outcome: 'refused' };
    const stored = this.rows.get(id);
    if (stored) {
      const { seq, ...current } = stored;
      const columns = ['nonce', 'ciphertext', 'version', 'deleted'] as const;
      if (columns.every((column) => row[column] === current[column])) return { id, outcome: 'stored' };
      if (row.version <= current.version || baseNonce !== current.nonce)
        return { id, outcome: 'conflict', current };
    }
    this.plant(row);
    return { id, outcome: 'stored' };
  }
}
