import { DAY_MS } from '../cards/calendarDate';
import { ServerError } from '../serverError';
import { chunk, mapInBatches, type OnProgress } from '../tasks';
import type { SealedRow } from '../vault/recordCipher';
import type { Slot } from '../vault/slotStore';
import type { SlotDraft, Vault } from '../vault/vault';
import { isSameRow, resolveRow } from './merge';
import type { Page, Remote } from './remote';
import { parseSyncNote, type SyncNote } from './syncNote';

const COMPARE_EVERY_MS = 7 * DAY_MS;
const LONG_AGO = 0;
const PUSH_BATCH = 200;
// Past this many pushes that met a conflict, another phone is still writing, and a retry follows.
const MOST_SETBACKS = 5;

export type RoundOptions = {
  /** Compare every row with the server's, not only those written since the last pull. */
  full?: boolean;
  onDownload?: OnProgress;
  /** The server had lost, damaged or turned back these records, and this device's copies will replace them. */
  onRepair?: (ids: string[]) => void;
};

export type RoundResult = { unreadableIds: string[] };

/** Pulls, merges and pushes once. Rounds of one vault must not overlap; the user's writes may overlap a round. */
export function syncOnce(vault: Vault, remote: Remote, options: RoundOptions = {}): Promise<RoundResult> {
  return new SyncRound(vault, remote, options, parseSyncNote(vault.syncNote())).run();
}

class SyncRound {
  private readonly unreadable: Set<string>;
  private hasRepaired = false;

  constructor(
    private readonly vault: Vault,
    private readonly remote: Remote,
    private readonly options: RoundOptions,
    private note: SyncNote,
  ) {
    this.unreadable = new Set(note.unreadableIds);
  }

  async run(): Promise<RoundResult> {
    if (this.mustCompareAll() || !(await this.pullNewRows())) await this.compareAll();
    await this.push();
    await this.remember({});
    return { unreadableIds: this.note.unreadableIds };
  }

  private mustCompareAll(): boolean {
    const { comparedAt } = this.note;
    return (
      this.options.full === true ||
      comparedAt === null ||
      Math.abs(this.vault.options.now() - comparedAt) > COMPARE_EVERY_MS ||
      this.vault.damagedIds().some((id) => !this.unreadable.has(id))
    );
  }

  /**
   * Rows only ever move to higher numbers, so the record pulled or pushed last must come, as it was or rewritten.
   * Returns false when it does not, or any row is damaged or outdated: the server may have lost more than that.
   */
  private async pullNewRows(): Promise<boolean> {
    const from = this.note.cursor;
    const { seenIds, cursor } = await this.pull(from?.seq ?? 0);
    if (this.hasRepaired || (from && !seenIds.has(from.id))) return false;
    await this.remember({ cursor });
    return true;
  }

  private async compareAll(): Promise<void> {
    // Stays due until it has been completed, since whatever set it off may not show again.
    if (this.note.comparedAt !== null) await this.remember({ comparedAt: LONG_AGO });
    this.unreadable.clear();
    const { seenIds, cursor } = await this.pull(0);
    const isLost = (slot: Slot): boolean => slot.server !== null && !seenIds.has(slot.record.id);
    const lostIds = this.vault.allSlots().flatMap((slot) => (isLost(slot) ? slot.record.id : []));
    // Writes that were set aside get another try too: the server's rules may have changed.
    await this.vault.reconcile(() =>
      this.vault
        .allSlots()
        .filter((slot) => isLost(slot) || slot.refused)
        .map((slot) => ({ record: slot.record, row: slot.row, server: isLost(slot) ? null : slot.server })),
    );
    this.reportRepairs(lostIds);
    this.vault.damagedIds().forEach((id) => this.unreadable.add(id));
    await this.remember({ cursor, comparedAt: this.vault.options.now() });
  }

  private async pull(firstSeq: number): Promise<{ seenIds: Set<string>; cursor: SyncNote['cursor'] }> {
    const seenIds = new Set<string>();
    let cursor: SyncNote['cursor'] = null;
    let fromSeq = firstSeq;
    let coming: Promise<Page> | null = this.remote.pull(fromSeq);
    while (coming) {
      const { rows, total }: Page = await coming;
      const last = rows.at(-1);
      if (!last) break;
      if (last.seq < fromSeq) throw new ServerError('failed');
      fromSeq = last.seq + 1;
      // The next page travels while this one is decrypted. Its failure is met at the top of the loop.
      coming = total > rows.length ? this.remote.pull(fromSeq) : null;
      coming?.catch(() => undefined);
      this.options.onDownload?.(seenIds.size, seenIds.size + total);
      await this.absorb(rows.map(({ seq, ...row }) => row));
      rows.forEach(({ id }) => seenIds.add(id));
      cursor = { seq: last.seq, id: last.id };
    }
    return { seenIds, cursor };
  }

  private async absorb(rows: SealedRow[]): Promise<void> {
    const opened = await mapInBatches(rows, async (row) => {
      const held = this.vault.slot(row.id);
      return {
        row,
        record: held && isSameRow(held.row, row) ? held.record : await this.vault.cipher.open(row),
      };
    });
    const repairedIds: string[] = [];
    await this.vault.reconcile(() =>
      opened.flatMap(({ row, record }) => {
        const { draft, finding } = resolveRow(this.vault.slot(row.id), row, record);
        if (finding === 'repaired') repairedIds.push(row.id);
        if (finding === 'unreadable') this.unreadable.add(row.id);
        else this.unreadable.delete(row.id);
        return draft ?? [];
      }),
    );
    this.reportRepairs(repairedIds);
  }

  private async push(): Promise<void> {
    for (let setbacks = 0; ;) {
      const unsent = this.vault
        .unsent()
        .filter(({ refused, record }) => !refused && !this.unreadable.has(record.id));
      if (unsent.length === 0) return;
      if (setbacks === MOST_SETBACKS) throw new ServerError('failed');
      let stored = 0;
      for (const batch of chunk(unsent, PUSH_BATCH)) stored += await this.pushBatch(batch);
      if (stored < unsent.length) setbacks++;
    }
  }

  /** Returns how many of the writes the server stored. */
  private async pushBatch(batch: Slot[]): Promise<number> {
    const reply = await this.remote.push(
      batch.map(({ row, server }) => ({ ...row, baseNonce: server?.nonce ?? null })),
    );
    const results = new Map(reply.map((result) => [result.id, result]));
    const answers = batch.map(({ row }) => ({ sent: row, result: results.get(row.id) }));
    await this.vault.reconcile(() =>
      answers.flatMap(({ sent, result }): SlotDraft[] => {
        const slot = this.vault.slot(sent.id);
        if (!slot || !result) return [];
        // A record edited since it was sent has another nonce, and so still needs uploading.
        if (result.outcome === 'stored')
          return [{ ...slot, server: { nonce: sent.nonce, version: sent.version } }];
        return result.outcome === 'refused' && slot.row === sent ? [{ ...slot, refused: true }] : [];
      }),
    );
    await this.absorb(
      answers.flatMap(({ result }) => (result?.outcome === 'conflict' ? result.current : [])),
    );

    const stored = answers.filter(({ result }) => result?.outcome === 'stored');
    const last = stored.at(-1);
    if (last) await this.remember({ cursor: { seq: this.note.cursor?.seq ?? 0, id: last.sent.id } });
    return stored.length;
  }

  private reportRepairs(ids: string[]): void {
    if (ids.length === 0) return;
    this.hasRepaired = true;
    this.options.onRepair?.(ids);
  }

  /** Called after the rows themselves are stored, so that a crash repeats a pull and never skips one. */
  private async remember(changes: Partial<SyncNote>): Promise<void> {
    const next = { ...this.note, ...changes, unreadableIds: [...this.unreadable] };
    if (JSON.stringify(next) !== JSON.stringify(this.note))
      await this.vault.saveSyncNote(JSON.stringify(next));
    this.note = next;
  }
}
