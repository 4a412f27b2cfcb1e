import { isDeepStrictEqual } from 'node:util';
import { ServerError } from '@/lib/serverError';
import type { Remote } from '@/lib/sync/remote';
import { syncOnce } from '@/lib/sync/syncRound';
import { UserError } from '@/lib/userError';
import type { VaultKey } from '@/lib/vault/keys';
import { StorageError } from '@/lib/vault/slotStore';
import type { Wallet } from '@/lib/wallet/wallet';
import { localWallet } from '../../dev/accounts/localWallet';
import { seededRandom, type Random } from '../../dev/random';
import { failingStorage } from '../fakes/failingStorage';
import { Journal } from './journal';
import { repeatableCrypto } from './repeatableCrypto';
import { nextDeed } from './user';

/** An empty account. `backUp` returns the way to put the server back as it is now. */
export type Backend = { key: VaultKey; remote: Remote; backUp(): Promise<() => Promise<unknown>> };

type Phone = {
  wallet: Wallet;
  storage: ReturnType<typeof failingStorage>;
  online: boolean;
  syncing: boolean;
};

const STEPS = 50;
const HOUR_MS = 3_600_000;

/** Three phones on one account, through one seed's worth of use and mishaps. */
export class Schedule {
  readonly journal = new Journal();
  /** The name of each mishap that took place. */
  readonly mishaps: string[] = [];
  private readonly faults: string[] = [];
  private readonly random: Random;
  private readonly phones: Phone[] = [];
  private readonly requests: Promise<unknown>[] = [];
  private readonly delayed: (() => Promise<unknown>)[] = [];
  private restore?: () => Promise<unknown>;
  private time = Date.UTC(2027, 0, 1);
  private serial = 0;

  constructor(
    seed: number,
    private readonly backend: Backend,
  ) {
    this.random = seededRandom(seed);
  }

  /** Returns every broken promise. */
  async run(): Promise<string[]> {
    for (let i = 0; i < 3; i++) this.phones.push(await this.newPhone());
    for (let step = 0; step < STEPS; step++) await this.step();
    await this.settle();
    return this.faults;
  }

  private async newPhone(): Promise<Phone> {
    const { random } = this;
    const clockError = (random.below(25) - 12) * HOUR_MS;
    const storage = failingStorage((items) => (random.chance(0.5) ? items : [...items].reverse()));
    const now = (): number => this.time + clockError;
    const wallet = await localWallet({
      key: this.backend.key,
      storage,
      crypto: repeatableCrypto(random),
      now,
    });
    return { wallet, storage, online: true, syncing: false };
  }

  private async step(): Promise<void> {
    const { random } = this;
    const phone = random.pick(this.phones);
    // Whole hours, so that phones sometimes stamp the very same time.
    this.time += random.below(3) * HOUR_MS;
    if (random.chance(phone.online ? 0.1 : 0.3)) phone.online = !phone.online;
    if (random.chance(0.2))
      Object.assign(phone.storage, { writesLeft: random.below(5), crashes: random.chance(0.7) });

    if (random.chance(0.03)) await this.backUpOrRestore();
    else if (random.chance(0.05)) await this.delayed.shift()?.();
    else await (random.chance(0.5) ? this.use(phone) : this.sync(phone));

    while (this.requests.length > 0) await Promise.allSettled(this.requests.splice(0));
    const { crashed, writesLeft } = phone.storage;
    if (writesLeft < 0) this.mishaps.push(crashed ? 'crash' : 'full disk');
    Object.assign(phone.storage, { writesLeft: Infinity, crashes: false, crashed: false });
    if (crashed) phone.wallet = await localWallet(phone.wallet.vault.options);
  }

  private async backUpOrRestore(): Promise<void> {
    if (this.restore) {
      await this.restore();
      this.mishaps.push('restore');
    } else this.restore = await this.backend.backUp();
  }

  private async use({ wallet }: Phone): Promise<void> {
    await this.journal.record(...nextDeed(wallet, this.random, this.serial++)).catch((error) => {
      // The disk can be full, and a page that lands before the save can delete the card or lower its balance.
      if (!(error instanceof UserError)) throw error;
    });
  }

  private async sync(phone: Phone): Promise<void> {
    if (phone.syncing) return;
    phone.syncing = true;
    const { remote } = this.backend;
    const send = <T>(kind: string, request: () => Promise<T>): Promise<T> => {
      const reply = this.travel(phone, kind, request);
      this.requests.push(reply);
      return reply;
    };
    const network: Remote = {
      pull: (fromSeq) => send('pull', () => remote.pull(fromSeq)),
      push: (writes) => send('push', () => remote.push(writes)),
    };
    await this.round(phone, network, this.random.chance(0.05)).catch((error) => {
      if (!(error instanceof StorageError) && error.trouble !== 'unreachable') throw error;
    });
    phone.syncing = false;
  }

  private async travel<T>(phone: Phone, kind: string, request: () => Promise<T>): Promise<T> {
    const { random } = this;
    const fail = (mishap: string): never => {
      this.mishaps.push(mishap);
      throw new ServerError('unreachable');
    };
    if (!phone.online || phone.storage.crashed) fail('offline request');
    if (kind === 'push' && random.chance(0.05)) {
      this.delayed.push(request);
      fail('delayed push');
    }
    if (random.chance(0.15)) await this.sync(random.pick(this.phones));
    const reply = await request();
    if (random.chance(0.15)) {
      this.mishaps.push(`edit during a ${kind}`);
      await this.use(phone);
    }
    return random.chance(0.1) ? fail(`lost ${kind} reply`) : reply;
  }

  private async round({ wallet }: Phone, remote: Remote, full = false): Promise<void> {
    const onRepair = (): unknown =>
      this.mishaps.includes('restore') || this.faults.push('blamed a sound server');
    const { unreadableIds } = await syncOnce(wallet.vault, remote, { full, onRepair });
    if (unreadableIds.length > 0) this.faults.push('a record became unreadable');
  }

  /** The trouble ends: the phones start afresh from their storage and sync as they would unasked. */
  private async settle(): Promise<void> {
    const { phones, faults } = this;
    // Only the weekly comparison is sure to notice a restore.
    if (this.mishaps.includes('restore')) this.time += 8 * 24 * HOUR_MS;
    for (const phone of phones) phone.wallet = await localWallet(phone.wallet.vault.options);
    const newcomer = await this.newPhone();
    for (const phone of [...phones, ...phones, newcomer]) await this.round(phone, this.backend.remote);

    const { snapshot, vault } = newcomer.wallet;
    for (const { wallet } of phones) {
      const agrees = (part: string): boolean => isDeepStrictEqual(wallet.snapshot[part], snapshot[part]);
      if (!agrees('cardsById') || !agrees('preferences')) faults.push('the wallets differ');
      if (wallet.vault.unsent().length > 0) faults.push('changes are still waiting');
    }
    if (vault.allSlots().some(({ record }) => record.deleted && vault.childrenOf(record.id).length > 0))
      faults.push('an entry outlived its card');
    faults.push(...this.journal.lossesIn(snapshot));
  }
}

/** Runs seeds 1 to `count`. The tally says how much happened, so that a quiet run cannot pass for a hard one. */
export async function simulate(count: number, backendFor: (seed: number) => Promise<Backend>) {
  const faults: string[] = [];
  const tally: Record<string, number> = { 'saved change': 0 };
  for (let seed = 1; seed <= count; seed++) {
    const schedule = new Schedule(seed, await backendFor(seed));
    const found = await schedule.run().catch((error) => [error.stack]);
    faults.push(...found.map((fault) => `seed ${seed}: ${fault}`));
    tally['saved change'] += schedule.journal.savedCount;
    for (const mishap of schedule.mishaps) tally[mishap] = (tally[mishap] ?? 0) + 1;
  }
  return { faults, tally };
}
