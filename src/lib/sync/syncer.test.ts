import { localWallet, sampleCard } from '../../../dev/accounts/localWallet';
import { failingStorage } from '../../../test/fakes/failingStorage';
import { MemoryServer } from '../../../test/fakes/memoryServer';
import { ServerError } from '../serverError';
import { IDLE_STATUS, Syncer } from './syncer';

let server, storage, wallet, syncer, pull, id, statuses, onRoundEnd;
const attach = (vault, isNew) =>
  new Syncer(
    vault,
    server,
    (status) => {
      if (statuses.at(-1)?.syncing && !status.syncing) onRoundEnd?.();
      statuses.push(status);
    },
    isNew,
  );
const roundEnd = () => new Promise((resolve) => (onRoundEnd = resolve));

beforeEach(async () => {
  jest.useFakeTimers();
  [server, storage, statuses] = [new MemoryServer(2), failingStorage(), []];
  wallet = await localWallet({ storage });
  id = await wallet.addCard(sampleCard());
  syncer = attach(wallet.vault, true);
  await syncer.sync();
  await syncer.sync();
  pull = jest.spyOn(server, 'pull');
});
afterEach(() => jest.useRealTimers());

test('a healthy sync is quiet, and a new vault never waits for a download', () => {
  expect(syncer.status).toEqual({ ...IDLE_STATUS, syncedAt: Date.now() });
  expect(statuses.filter(({ firstDownload }) => firstDownload)).toEqual([]);
  expect(jest.getTimerCount()).toBe(0);
});

test('a save is sent without being asked', async () => {
  await Promise.all([roundEnd(), wallet.spend(id, 100)]);
  expect([server.rows.size, syncer.status.waiting]).toEqual([4, 0]);
});

test('requests during a round become one more round, which is full if any asked for that', async () => {
  let answer;
  pull.mockImplementationOnce(
    (fromSeq) => new Promise((resolve) => (answer = () => resolve(server.pull(fromSeq)))),
  );
  statuses = [];
  void syncer.sync();
  await jest.advanceTimersByTimeAsync(0);
  const asked = [syncer.sync(), syncer.sync({ full: true }), syncer.sync()];
  await jest.advanceTimersByTimeAsync(60_000);
  expect(pull).toHaveBeenCalledTimes(1);

  answer();
  await asked[0];
  expect(statuses.map(({ syncing }) => syncing)).toEqual([true, false, true, false]);
  expect(pull).toHaveBeenCalledWith(0);
});

test('retries come after 2 s, doubling to 2 minutes, and start over after a success', async () => {
  const waitsAfterFailing = async (count) => {
    const times = [];
    for (let i = 0; i <= count; i++) {
      pull.mockImplementationOnce(async () => {
        times.push(Date.now());
        throw new ServerError('unreachable');
      });
    }
    await syncer.sync();
    await jest.advanceTimersByTimeAsync(3_600_000);
    return times.slice(1).map((time, i) => (time - times[i]) / 1000);
  };
  expect(await waitsAfterFailing(8)).toEqual([2, 4, 8, 16, 32, 64, 120, 120]);
  expect(syncer.status.trouble).toBeNull();
  expect(await waitsAfterFailing(2)).toEqual([2, 4]);
});

test('a full comparison that failed is retried as one', async () => {
  pull.mockRejectedValueOnce(new ServerError('slow'));
  await syncer.sync({ full: true });
  await jest.advanceTimersByTimeAsync(2000);
  expect(pull).toHaveBeenNthCalledWith(2, 0);
});

test.each([
  ['unreachable', new ServerError('unreachable')],
  ['signed-out', new ServerError('signed-out')],
  ['failed', new TypeError('unexpected')],
])('while sync is %s, changes wait and are counted in cards', async (trouble, error) => {
  pull.mockRejectedValue(error);
  await wallet.spend(id, 100);
  await wallet.spend(id, 100);
  await wallet.addCard(sampleCard());
  await syncer.sync();
  expect(syncer.status).toMatchObject({ trouble, waiting: 2, syncing: false });

  pull.mockRestore();
  await syncer.sync();
  expect(syncer.status).toMatchObject({ trouble: null, waiting: 0 });
});

test.each([
  ['its account is gone', 'account-gone', () => {}],
  ['it is stopped', 'unreachable', () => syncer.stop()],
])('nothing more is sent once %s', async (_, trouble, then) => {
  pull.mockRejectedValue(new ServerError(trouble));
  await syncer.sync();
  then();
  await wallet.spend(id, 100);
  await syncer.sync();
  await jest.advanceTimersByTimeAsync(3_600_000);
  expect(pull).toHaveBeenCalledTimes(1);
  expect(syncer.status.trouble).toBe(trouble);
});

test('a write that the server will never take is set aside by name, and the rest go on', async () => {
  await wallet.vault.write(() => [{ id, kind: 'card', set: { scan: 'x'.repeat(40_000) } }]);
  const otherId = await wallet.addCard(sampleCard());
  await syncer.sync();
  expect(syncer.status).toMatchObject({ trouble: null, waiting: 0, refusedIds: [id] });
  expect(server.rows.has(otherId)).toBe(true);

  await wallet.vault.write(() => [{ id, kind: 'card', set: { scan: null } }]);
  await syncer.sync();
  expect(syncer.status).toMatchObject({ waiting: 0, refusedIds: [] });
});

test('a new phone shows its first download until it has everything, through a full disk', async () => {
  const small = Object.assign(failingStorage(), { writesLeft: 2 });
  const phone = await localWallet({ key: wallet.vault.options.key, storage: small });
  const first = attach(phone.vault);
  expect(first.status.firstDownload).toEqual({ done: 0, total: 0 });
  await first.sync();
  expect(first.status).toMatchObject({ trouble: 'storage', firstDownload: { done: 2, total: 3 } });

  small.writesLeft = Infinity;
  await first.sync();
  expect(first.status).toMatchObject({ trouble: null, firstDownload: null });
  expect(phone.snapshot).toEqual(wallet.snapshot);
  expect(attach(phone.vault).status.firstDownload).toBeNull();
});

test('a card damaged on the device is reported before any sync, and then fetched again', async () => {
  storage.values.set(
    [...storage.values.keys()].find((key) => key.endsWith(id)),
    '{',
  );
  const reopened = await localWallet(wallet.vault.options);
  const restarted = attach(reopened.vault);
  expect(restarted.status.unreadable).toBe(1);
  await restarted.sync();
  expect(restarted.status.unreadable).toBe(0);
  expect(reopened.snapshot).toEqual(wallet.snapshot);
});
