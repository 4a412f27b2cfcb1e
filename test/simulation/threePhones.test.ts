import { createVaultKey } from '@/lib/vault/keys';
import { MemoryServer } from '../fakes/memoryServer';
import { simulate, type Backend } from './schedule';

const SCHEDULES = Number(process.env.SPENDBY_SCHEDULES ?? 500);
const key = createVaultKey(crypto, crypto.randomUUID());

async function inMemory(seed: number): Promise<Backend> {
  // Small pages put mishaps between the pages of one pull.
  const remote = new MemoryServer(seed % 2 === 0 ? 4 : 500);
  const backUp = async () => {
    const rows = new Map(remote.rows);
    return async () => (remote.rows = new Map(rows));
  };
  return { key, remote, backUp };
}

test(
  `three phones end with equal wallets and lose nothing in ${SCHEDULES} schedules`,
  async () => {
    const { faults, tally } = await simulate(SCHEDULES, inMemory);
    if (process.env.SPENDBY_SCHEDULES) console.log({ faults: faults.length, ...tally });
    expect(faults.slice(0, 10)).toEqual([]);
    const mishaps = [
      'offline request',
      'lost push reply',
      'delayed push',
      'edit during a push',
      'crash',
      'full disk',
      'restore',
    ];
    expect(mishaps.filter((mishap) => tally[mishap] > SCHEDULES / 5)).toEqual(mishaps);
  },
  SCHEDULES * 600,
);

test('a seed always plays out the same way', async () => {
  expect(await simulate(10, inMemory)).toEqual(await simulate(10, inMemory));
});
