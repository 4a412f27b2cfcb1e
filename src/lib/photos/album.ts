import { ServerError } from '../serverError';
import { createQueue } from '../tasks';
import { UserError } from '../userError';
import type { Bytes } from '../vault/crypto';
import type { VaultRecord } from '../vault/record';
import { StorageError } from '../vault/slotStore';
import type { Vault } from '../vault/vault';
import type { Wallet } from '../wallet/wallet';
import { createPhotoCipher, type PhotoCipher } from './photoCipher';
import { isUploaded, PHOTO_KIND, replacement, settlement, uploadMark } from './photoRecords';
import type { PhotoBucket, PhotoCache } from './places';
import { MAX_PHOTO_BYTES } from './shrink';

/** A photo that has proved genuine, in both of its forms. */
type Copy = { box: Bytes; jpeg: Bytes };

/** A wallet's photos. They are saved on the device first, and `exchange` brings the server into step. */
export class Album {
  private readonly vault: Vault;
  private readonly cipher: PhotoCipher;
  private readonly records = new Map<string, VaultRecord>();
  private readonly downloads = new Map<string, Promise<Copy | null>>();
  /** A new file has no record for a moment, in which `sweep` must not see it. */
  private readonly inTurn = createQueue();
  private closed = false;

  constructor(
    private readonly wallet: Wallet,
    private readonly cache: PhotoCache,
    private readonly bucket: PhotoBucket,
  ) {
    this.vault = wallet.vault;
    this.cipher = createPhotoCipher(this.vault.options.crypto, this.vault.options.key);
    const index = (record: VaultRecord): unknown =>
      record.kind === PHOTO_KIND && this.records.set(record.id, record);
    this.vault.allSlots().forEach(({ record }) => index(record));
    this.vault.subscribe((records) => records.forEach(index));
  }

  /** Replaces the card's photo, or removes it. Needs no connection. */
  set(cardId: string, jpeg: Bytes | null): Promise<void> {
    return this.inTurn(async () => {
      const id = this.wallet.newId();
      if (jpeg && jpeg.length > MAX_PHOTO_BYTES) throw new UserError('A photo can be at most 2 MB.');
      if (jpeg) await this.keep(id, await this.cipher.seal(id, jpeg));
      await this.vault.write(() => replacement(this.wallet, cardId, jpeg && id));
    });
  }

  /** The JPEG, from this device or else from the server. Null when neither has it. */
  async open(id: string): Promise<Bytes | null> {
    const held = await this.localCopy(id);
    if (held) return held.jpeg;
    const fetched = await this.download(id);
    // A full disk is no reason not to show it.
    if (fetched) await this.keep(id, fetched.box).catch(() => undefined);
    return fetched?.jpeg ?? null;
  }

  /** Deletes the device's copies of photos that are gone, and returns the ids of those that wait to be uploaded. */
  sweep(): Promise<string[]> {
    return this.inTurn(async () => {
      const waiting: string[] = [];
      for (const id of await this.cache.ids()) {
        const record = this.records.get(id);
        if (record && !record.deleted) {
          if (!isUploaded(record)) waiting.push(id);
        } else if (!this.closed && !this.vault.damagedIds().includes(id)) await this.cache.remove(id);
      }
      return waiting;
    });
  }

  /** Uploads, removes and downloads whatever is due, and makes no request if nothing is. Rejects if some is left. */
  async exchange(): Promise<void> {
    const jobs = [
      ...(await this.sweep()).map((id) => () => this.upload(id)),
      () => this.removeDeleted(),
      ...(await this.wantedOffline()).map((id) => () => this.prefetch(id)),
    ];
    let refusal: ServerError | undefined;
    for (const job of jobs) {
      if (this.closed) return;
      try {
        await job();
      } catch (error) {
        // One photo that the server turns down must not hold up the others.
        if (!(error instanceof ServerError && error.trouble === 'failed')) throw error;
        refusal = error;
      }
    }
    if (refusal) throw refusal;
  }

  /** Leaves each card with one photo. */
  settle(): Promise<void> {
    return this.vault.write(() => this.live().flatMap(({ parent = '' }) => settlement(this.vault, parent)));
  }

  /** From here on nothing is written to the device, so that clearing it leaves nothing behind. */
  close(): void {
    this.closed = true;
  }

  private live(): VaultRecord[] {
    return [...this.records.values()].filter(({ deleted }) => !deleted);
  }

  /** An archived card is not taken to a till, so its photo is fetched only when it is looked at. */
  private async wantedOffline(): Promise<string[]> {
    const held = new Set(await this.cache.ids());
    const { cardsById } = this.wallet.snapshot;
    return this.live()
      .filter((record) => isUploaded(record) && !cardsById.get(record.parent ?? '')?.archived)
      .flatMap(({ id }) => (held.has(id) ? [] : id));
  }

  private async keep(id: string, box: Bytes): Promise<void> {
    if (!this.closed) await this.cache.write(id, box).catch(() => Promise.reject(new StorageError()));
  }

  private async verified(id: string, box: Bytes | null): Promise<Copy | null> {
    const jpeg = box && (await this.cipher.open(id, box));
    return box && jpeg && { box, jpeg };
  }

  private async localCopy(id: string): Promise<Copy | null> {
    const box = await this.cache.read(id);
    const copy = await this.verified(id, box);
    if (box && !copy) await this.cache.remove(id);
    return copy;
  }

  private async upload(id: string): Promise<void> {
    const copy = await this.localCopy(id);
    if (!copy) return;
    await this.bucket.upload(id, copy.box);
    await this.vault.write(() => [uploadMark(id, true)]);
  }

  private async prefetch(id: string): Promise<void> {
    const copy = await this.download(id);
    if (copy) await this.keep(id, copy.box);
  }

  /** A screen and the exchange often want the same photo at the same time. */
  private download(id: string): Promise<Copy | null> {
    const download = this.downloads.get(id) ?? this.serverCopy(id).finally(() => this.downloads.delete(id));
    this.downloads.set(id, download);
    return download;
  }

  private async serverCopy(id: string): Promise<Copy | null> {
    const asked = this.records.get(id);
    const copy = await this.verified(id, await this.bucket.download(id));
    // Taking the mark off asks any phone that holds the photo to upload it again. A mark set meanwhile stays.
    if (!copy)
      await this.vault.write(() => (asked && asked === this.records.get(id) ? [uploadMark(id, false)] : []));
    return copy;
  }

  /** Every phone removes each deleted photo once, as it may have uploaded it after another phone removed it. */
  private async removeDeleted(): Promise<void> {
    const deleted = [...this.records.values()].flatMap((record) => (record.deleted ? record.id : []));
    if (deleted.length === 0) return;
    const { storage, key } = this.vault.options;
    const noteKey = `photos.v1.${key.keyId}.removed`;
    const removed = new Set((await storage.get(noteKey))?.split(' '));
    const due = deleted.filter((id) => !removed.has(id));
    if (due.length === 0) return;
    await this.bucket.remove(due);
    if (!this.closed) await storage.setMany([[noteKey, deleted.join(' ')]]);
  }
}
